import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import type { LogFlag } from '../domain/labels';
import { Badge } from '../ui/Badge';
import { HorizontalStack } from '../ui/Stack';
import type { Tone } from '../ui/tokens';

export const LOG_FLAG_STYLES: Record<LogFlag['kind'], { icon: LucideIcon; tone: Tone }> = {
  fall: { icon: TriangleAlert, tone: 'danger' },
  pain: { icon: Zap, tone: 'warning' },
  confusion: { icon: Brain, tone: 'violet' },
};

export function LogFlagBadges({ flags }: { flags: LogFlag[] }): ReactElement | null {
  if (flags.length === 0) return null;
  return (
    <HorizontalStack overflow="wrap">
      {flags.map(({ kind, label }) => (
        <Badge key={kind} label={label} {...LOG_FLAG_STYLES[kind]} />
      ))}
    </HorizontalStack>
  );
}
