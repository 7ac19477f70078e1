import type { Sequence } from '../sequence';
import { binderStateSequence } from './binderStates';
import { doseSequence } from './doses';
import { joiningSequence } from './joining';
import { longTextSequence } from './longText';
import { newBinderSequence } from './newBinder';
import { recordSequence } from './records';
import { scheduleChangeSequence } from './scheduleChanges';
import { settingsSequence } from './settings';
import { viewerSequence } from './viewer';

/** Every screen, sheet and state of the app. */
export const SEQUENCES: Sequence[] = [
  doseSequence,
  recordSequence,
  settingsSequence,
  binderStateSequence,
  newBinderSequence,
  viewerSequence,
  longTextSequence,
  joiningSequence,
  scheduleChangeSequence,
];
