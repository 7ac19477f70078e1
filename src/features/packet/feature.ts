import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    Packet: BinderParams;
  }
}

export const packetFeature: Feature = { screens: [] };
