import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { joinDetails } from '../../domain/text';
import { formatInstantTime, formatTime, formatTimeZone } from '../../domain/timeFormat';
import { searchTimeZones, type TimeZoneOption } from '../../domain/timeZones';
import { changeTimeZone } from '../../store/timeZone';
import { RowGroupItem } from '../../ui/Card';
import { TextBox } from '../../ui/form/TextField';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { ListScreen } from '../../ui/Screen';
import { Footnote } from '../../ui/Section';
import { CloseButton } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

const TimeZoneRow = observer(function TimeZoneRow({
  option: { timeZone, city, region },
  onPress,
}: {
  option: TimeZoneOption;
  onPress: () => void;
}) {
  const { device } = useServices();
  const display = useTimeDisplay();
  const isSelected = timeZone === display.timeZone;
  const details = joinDetails([
    formatInstantTime(device.nowMs, { ...display, timeZone }),
    timeZone === device.state.timeZone ? 'This iPhone’s time zone' : region,
  ]);
  return (
    <Pressable
      label={`${city}, ${details}`}
      role="radio"
      isChecked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="bodyStrong">{city}</Text>
        <Text variant="secondary" color="textSecondary">
          {details}
        </Text>
      </View>
      {isSelected && <Icon icon={Check} color="accent" strokeWidth={3} />}
    </Pressable>
  );
});

export const TimeZoneSheet = observer(function TimeZoneSheet() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { device, platform } = useServices();
  const reportWrite = useWriteFeedback();
  const [query, setQuery] = useState('');
  const options = searchTimeZones(query, [binderStore.timeZone, device.state.timeZone]);

  const confirmChange = async (timeZone: string) => {
    const exampleTime = formatTime('08:00', device.state);
    const zoneLabel = formatTimeZone(timeZone);
    const choice = await platform.dialogs.showAlert({
      title: `Change to ${zoneLabel}?`,
      message: `Doses keep their clock times: ${exampleTime} ${formatTimeZone(binderStore.timeZone)} becomes ${exampleTime} ${zoneLabel}, so the wait for the next dose may be shorter or longer. Appointments and history don’t move, and will show in ${zoneLabel}. This applies to everyone in the circle.`,
      actions: [{ value: 'change', label: 'Change time zone' }],
      cancelLabel: 'Cancel',
    });
    return choice === 'change';
  };

  const selectTimeZone = async (timeZone: string) => {
    if (timeZone !== binderStore.timeZone && !(await confirmChange(timeZone))) return;
    if (reportWrite(changeTimeZone(binderStore, timeZone))) navigation.goBack();
  };

  return (
    <ListScreen
      barLeft={<CloseButton />}
      barTitle="Time zone"
      header={
        <TextBox
          label="Search time zones"
          placeholder="Search"
          value={query}
          onChange={setQuery}
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      }
      emptyState={
        <Footnote>No match. Try the country, or a large city with the same time.</Footnote>
      }
      list={{
        data: options,
        keyExtractor: ({ timeZone }) => timeZone,
        renderItem: ({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === options.length - 1}>
            <TimeZoneRow option={item} onPress={() => void selectTimeZone(item.timeZone)} />
          </RowGroupItem>
        ),
      }}
    />
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
