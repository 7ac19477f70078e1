const lightColors = {
  background: '#F6F3EE',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  text: '#1D2522',
  textSecondary: '#59635F',
  separator: '#E7E2D9',
  controlBorder: '#828C87',
  accent: '#1F6B5A',
  accentTint: '#E1EFEA',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  dangerTint: '#FBE9E6',
  emergency: '#B8322A',
  onEmergency: '#FFFFFF',
  warning: '#845000',
  warningTint: '#FCEFD6',
  violet: '#5B4A9E',
  violetTint: '#ECE8F8',
  blue: '#225E94',
  blueTint: '#E2EEF9',
  shadow: '#3C32200F',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#111615',
  surface: '#1C2321',
  raisedSurface: '#525E59',
  text: '#F1F0EB',
  textSecondary: '#A5B0AB',
  separator: '#2C3532',
  controlBorder: '#74807B',
  accent: '#6FCDB3',
  accentTint: '#1D3731',
  onAccent: '#0B231D',
  danger: '#FF9D94',
  dangerTint: '#3D1F1C',
  emergency: '#C23A31',
  onEmergency: '#FFFFFF',
  warning: '#F2C06B',
  warningTint: '#3A2D14',
  violet: '#C0B3F5',
  violetTint: '#2B2644',
  blue: '#92C4F2',
  blueTint: '#1A2D3F',
  shadow: '#00000000',
};

export const COLORS = { light: lightColors, dark: darkColors };

/** A foreground color with the tint that it is drawn on. */
export const TONES = {
  accent: { foreground: 'accent', background: 'accentTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  violet: { foreground: 'violet', background: 'violetTint' },
  blue: { foreground: 'blue', background: 'blueTint' },
  neutral: { foreground: 'textSecondary', background: 'separator' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { card: 20, button: 17, tile: 14, field: 12, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;

/** PostScript names of the embedded fonts. */
export const FONTS = {
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  serif: 'SourceSerif4-SemiBold',
} as const;

/** `maxScale` follows Dynamic Type, which enlarges large styles less than body text. */
export const TEXT_VARIANTS = {
  title: { fontFamily: FONTS.serif, fontSize: 34, lineHeight: 41, maxScale: 1.4 },
  heading: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 30, maxScale: 1.75 },
  section: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 24, maxScale: 2.2 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 22, maxScale: 2.4 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, maxScale: 2.4 },
  button: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22, maxScale: 2.4 },
  secondary: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20, maxScale: 2.5 },
  secondaryStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20, maxScale: 2.5 },
  caption: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17, maxScale: 2.8 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Bars have a fixed width, so their text scales less. */
export const BAR_MAX_SCALE = 1.35;
