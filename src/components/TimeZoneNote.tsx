import { observer } from 'mobx-react-lite';

import { getRemoteZoneLabel } from '../services/timeDisplay';
import { Footnote } from '../ui/Section';
import { useBinderStore } from './BinderContext';
import { useServices } from './ServicesContext';

/** Names the binder's time zone when the device is in another one. */
export const TimeZoneNote = observer(function TimeZoneNote() {
  const zoneLabel = getRemoteZoneLabel(useBinderStore(), useServices().device);
  return zoneLabel === null ? null : <Footnote>Times are in {zoneLabel}.</Footnote>;
});
