import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconTile } from './Icon';
import { Row } from './Row';
import type { Tone } from './tokens';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

/** A menu row with a small icon. */
export function LinkRow({ icon, tone, ...props }: LinkRowProps): ReactElement {
  return <Row {...props} leading={<IconTile icon={icon} tone={tone} size={36} />} />;
}
