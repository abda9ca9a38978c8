const dark = {
  page: '#1A1A2E',
  card: '#16213E',
  line: '#2C3E50',
  fieldLine: '#64748B',
  backdrop: '#000000A6',
  shadow: '#00000033',

  text: '#FFFFFF',
  quiet: '#B0BEC5',
  accent: '#8098F2',
  danger: '#FF7A8E',
  success: '#10B981',
  warning: '#F59E0B',

  accentMark: '#5C7AEA',
  accentFill: '#4A66D8',
  dangerFill: '#D12F4B',
  onFill: '#FFFFFF',
  warningFill: '#F59E0B',
  onWarningFill: '#141938',
  disabledFill: '#2C3E50',
};

export type Palette = typeof dark;

const light: Palette = {
  page: '#F9F7FF',
  card: '#FFFFFF',
  line: '#E0E0E0',
  fieldLine: '#8590A2',
  backdrop: '#14193880',
  shadow: '#1419381A',

  text: '#141938',
  quiet: '#5A667A',
  accent: '#0F3460',
  danger: '#C4253F',
  success: '#047857',
  warning: '#A15C07',

  accentMark: '#0F3460',
  accentFill: '#0F3460',
  dangerFill: '#C4253F',
  onFill: '#FFFFFF',
  warningFill: '#F59E0B',
  onWarningFill: '#141938',
  disabledFill: '#ECEDF2',
};

export const palettes = { dark, light };

export type ThemeName = keyof typeof palettes;

/** The colours that text and icons may take. Each reaches 4.5:1 on the ground it is meant for. */
export type Tone =
  'text' | 'quiet' | 'accent' | 'danger' | 'success' | 'warning' | 'onFill' | 'onWarningFill';

/** A colour thinned to a ground on which text of that same colour stays readable. */
export function tint(color: string): string {
  return `${color}1A`;
}
