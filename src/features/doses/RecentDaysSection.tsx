import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useServices } from '../../components/ServicesContext';
import { getDoseCounts, type DayDose } from '../../domain/doseStatus';
import type { Medication } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { formatDatePattern, formatShortTime } from '../../domain/timeFormat';
import { listRecentDays, RECENT_DAY_COUNT } from '../../store/doseHistory';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { HorizontalStack, VerticalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { DoseDot } from './DoseDot';

const LEGEND_STATUSES = ['given', 'skipped', 'missed'] as const;

function listStatusCounts(doses: DayDose[]) {
  return LEGEND_STATUSES.map((status) => ({
    status,
    count: doses.filter((dose) => dose.status === status).length,
  })).filter(({ count }) => count > 0);
}

interface DotRowProps {
  label: string;
  description: string;
  dots: ComponentProps<typeof DoseDot>[];
  isLabelAbove: boolean;
}

function DotRow({ label, description, dots, isLabelAbove }: DotRowProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${description}`}
      style={isLabelAbove ? styles.stackedRow : styles.inlineRow}
    >
      <Text variant="caption" color="textSecondary" style={!isLabelAbove && styles.inlineLabel}>
        {label}
      </Text>
      <View style={styles.dots}>
        {dots.map((dot, dayIndex) => (
          <View key={dayIndex} style={styles.cell}>
            <DoseDot {...dot} />
          </View>
        ))}
      </View>
    </View>
  );
}

export const RecentDaysSection = observer(function RecentDaysSection({
  medication,
}: {
  medication: Medication;
}) {
  const display = useTimeDisplay();
  const { fontScale } = useTheme();
  const days = listRecentDays(useBinderStore(), medication, useServices().device.nowMs);
  const doses = days.flatMap((day) => day.doses);
  const { givenCount, expectedCount } = getDoseCounts(
    doses.filter(({ status }) => status !== 'upcoming'),
  );
  const asNeededCount = days.reduce((sum, day) => sum + day.asNeededCount, 0);
  if (expectedCount + asNeededCount === 0) return null;

  const times = [...new Set(doses.map(({ time }) => time))].sort();
  // Only a label as short as "12 PM" at the default text size fits beside 14 dots.
  const isLabelAbove =
    fontScale > 1 || asNeededCount > 0 || times.some((time) => !time.endsWith(':00'));
  const describeTime = (time: string) =>
    listStatusCounts(doses.filter((dose) => dose.time === time))
      .map(({ status, count }) => `${count} ${status}`)
      .join(', ') || 'none recorded';

  return (
    <Section
      title={`Last ${RECENT_DAY_COUNT} days`}
      action={
        <Text variant="secondaryStrong" color="accent">
          {expectedCount > 0 ? `${givenCount} of ${expectedCount} given` : `${asNeededCount} given`}
        </Text>
      }
    >
      <Card>
        <VerticalStack gap="sm">
          {times.map((time) => (
            <DotRow
              key={time}
              label={formatShortTime(time, display)}
              description={describeTime(time)}
              dots={days.map((day) => ({
                status: day.doses.find((dose) => dose.time === time)?.status,
              }))}
              isLabelAbove={isLabelAbove}
            />
          ))}
          {asNeededCount > 0 && (
            <DotRow
              label="As needed"
              description={formatCount(asNeededCount, 'dose')}
              dots={days.map(({ asNeededCount: count }) => ({
                status: count > 0 ? 'given' : undefined,
                count,
              }))}
              isLabelAbove
            />
          )}
          <View aria-hidden style={[styles.axis, !isLabelAbove && styles.inlineAxis]}>
            <Text variant="caption" color="textSecondary">
              {formatDatePattern(days[0]?.date ?? display.today, 'MMM d')}
            </Text>
            <Text variant="caption" color="textSecondary">
              Today
            </Text>
          </View>
        </VerticalStack>
        {givenCount < expectedCount && (
          <HorizontalStack overflow="wrap" gap="lg">
            {listStatusCounts(doses).map(({ status, count }) => (
              <HorizontalStack key={status}>
                <DoseDot status={status} />
                <Text variant="secondary" color="textSecondary">
                  {count} {status}
                </Text>
              </HorizontalStack>
            ))}
          </HorizontalStack>
        )}
      </Card>
    </Section>
  );
});

const LABEL_WIDTH = 46;

const styles = StyleSheet.create({
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  stackedRow: { gap: SPACING.xs },
  inlineLabel: { width: LABEL_WIDTH, flexShrink: 0 },
  dots: { flexGrow: 1, flexDirection: 'row' },
  cell: { flex: 1, height: 18, alignItems: 'center', justifyContent: 'center' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  inlineAxis: { marginLeft: LABEL_WIDTH },
});
