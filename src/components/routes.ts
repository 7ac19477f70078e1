import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabRoutes = {
  Today: undefined;
  Medications: undefined;
  Log: undefined;
  More: undefined;
};

export interface BinderParams {
  binderId: string;
}

/**
 * The parameters of every stack screen. Each feature's `feature.ts` adds its own by declaration
 * merging, so features navigate to one another without importing one another.
 */
export interface Routes {
  BinderTabs: BinderParams & NavigatorScreenParams<TabRoutes>;
}

export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

export interface RouteProps<Name extends keyof Routes> {
  route: RouteProp<RouteParams, Name>;
}

export type ScreenDefinition = {
  [Name in keyof Routes]: {
    name: Name;
    component: ComponentType<RouteProps<Name>>;
    presentation?: 'sheet';
    /** Replaces the screen with a notice when the member cannot edit the binder. */
    requiresEditAccess?: boolean;
  };
}[keyof Routes];

export const EDIT_SHEET_OPTIONS = { presentation: 'sheet', requiresEditAccess: true } as const;

export interface Feature {
  screens: ScreenDefinition[];
  /** Renders nothing. Mounted while an account is open, once the navigator is ready. */
  Effects?: ComponentType;
}

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
