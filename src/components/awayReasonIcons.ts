import type { LucideIcon } from 'lucide-react-native';
import Hospital from 'lucide-react-native/icons/hospital';
import Luggage from 'lucide-react-native/icons/luggage';

import type { AwayReason } from '../domain/awayPeriod';

export const AWAY_REASON_ICONS: Record<AwayReason, LucideIcon> = {
  hospital: Hospital,
  away: Luggage,
};
