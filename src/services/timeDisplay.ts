import { getLocalDate, getOffsetMs } from '../domain/time';
import { formatTimeZone, type TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import type { DeviceMonitor } from './DeviceMonitor';

export function getTimeDisplay({ timeZone }: BinderStore, device: DeviceMonitor): TimeDisplay {
  return {
    timeZone,
    today: getLocalDate(device.nowMs, timeZone),
    uses24HourClock: device.state.uses24HourClock,
  };
}

/** Returns `New York time` when the device's clock differs from the binder's, otherwise null. */
export function getRemoteZoneLabel(
  { timeZone }: BinderStore,
  device: DeviceMonitor,
): string | null {
  const { nowMs, state } = device;
  return getOffsetMs(nowMs, timeZone) === getOffsetMs(nowMs, state.timeZone)
    ? null
    : formatTimeZone(timeZone);
}
