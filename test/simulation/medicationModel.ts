// These models read the server's records alone, and share no code with the app.

function listLiveRecords(simulation, type, medicationId) {
  return simulation
    .listCloudRecords()
    .filter((record) => record.type === type && record.medicationId === medicationId)
    .filter(({ deletedAt }) => deletedAt === null);
}

function sumQuantities(records) {
  return records.reduce((sum, { quantityThousandths }) => sum + quantityThousandths, 0);
}

/** Returns the live events of each dose, first saved first, with the event that is its outcome. */
export function modelDoses(simulation, medicationId) {
  const getCreationTime = ({ id }) => simulation.zone.records.get(id).record.createdAt;
  const events = listLiveRecords(simulation, 'doseEvent', medicationId).sort(
    (first, second) => getCreationTime(first) - getCreationTime(second),
  );
  const eventsByDose = Map.groupBy(events, ({ doseDate, doseTime }) => doseDate + doseTime);
  return [...eventsByDose.values()].map((doseEvents) => ({
    events: doseEvents,
    outcome: doseEvents.find(({ status }) => status === 'given') ?? doseEvents[0],
  }));
}

/** Among the counts that no other count supersedes, the latest wins, then the greatest ID. */
function findLatestCount(counts) {
  return counts
    .filter(({ id }) => !counts.some(({ supersededCountIds }) => supersededCountIds.includes(id)))
    .sort(
      (first, second) => second.occurredAt - first.occurredAt || (first.id > second.id ? -1 : 1),
    )
    .at(0);
}

/** Returns the thousandths on hand, or undefined for a medication that has no count. */
export function modelQuantity(simulation, medicationId) {
  const adjustments = listLiveRecords(simulation, 'inventoryAdjustment', medicationId);
  const count = findLatestCount(adjustments.filter(({ kind }) => kind === 'count'));
  if (!count) return undefined;
  const laterRefills = adjustments.filter(
    ({ kind, occurredAt }) => kind === 'refill' && occurredAt >= count.occurredAt,
  );
  const laterDoses = modelDoses(simulation, medicationId)
    .map(({ outcome }) => outcome)
    .filter(({ status, givenAt }) => status === 'given' && givenAt >= count.occurredAt);
  return count.quantityThousandths + sumQuantities(laterRefills) - sumQuantities(laterDoses);
}
