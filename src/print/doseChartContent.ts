import { getRangeStartingOn, type DateRange } from '../domain/dateRange';
import type { DayDose } from '../domain/doseStatus';
import { formatDoseQuantity, getReplacementLabel } from '../domain/doseText';
import { getInstructionsAt, getInstructionsTime } from '../domain/medicationInstructions';
import { formatMedicationName } from '../domain/medicationName';
import type { DoseEvent, Medication } from '../domain/records';
import { findStepAt, isDosingStep } from '../domain/schedule';
import { compareNames, joinDetails } from '../domain/text';
import { getLocalDateTime, getStartOfDay, listDates, type LocalDate } from '../domain/time';
import { formatInstantTime, formatShortTime, type TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import { listAsNeededDoses, listDayDoses } from '../store/doses';
import { listCurrentMedications } from '../store/medications';
import { describeMedication } from '../store/medicationText';
import { readAllergyList, type AllergyList } from './allergyList';
import { listMedicationConflictTexts } from './conflictText';
import { readPrintoutHeader, type PrintoutContent } from './printoutHeader';

const CHART_DAY_COUNT = 7;

export type ChartCell =
  | { kind: 'none' }
  /** `amount` is null for a variable dose. */
  | { kind: 'open'; amount: string | null; note: string | null }
  | { kind: 'recorded'; text: string }
  /** Room to write times, below those already recorded. */
  | { kind: 'asNeeded'; givenTexts: string[] };

interface ChartMedication {
  name: string;
  details: string;
}

export interface ChartRow extends ChartMedication {
  /** One for each date. */
  cells: ChartCell[];
}

export interface DoseChartContent extends PrintoutContent {
  range: DateRange;
  dates: LocalDate[];
  allergies: AllergyList;
  conflicts: string[];
  groups: { time: string; rows: ChartRow[] }[];
  /** Current medications that are as needed on these dates. */
  asNeeded: ChartRow[];
  /** Current medications with no dose on these dates. */
  notDue: ChartMedication[];
}

function formatGivenTime({ givenAt }: DoseEvent, display: TimeDisplay): string {
  return `Given ${formatInstantTime(givenAt, display)}`;
}

/** A recorded or replaced dose has no box, so that it is not given from the chart. */
function createCell(dose: DayDose | undefined, display: TimeDisplay): ChartCell {
  if (!dose) return { kind: 'none' };
  const { outcome, replacingStep, unlistedGivenEvents } = dose;
  if (outcome?.status === 'skipped') return { kind: 'recorded', text: 'Skipped' };
  if (outcome) return { kind: 'recorded', text: formatGivenTime(outcome, display) };
  if (replacingStep) return { kind: 'recorded', text: getReplacementLabel(replacingStep) };
  const givenTimes = unlistedGivenEvents.map(({ givenAt }) => formatInstantTime(givenAt, display));
  return {
    kind: 'open',
    amount: formatDoseQuantity(dose),
    note: givenTimes.length > 0 ? `A dose was given at ${givenTimes.join(', ')}` : null,
  };
}

function isAsNeededOn({ schedule }: Medication, date: LocalDate): boolean {
  const sameDaySteps = schedule.filter(({ startDate }) => startDate === date);
  return [findStepAt(schedule, { date, time: '00:00' }), ...sameDaySteps].some(
    (step) => step?.kind === 'asNeeded',
  );
}

function createAsNeededCell(
  binderStore: BinderStore,
  medication: Medication,
  date: LocalDate,
  display: TimeDisplay,
): ChartCell {
  if (!isAsNeededOn(medication, date)) return { kind: 'none' };
  const givenTexts = listAsNeededDoses(binderStore, date)
    .filter(({ event }) => event.medicationId === medication.id)
    .map(({ event }) => formatGivenTime(event, display));
  return { kind: 'asNeeded', givenTexts };
}

/** A medication gets another row when its strength or instructions change during the week. */
function createRows(timeDoses: DayDose[], dates: LocalDate[], display: TimeDisplay) {
  const getInstructions = (dose: DayDose) =>
    getInstructionsAt(dose.medication, getInstructionsTime(dose));
  const getRowKey = (dose: DayDose) =>
    `${dose.medicationId} ${dose.strength} ${getInstructions(dose)}`;
  return [...new Map(timeDoses.map((dose) => [getRowKey(dose), dose]))]
    .sort(([, first], [, second]) => compareNames(first.medication.name, second.medication.name))
    .map(([rowKey, lastDose]) => {
      const { medication, strength } = lastDose;
      const rowDoses = timeDoses.filter((dose) => getRowKey(dose) === rowKey);
      return {
        name: formatMedicationName(medication.name, strength),
        details: joinDetails([medication.route, getInstructions(lastDose)]),
        cells: dates.map((date) =>
          createCell(
            rowDoses.find((dose) => dose.date === date),
            display,
          ),
        ),
      };
    });
}

export function readDoseChartContent(
  binderStore: BinderStore,
  display: TimeDisplay,
  nowMs: number,
  firstDate: LocalDate,
): DoseChartContent {
  const range = getRangeStartingOn(firstDate, CHART_DAY_COUNT);
  const dates = listDates(range.firstDate, range.lastDate);
  const doses = dates.flatMap((date) => listDayDoses(binderStore, date, nowMs));
  const times = [...new Set(doses.map(({ time }) => time))].sort();

  const startMs = Math.max(nowMs, getStartOfDay(firstDate, display.timeZone));
  const start = getLocalDateTime(startMs, display.timeZone);
  const medications = listCurrentMedications(binderStore, startMs).map((item) => item.medication);
  const isAsNeeded = (medication: Medication) =>
    dates.some((date) => isAsNeededOn(medication, date));
  const hasDose = ({ id }: Medication) => doses.some(({ medicationId }) => medicationId === id);
  const createChartMedication = (medication: Medication) => {
    const { name, route } = medication;
    const { step, summary, instructions, notes } = describeMedication(
      binderStore,
      medication,
      start,
      display,
    );
    return {
      name: formatMedicationName(name, step.strength),
      details: joinDetails([isDosingStep(step) && summary, route, instructions, ...notes]),
    };
  };
  const createAsNeededRow = (medication: Medication): ChartRow => ({
    ...createChartMedication(medication),
    cells: dates.map((date) => createAsNeededCell(binderStore, medication, date, display)),
  });

  return {
    header: readPrintoutHeader(binderStore, display),
    range,
    dates,
    allergies: readAllergyList(binderStore),
    conflicts: listMedicationConflictTexts(binderStore, display, nowMs),
    groups: times.map((time) => ({
      time: formatShortTime(time, display),
      rows: createRows(
        doses.filter((dose) => dose.time === time),
        dates,
        display,
      ),
    })),
    asNeeded: medications.filter(isAsNeeded).map(createAsNeededRow),
    notDue: medications
      .filter((item) => !isAsNeeded(item) && !hasDose(item))
      .map(createChartMedication),
  };
}
