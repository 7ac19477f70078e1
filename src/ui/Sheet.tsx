import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { TextButton } from './Button';
import { Screen, type ScreenProps } from './Screen';

export function CloseButton({ label = 'Cancel' }: { label?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <TextButton
      label={label}
      isInBar
      isSubdued={label === 'Cancel'}
      onPress={() => navigation.goBack()}
    />
  );
}

interface SheetProps extends Pick<ScreenProps, 'barRight' | 'footer'> {
  title: string;
  closeLabel?: string;
}

/** The content of a screen that is registered with the `sheet` presentation. */
export function Sheet({
  title,
  closeLabel,
  ...props
}: PropsWithChildren<SheetProps>): ReactElement {
  return <Screen barLeft={<CloseButton label={closeLabel} />} barTitle={title} {...props} />;
}
