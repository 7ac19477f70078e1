import { calculateBaseline, sumGivenQuantity, type InventoryBaseline } from '../domain/inventory';
import { getLocalDate } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { listDoseCorrections, queryDoseEvents } from './doseEvents';
import { captureWriteResult } from './writeResult';

interface StaleMonth {
  month: string;
  firstGivenAt: number;
  lastGivenAt: number;
}

interface MonthTotal {
  month: string;
  total: number;
}

const MAX_MONTH = '9999-99';
const REFRESH_BATCH_MONTH_COUNT = 6;

const MONTHS_SINCE_COUNT_SQL = `FROM dose_totals
  WHERE binder_key = ? AND medication_id = ? AND last_given_at >= ?`;

/** A full disk leaves the cache stale and must not fail the read that tried to refresh it. */
function updateCache({ table }: BinderStore, update: () => void): boolean {
  return captureWriteResult(() => table.database.runTransaction(update)).kind === 'saved';
}

function loadBaseline(binderStore: BinderStore, medicationId: string): InventoryBaseline | null {
  const { database, binderKey } = binderStore.table;
  const [row] = database.getAll<{ json: string }>(
    'SELECT json FROM inventory_baselines WHERE binder_key = ? AND medication_id = ?',
    [binderKey, medicationId],
  );
  if (row) return JSON.parse(row.json) as InventoryBaseline;

  const baseline = calculateBaseline(
    binderStore.queryRecords('inventoryAdjustment', { parentId: medicationId }),
  );
  if (!baseline) return null;
  updateCache(binderStore, () =>
    database.run('INSERT INTO inventory_baselines VALUES (?, ?, ?)', [
      binderKey,
      medicationId,
      JSON.stringify(baseline),
    ]),
  );
  return baseline;
}

export function findBaseline(
  binderStore: BinderStore,
  medicationId: string,
): InventoryBaseline | null {
  const { table } = binderStore;
  const topicName = table.getTopicName('inventoryAdjustment', medicationId);
  return table.database.getCached(topicName, 'baseline', () =>
    loadBaseline(binderStore, medicationId),
  );
}

/** Leaves out corrections, because two corrections of one dose can fall in different months. */
function sumMonth(
  binderStore: BinderStore,
  medicationId: string,
  baseline: InventoryBaseline,
  { month, firstGivenAt, lastGivenAt }: StaleMonth,
): number {
  const events = queryDoseEvents(binderStore, {
    parentId: medicationId,
    fromTime: firstGivenAt,
    beforeTime: lastGivenAt + 1,
  });
  return sumGivenQuantity(
    events.filter((event) => event.doseDate.startsWith(month) && !event.originalEventId),
    baseline,
  );
}

function getBaselineKey({ countedAt, unit }: InventoryBaseline): string {
  return `${countedAt} ${unit}`;
}

/** Sums the oldest `limit` stale months. A negative `limit` sums all of them. */
function sumStaleMonths(
  binderStore: BinderStore,
  medicationId: string,
  baseline: InventoryBaseline,
  { beforeMonth, limit } = { beforeMonth: MAX_MONTH, limit: -1 },
): MonthTotal[] {
  const { database, binderKey } = binderStore.table;
  return database
    .getAll<StaleMonth>(
      `SELECT month, first_given_at AS firstGivenAt, last_given_at AS lastGivenAt
       ${MONTHS_SINCE_COUNT_SQL} AND baseline_key IS NOT ? AND month < ? ORDER BY month LIMIT ?`,
      [binderKey, medicationId, baseline.countedAt, getBaselineKey(baseline), beforeMonth, limit],
    )
    .map((row) => ({
      month: row.month,
      total: sumMonth(binderStore, medicationId, baseline, row),
    }));
}

/** Returns whether any total was stored. */
function storeMonthTotals(
  binderStore: BinderStore,
  medicationId: string,
  baseline: InventoryBaseline,
  monthTotals: MonthTotal[],
): boolean {
  if (monthTotals.length === 0) return false;
  const { database, binderKey } = binderStore.table;
  return updateCache(binderStore, () => {
    for (const { month, total } of monthTotals) {
      database.run(
        `UPDATE dose_totals SET baseline_key = ?, given_thousandths = ?
         WHERE binder_key = ? AND medication_id = ? AND month = ?`,
        [getBaselineKey(baseline), total, binderKey, medicationId, month],
      );
    }
  });
}

function getCurrentMonth({ store, timeZone }: BinderStore): string {
  return getLocalDate(store.clock.getNow(), timeZone).slice(0, 7);
}

function loadGivenQuantity(
  binderStore: BinderStore,
  medicationId: string,
  baseline: InventoryBaseline,
): number {
  const { database, binderKey } = binderStore.table;
  const [cached] = database.getAll<{ total: number }>(
    `SELECT total(given_thousandths) AS total ${MONTHS_SINCE_COUNT_SQL} AND baseline_key = ?`,
    [binderKey, medicationId, baseline.countedAt, getBaselineKey(baseline)],
  );
  const monthTotals = sumStaleMonths(binderStore, medicationId, baseline);
  // Storing the current month would add a second commit to every check-off.
  const currentMonth = getCurrentMonth(binderStore);
  const otherTotals = monthTotals.filter(({ month }) => month !== currentMonth);
  storeMonthTotals(binderStore, medicationId, baseline, otherTotals);
  const correctionTotal = sumGivenQuantity(
    listDoseCorrections(binderStore, medicationId),
    baseline,
  );
  return monthTotals.reduce(
    (sum, { total }) => sum + total,
    (cached?.total ?? 0) + correctionTotal,
  );
}

/** Returns the thousandths given since `baseline`'s count. Reads only the months that changed. */
export function getGivenQuantity(
  binderStore: BinderStore,
  medicationId: string,
  baseline: InventoryBaseline,
): number {
  const { table } = binderStore;
  return table.database.getCached(
    table.getTopicName('doseEvent', medicationId),
    `given:${getBaselineKey(baseline)}`,
    () => loadGivenQuantity(binderStore, medicationId, baseline),
  );
}

/** Returns false when no past month is stale, or the disk is full. */
function refreshMonthBatch(binderStore: BinderStore, medicationId: string): boolean {
  const baseline = binderStore.isReady && findBaseline(binderStore, medicationId);
  if (!baseline) return false;
  const batch = { beforeMonth: getCurrentMonth(binderStore), limit: REFRESH_BATCH_MONTH_COUNT };
  const monthTotals = sumStaleMonths(binderStore, medicationId, baseline, batch);
  return storeMonthTotals(binderStore, medicationId, baseline, monthTotals);
}

/** Call after a download or a restore. Otherwise the first read sums years in one block. */
export async function refreshInventoryCache(binderStore: BinderStore): Promise<void> {
  for (const { id } of binderStore.listRecords('medication')) {
    while (refreshMonthBatch(binderStore, id)) await binderStore.store.clock.yieldToEventLoop();
  }
}
