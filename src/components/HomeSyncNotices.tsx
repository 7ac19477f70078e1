export function HomeSyncNotices(): null {
  return null;
}
