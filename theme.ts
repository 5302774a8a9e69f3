import { createTheme } from '@rneui/themed';

const light = {
  primary: '#5B2A4A',
  onPrimary: '#FFFFFF',
  primaryTint: '#F3E9EF',
  background: '#FDFCFB',
  card: '#FFFFFF',
  text: '#1C1C1E',
  quiet: '#626A72',
  error: '#A3211A',
  divider: '#E9ECEF',
  outline: '#D3D7DC',
  field: '#F0EDE8',
  selection: '#FFFFFF',
  placeholder: '#626A72',
  scrim: 'rgba(15, 15, 18, 0.55)',
  great: '#2A3C13',
  onGreat: '#FFFFFF',
  good: '#E1EDD0',
  onGood: '#2A3C13',
  normal: '#F0EDE8',
  onNormal: '#495057',
  expensive: '#FCE4E1',
  onExpensive: '#A3211A',
  check: '#FFEBB8',
  onCheck: '#6B4300',
  lens: '#0F0F12',
  onLens: '#FFFFFF',
};

export type Palette = typeof light;
export type ColourName = keyof Palette;

const dark: Palette = {
  primary: '#E2B5D0',
  onPrimary: '#2B1022',
  primaryTint: '#33222D',
  background: '#0F0F12',
  card: '#1A1A1E',
  text: '#F0F0F0',
  quiet: '#A0A0A8',
  error: '#FFB4AB',
  divider: '#2C2C30',
  outline: '#44444A',
  field: '#252529',
  selection: '#44444A',
  placeholder: '#A0A0A8',
  scrim: 'rgba(0, 0, 0, 0.7)',
  great: '#B5D18F',
  onGreat: '#16210A',
  good: '#2A3C13',
  onGood: '#C5DDA5',
  normal: '#38383E',
  onNormal: '#DEE2E6',
  expensive: '#5A1A16',
  onExpensive: '#FFB4AB',
  check: '#453100',
  onCheck: '#FFD479',
  lens: '#000000',
  onLens: '#FFFFFF',
};

declare module '@rneui/themed' {
  interface Colors extends Palette {}
}

export const themes = {
  light: createTheme({ mode: 'light', lightColors: light }),
  dark: createTheme({ mode: 'dark', darkColors: dark }),
};
