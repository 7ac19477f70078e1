import FileHeart from 'lucide-react-native/icons/file-heart';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../ui/Button';
import { useAppNavigation, type BinderParams } from './routes';

type EmergencyPacketButtonProps = BinderParams &
  Partial<Omit<ComponentProps<typeof Button>, 'icon' | 'onPress'>>;

export function EmergencyPacketButton({
  binderId,
  ...props
}: EmergencyPacketButtonProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Emergency packet"
      icon={FileHeart}
      variant="emergency"
      onPress={() => navigation.navigate('Packet', { binderId })}
      {...props}
    />
  );
}
