export function NextDoseSummary(): null {
  return null;
}
