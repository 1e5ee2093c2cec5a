export type ColorScheme = 'dark' | 'light';

/** Colours that are the same in both schemes, because they sit on a fill, a photo or the camera. */
const fixedColors = {
  accent: '#f5a524',
  onAccent: '#1a1203',
  dangerFill: '#b91c1c',
  onFill: '#ffffff',
  onFillMuted: '#f1f5ff',
  onFillTint: '#ffffff29',
  scrim: '#000000b3',
  mediaBackground: '#000000',
  /** Invisible. On Android, gestures pass through a view that has no background. */
  hitArea: '#00000001',
};

const darkSchemeColors = {
  ...fixedColors,
  background: '#0c1426',
  surface: '#17233f',
  surfaceRaised: '#1f2e50',
  border: '#2a3b5f',
  text: '#e8edf6',
  textMuted: '#9fadc4',
  accentText: '#f5a524',
  success: '#4ade80',
  danger: '#ff8585',
  info: '#8ab4ff',
  chartBar: '#4a6299',
};

export type Colors = typeof darkSchemeColors;
export type ColorName = keyof Colors;

const lightSchemeColors: Colors = {
  ...fixedColors,
  background: '#f3f5f9',
  surface: '#ffffff',
  surfaceRaised: '#eef1f7',
  border: '#dde3ed',
  text: '#101a2e',
  textMuted: '#55627a',
  accentText: '#9a4a06',
  success: '#136c34',
  danger: '#b91c1c',
  info: '#1d4ed8',
  chartBar: '#7e90b5',
};

export const colorsByScheme: Record<ColorScheme, Colors> = {
  dark: darkSchemeColors,
  light: lightSchemeColors,
};

export const gradients = {
  hero: ['#2563eb', '#1e3a8a'],
  urgent: ['#a11d1d', '#741616'],
} as const;

/** Returns a six-digit hex `color` at 13% opacity: the background of badges and icon circles. */
export function getTint(color: string): string {
  return `${color}21`;
}
