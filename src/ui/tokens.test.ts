import {
  calculateContrast,
  listLowContrastPairs,
  MIN_GRAPHIC_CONTRAST,
  MIN_TEXT_CONTRAST,
} from '../../test/support/contrast';
import { BUTTON_VARIANTS } from './Button';
import { TONES } from './tokens';

const PAGE_BACKGROUNDS = ['background', 'surface'];
const TONE_FOREGROUNDS = Object.values(TONES).map(({ foreground }) => foreground);
const TONE_BACKGROUNDS = Object.values(TONES).map(({ background }) => background);

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

test('calculates the WCAG contrast of known colors', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(calculateContrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test.each([
  ['buttons', Object.values(BUTTON_VARIANTS)],
  ['badges', Object.values(TONES)],
  ['pages and cards', listPairs(['text', ...TONE_FOREGROUNDS], PAGE_BACKGROUNDS)],
  ['notices', listPairs(['text', 'textSecondary'], TONE_BACKGROUNDS)],
  ['the selected segment', listPairs(['text'], ['raisedSurface'])],
  ['toasts', listPairs(['background', 'accentTint'], ['text'])],
  ['the selected pain score', listPairs(['surface'], ['warning'])],
])('text on %s has enough contrast', (_subject, pairs) => {
  expect(listLowContrastPairs(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
});

test('control borders have enough contrast', () => {
  const pairs = listPairs(['controlBorder'], PAGE_BACKGROUNDS);

  expect(listLowContrastPairs(pairs, MIN_GRAPHIC_CONTRAST)).toEqual([]);
});
