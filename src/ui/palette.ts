export interface Palette {
  isDark: boolean;
  background: string;
  card: string;
  fill: string;
  /** The selected segment, which sits on `fill`. */
  raisedFill: string;
  line: string;
  text: string;
  secondaryText: string;
  accent: string;
  /** Recording and errors. */
  danger: string;
  success: string;
  warning: string;
  /** Text on `accent` and `danger`. */
  onAccent: string;
  /** For x, y, z and a fourth series. */
  series: readonly string[];
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#F3F4F7',
  card: '#FFFFFF',
  fill: '#E7E9EE',
  raisedFill: '#FFFFFF',
  line: '#E2E5EB',
  text: '#12151C',
  secondaryText: '#5C6472',
  accent: '#2457E6',
  danger: '#C62A2F',
  success: '#06704F',
  warning: '#A84508',
  onAccent: '#FFFFFF',
  series: ['#2466E0', '#C2510A', '#087F5B', '#7A3FE0'],
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#0B0D12',
  card: '#171A22',
  fill: '#252935',
  raisedFill: '#3A4050',
  line: '#272B37',
  text: '#F3F5F9',
  secondaryText: '#9AA3B4',
  accent: '#7DA2FF',
  danger: '#FF7B7F',
  success: '#3DD6A0',
  warning: '#FFA14F',
  onAccent: '#0B0D12',
  series: ['#62A4FF', '#FFA14F', '#3DD6A0', '#B794FF'],
};

export function getSeriesColor({ series }: Palette, colorIndex: number): string {
  return series[colorIndex % series.length];
}

/** Returns a translucent version of a `#RRGGBB` color, as a background for that color. */
export function getTint(color: string): string {
  return `${color}20`;
}
