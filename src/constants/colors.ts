import type { Tint } from '../types/supplement.type';

/** The same in both themes. */
const FIXED_COLORS = {
  /** Bars, rings and outlines. It lacks the contrast to stand behind text. */
  brand: '#43B05C',
  white: '#FFFFFF',
  scrim: 'rgba(2, 6, 23, 0.55)',
  barUnder: '#3B82F6',
  barOver: '#EF4444',
  barNeutral: '#8593A6',
  dayFull: '#047857',
  summarySurface: '#1E293B',
  summaryTile: '#334155',
  summaryTrack: '#475569',
  onSummary: '#F5FEF2',
  onSummarySecondary: '#CBD5E1',
  summaryGreen: '#6EE79A',
  summaryRed: '#FCA5A5',
  summaryBlue: '#93C5FD',
  summaryAmber: '#FCD34D',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F7FAF8',
  surface: '#FFFFFF',
  toastSurface: '#0F172A',
  divider: '#E5EFE8',
  cardBorder: '#DCFCE7',
  fieldBorder: '#B4C2BA',
  outline: '#7C8AA0',
  track: '#E8EEF0',
  text: '#0F172A',
  textSecondary: '#5B6676',
  action: '#047857',
  onAction: '#FFFFFF',
  actionContainer: '#DCFCE7',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  dangerContainer: '#FEF2F2',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  dayPartial: '#FCD34D',
  info: '#0F766E',
  infoContainer: '#E3FAF5',
  underTarget: '#1D4ED8',
  underTargetContainer: '#E8F0FE',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0B1220',
  surface: '#151F30',
  toastSurface: '#334155',
  divider: '#243044',
  cardBorder: '#243044',
  fieldBorder: '#44546C',
  outline: '#7C8AA0',
  track: '#243044',
  text: '#F1F5F9',
  textSecondary: '#9FADC0',
  action: '#6EE79A',
  onAction: '#052E16',
  actionContainer: '#123524',
  danger: '#FCA5A5',
  onDanger: '#450A0A',
  dangerContainer: '#3A171C',
  warning: '#FCD34D',
  warningContainer: '#382A0E',
  dayPartial: '#8F5F0A',
  info: '#5EEAD4',
  infoContainer: '#0E2F31',
  underTarget: '#93C5FD',
  underTargetContainer: '#15294A',
};

export const THEME_COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Pairs of a foreground and a background with WCAG AA contrast. */
export const TONES = {
  action: { foreground: 'action', background: 'actionContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  underTarget: {
    foreground: 'underTarget',
    background: 'underTargetContainer',
  },
  neutral: { foreground: 'textSecondary', background: 'track' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof TONES;

export const TINT_COLORS: Record<Tint, { strong: string; soft: string }> = {
  green: { strong: '#2F9E4F', soft: '#9BE3AE' },
  amber: { strong: '#E69500', soft: '#FCD980' },
  rose: { strong: '#E0475F', soft: '#F9B4BF' },
  blue: { strong: '#3B82F6', soft: '#B3D1FD' },
  violet: { strong: '#8B5CF6', soft: '#D0BDFB' },
  teal: { strong: '#0FA396', soft: '#93E6DC' },
  orange: { strong: '#EA6A1F', soft: '#FCC39C' },
  slate: { strong: '#64748B', soft: '#CBD5E1' },
};

/** `hexColor` has the form `#RRGGBB`, and `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
