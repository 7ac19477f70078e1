import FileDown from 'lucide-react-native/icons/file-down';
import Files from 'lucide-react-native/icons/files';
import Library from 'lucide-react-native/icons/library';
import Users from 'lucide-react-native/icons/users';

import { formatCount } from '../../domain/text';
import { FREE_TIER_COUNTS, type TierLimit } from '../../domain/tier';
import type { PlanPeriod, SubscriptionPlan } from '../../platform/purchases';
import type { Benefit } from '../../ui/BenefitList';

export const FAMILY_PLAN_BENEFITS: Benefit[] = [
  {
    icon: Users,
    tone: 'accent',
    title: 'The whole family',
    description: 'One plan covers everyone you invite.',
  },
  {
    icon: Library,
    tone: 'blue',
    title: 'More binders',
    description: 'Care for more than one person.',
  },
  {
    icon: Files,
    tone: 'warning',
    title: 'More documents',
    description: `Go past the limit of ${FREE_TIER_COUNTS.documents}.`,
  },
  {
    icon: FileDown,
    tone: 'violet',
    title: 'Care log as a PDF',
    description: 'For any range of dates.',
  },
];

export const FREE_PLAN_SUMMARY = `${formatCount(FREE_TIER_COUNTS.binders, 'binder')}, ${FREE_TIER_COUNTS.members} people and ${FREE_TIER_COUNTS.documents} documents`;

export const PAYWALL_HEADINGS: Record<TierLimit | 'general', { title: string; reason: string }> = {
  general: {
    title: 'Room for the whole family',
    reason: `The free plan covers ${FREE_PLAN_SUMMARY}.`,
  },
  binders: {
    title: 'Give each person their own binder',
    reason: `The free plan covers ${formatCount(FREE_TIER_COUNTS.binders, 'binder')}.`,
  },
  members: {
    title: 'Bring everyone into the circle',
    reason: `The free plan covers ${FREE_TIER_COUNTS.members} people.`,
  },
  documents: {
    title: 'Keep every paper in one place',
    reason: `The free plan covers ${FREE_TIER_COUNTS.documents} documents.`,
  },
  logExport: {
    title: 'Take the care log with you',
    reason: 'The free plan doesn’t include exporting the log.',
  },
};

export const PERIOD_LABELS: Record<PlanPeriod, { name: string; unit: string }> = {
  annual: { name: 'Annual', unit: 'year' },
  monthly: { name: 'Monthly', unit: 'month' },
};

/** `$39.99 a year`. */
export function formatPlanPrice({ displayPrice, period }: SubscriptionPlan): string {
  return `${displayPrice} a ${PERIOD_LABELS[period].unit}`;
}

export function formatPlanTerms(plan: SubscriptionPlan): string {
  const price = formatPlanPrice(plan);
  const billing =
    plan.trialDayCount === null
      ? `${price}.`
      : `Free for ${formatCount(plan.trialDayCount, 'day')}, then ${price}.`;
  return `${billing} The Family plan renews until you cancel in Settings.`;
}
