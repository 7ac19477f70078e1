import type { Tour } from '../tour';
import { binderStateTour } from './binderStates';
import { doseTour } from './doses';
import { joiningTour } from './joining';
import { longTextTour } from './longText';
import { newBinderTour } from './newBinder';
import { recordTour } from './records';
import { scheduleChangeTour } from './scheduleChanges';
import { settingsTour } from './settings';
import { viewerTour } from './viewer';

/** Every screen, sheet and state of the app. */
export const TOURS: Tour[] = [
  doseTour,
  recordTour,
  settingsTour,
  binderStateTour,
  newBinderTour,
  viewerTour,
  longTextTour,
  joiningTour,
  scheduleChangeTour,
];
