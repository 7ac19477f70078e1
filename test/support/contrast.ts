import { COLORS } from '../../src/ui/tokens';

/** WCAG 2 minimums. */
export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_GRAPHIC_CONTRAST = 3;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Describes each pair of token names whose contrast is under `minimum` in either color scheme. */
export function listLowContrastPairs(pairs, minimum) {
  return Object.entries(COLORS).flatMap(([scheme, colors]) =>
    pairs
      .filter(
        ({ foreground, background }) =>
          calculateContrast(colors[foreground], colors[background]) < minimum,
      )
      .map(({ foreground, background }) => `${foreground} on ${background} in ${scheme}`),
  );
}
