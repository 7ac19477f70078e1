import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from './Button';
import { SPACING } from './tokens';

type DeleteButtonProps = Omit<ComponentProps<typeof Button>, 'icon' | 'style' | 'variant'>;

/** The last control of a screen, set apart from the content above it. */
export function DeleteButton(props: DeleteButtonProps): ReactElement {
  return <Button {...props} icon={Trash} variant="danger" style={{ marginTop: SPACING.md }} />;
}
