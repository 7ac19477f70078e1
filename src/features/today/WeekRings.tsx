import { observer } from 'mobx-react-lite';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { useComputed } from '../../components/useComputed';
import { formatDoseCounts } from '../../domain/doseStatus';
import { formatDatePattern, formatDayHeading } from '../../domain/timeFormat';
import { listWeekDoseCounts, type DayDoseCounts } from '../../store/doseOverview';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { BAR_MAX_SCALE } from '../../ui/tokens';

const RING_SIZE = 42;
const STROKE_WIDTH = 4;
const CENTER = RING_SIZE / 2;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;

function ProgressRing({ fraction, isToday }: { fraction: number; isToday: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={RING_SIZE} height={RING_SIZE}>
      <Circle
        {...CIRCLE_PROPS}
        stroke={colors.separator}
        fill={isToday ? colors.accentTint : 'none'}
      />
      {fraction > 0 && (
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors.accent}
          fill="none"
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      )}
    </Svg>
  );
}

const DayRing = observer(function DayRing({ date, ...doseCounts }: DayDoseCounts) {
  const { binderId } = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const isToday = date === display.today;
  const label = `${formatDayHeading(date, display)}, ${formatDoseCounts(doseCounts) ?? 'no doses'}`;
  const content = (
    <>
      <Text variant="caption" color={isToday ? 'accent' : 'textSecondary'} maxScale={BAR_MAX_SCALE}>
        {formatDatePattern(date, 'EEE')}
      </Text>
      <View>
        <ProgressRing
          fraction={doseCounts.givenCount / Math.max(1, doseCounts.expectedCount)}
          isToday={isToday}
        />
        <View style={styles.dayNumber}>
          <Text variant="secondaryStrong" maxScale={BAR_MAX_SCALE}>
            {formatDatePattern(date, 'd')}
          </Text>
        </View>
      </View>
    </>
  );

  return isToday ? (
    <View accessible role="img" aria-label={label} style={styles.day}>
      {content}
    </View>
  ) : (
    <Pressable
      label={label}
      onPress={() => navigation.navigate('DoseDay', { binderId, date })}
      style={styles.day}
    >
      {content}
    </Pressable>
  );
});

export const WeekRings = observer(function WeekRings() {
  const binderStore = useBinderStore();
  const { device } = useServices();
  const weekDoseCounts = useComputed(
    useCallback(() => listWeekDoseCounts(binderStore, device.nowMs), [binderStore, device]),
  );
  return (
    <View style={styles.week}>
      {weekDoseCounts.map((doseCounts) => (
        <DayRing key={doseCounts.date} {...doseCounts} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  dayNumber: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
