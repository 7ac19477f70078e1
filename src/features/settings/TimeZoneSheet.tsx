import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { OptionRow } from '../../components/OptionRow';
import { requestConfirmation } from '../../components/requestConfirmation';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { joinDetails } from '../../domain/text';
import { formatInstantTime, formatTime, formatTimeZone } from '../../domain/timeFormat';
import { searchTimeZones, type TimeZoneOption } from '../../domain/timeZones';
import { changeTimeZone } from '../../store/timeZone';
import { RowGroupItem } from '../../ui/Card';
import { TextBox } from '../../ui/form/TextField';
import { ListScreen } from '../../ui/Screen';
import { Footnote } from '../../ui/Section';
import { CloseButton } from '../../ui/Sheet';

const TimeZoneRow = observer(function TimeZoneRow({
  option: { timeZone, city, region },
  onPress,
}: {
  option: TimeZoneOption;
  onPress: () => void;
}) {
  const { device } = useServices();
  const display = useTimeDisplay();
  const details = joinDetails([
    formatInstantTime(device.nowMs, { ...display, timeZone }),
    timeZone === device.state.timeZone ? 'This iPhone’s time zone' : region,
  ]);
  return (
    <OptionRow
      title={city}
      subtitle={details}
      role="radio"
      hasTrailingCheck
      isChecked={timeZone === display.timeZone}
      onPress={onPress}
    />
  );
});

export const TimeZoneSheet = observer(function TimeZoneSheet() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { device, platform } = useServices();
  const reportWrite = useWriteFeedback();
  const [query, setQuery] = useState('');
  const options = searchTimeZones(query, [binderStore.timeZone, device.state.timeZone]);

  const confirmChange = (timeZone: string) => {
    const exampleTime = formatTime('08:00', device.state);
    const zoneLabel = formatTimeZone(timeZone);
    return requestConfirmation(platform.dialogs, {
      title: `Change to ${zoneLabel}?`,
      message: `Doses keep their clock times: ${exampleTime} ${formatTimeZone(binderStore.timeZone)} becomes ${exampleTime} ${zoneLabel}, so the wait for the next dose may be shorter or longer. Appointments and history don’t move, and will show in ${zoneLabel}. This applies to everyone in the circle.`,
      confirmLabel: 'Change time zone',
    });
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
