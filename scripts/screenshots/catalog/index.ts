import type { Tour } from '../tour';
import { doseTour } from './doses';
import { handoverTour } from './handover';
import { longTextTour } from './longText';
import { newBinderTour } from './newBinder';
import { recordTour } from './records';
import { settingsTour } from './settings';
import { viewerTour } from './viewer';

/** Every screen, sheet and state of the app. */
export const TOURS: Tour[] = [
  doseTour,
  recordTour,
  settingsTour,
  handoverTour,
  newBinderTour,
  viewerTour,
  longTextTour,
];
