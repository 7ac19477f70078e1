import { calculateBaseline, sumGivenQuantity, type InventoryBaseline } from '../domain/inventory';
import { getLocalDate } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { queryDoseEvents } from './doseEvents';
import { captureWriteResult } from './writeResult';

interface StaleMonth {
  month: string;
  firstGivenAt: number;
  lastGivenAt: number;
}

const MONTHS_SINCE_COUNT = `FROM dose_totals
  WHERE binder_key = ? AND medication_id = ? AND last_given_at >= ?`;

/** A full disk leaves the cache stale and must not fail the read that tried to refresh it. */
function updateCache({ table }: BinderStore, update: () => void): void {
  captureWriteResult(() => table.database.runTransaction(update));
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
    events.filter(({ doseDate }) => doseDate.startsWith(month)),
    baseline,
  );
}

function loadGivenQuantity(
  binderStore: BinderStore,
  medicationId: string,
  baseline: InventoryBaseline,
  baselineKey: string,
): number {
  const { database, binderKey } = binderStore.table;
  const parameters = [binderKey, medicationId, baseline.countedAt, baselineKey];
  const [cached] = database.getAll<{ total: number }>(
    `SELECT total(given_thousandths) AS total ${MONTHS_SINCE_COUNT} AND baseline_key = ?`,
    parameters,
  );
  const recomputedMonths = database
    .getAll<StaleMonth>(
      `SELECT month, first_given_at AS firstGivenAt, last_given_at AS lastGivenAt
       ${MONTHS_SINCE_COUNT} AND baseline_key IS NOT ?`,
      parameters,
    )
    .map((row) => ({
      month: row.month,
      total: sumMonth(binderStore, medicationId, baseline, row),
    }));

  // Storing the current month would add a second commit to every check-off.
  const today = getLocalDate(binderStore.store.clock.getNow(), binderStore.timeZone);
  const pastMonths = recomputedMonths.filter(({ month }) => !today.startsWith(month));
  updateCache(binderStore, () => {
    for (const { month, total } of pastMonths) {
      database.run(
        `UPDATE dose_totals SET baseline_key = ?, given_thousandths = ?
         WHERE binder_key = ? AND medication_id = ? AND month = ?`,
        [baselineKey, total, binderKey, medicationId, month],
      );
    }
  });
  return recomputedMonths.reduce((sum, { total }) => sum + total, cached?.total ?? 0);
}

/** Returns the thousandths given since `baseline`'s count. Reads only the months that changed. */
export function getGivenQuantity(
  binderStore: BinderStore,
  medicationId: string,
  baseline: InventoryBaseline,
): number {
  const { table } = binderStore;
  const baselineKey = `${baseline.countedAt} ${baseline.unit}`;
  return table.database.getCached(
    table.getTopicName('doseEvent', medicationId),
    `given:${baselineKey}`,
    () => loadGivenQuantity(binderStore, medicationId, baseline, baselineKey),
  );
}
