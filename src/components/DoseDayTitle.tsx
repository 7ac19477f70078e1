import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';

import { formatDoseCounts, getDoseCounts } from '../domain/doseStatus';
import { joinDetails } from '../domain/text';
import type { LocalDate } from '../domain/time';
import { listDayDoses } from '../store/doses';
import { ScreenTitle } from '../ui/Screen';
import { useTheme } from '../ui/theme';
import { useBinderStore } from './BinderContext';
import { useServices } from './ServicesContext';
import { useComputed } from './useComputed';

interface DoseDayTitleProps {
  date: LocalDate;
  title: string;
  dateText: string;
}

/** A screen title above the date and its count of given doses. */
export const DoseDayTitle = observer(function DoseDayTitle({
  date,
  title,
  dateText,
}: DoseDayTitleProps) {
  const binderStore = useBinderStore();
  const { device } = useServices();
  const { isLargeText } = useTheme();
  const doseCountsText = useComputed(
    useCallback(
      () => formatDoseCounts(getDoseCounts(listDayDoses(binderStore, date, device.nowMs))),
      [binderStore, date, device],
    ),
  );
  return (
    <ScreenTitle title={title} subtitle={joinDetails([dateText, !isLargeText && doseCountsText])} />
  );
});
