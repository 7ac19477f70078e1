import type { BinderParams, Feature } from '../../components/routes';
import { PacketEffects } from './PacketEffects';
import { PacketScreen } from './PacketScreen';

declare module '../../components/routes' {
  interface Routes {
    Packet: BinderParams;
  }
}

export const packetFeature: Feature = {
  screens: [{ name: 'Packet', component: PacketScreen }],
  Effects: PacketEffects,
};
