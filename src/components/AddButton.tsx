import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { TextButton } from '../ui/Button';

/** The navigation bar's "Add". `label` names what it adds, as in `Add task`. */
export function AddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <TextButton label="Add" accessibilityLabel={label} icon={Plus} isInBar onPress={onPress} />
  );
}
