import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabRoutes } from '../components/routes';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { BAR_MAX_SCALE, SPACING } from '../ui/tokens';

const TABS: Record<keyof TabRoutes, { label: string; icon: LucideIcon }> = {
  Today: { label: 'Today', icon: Sun },
  Medications: { label: 'Meds', icon: Pill },
  Log: { label: 'Log', icon: NotebookPen },
  More: { label: 'More', icon: LayoutGrid },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.separator,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        // iOS gives the `tab` role no VoiceOver trait, so the label names it.
        return (
          <Pressable
            key={route.key}
            label={`${label} tab`}
            isSelected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} size={25} strokeWidth={isSelected ? 2.3 : 1.8} />
            <Text variant="caption" color={color} maxScale={BAR_MAX_SCALE}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 2 },
});
