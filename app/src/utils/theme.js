import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

const LIGHT = {
  isDark: false,
  primary: '#4C5BDC',
  primaryFill: '#EDF0FF',
  onPrimary: '#FFFFFF',
  title: '#2E3B78',
  text: '#263262',
  muted: '#5E688C',
  mutedFill: '#F3F6FD',
  page: '#F3F6FD',
  card: '#FFFFFF',
  border: '#E1E7F6',
  borderStrong: '#C5CFF2',
  good: '#0F7A45',
  goodFill: '#E4F6EC',
  warning: '#9A5700',
  warningFill: '#FFF2DB',
  danger: '#C22F36',
  dangerFill: '#FDEBEB',
  sky: '#61B6ED',
  white: '#FFFFFF',
  scrim: 'rgba(14, 19, 38, 0.55)',
  shadow: '0 2px 8px rgba(46, 59, 120, 0.06)',
  liftedShadow: '0 10px 32px rgba(14, 19, 38, 0.28)',
};

const DARK = {
  ...LIGHT,
  isDark: true,
  primary: '#96A3FF',
  primaryFill: '#262E56',
  onPrimary: '#0E1326',
  title: '#E8EBFF',
  text: '#D6DBF2',
  muted: '#A0A8C8',
  mutedFill: '#0E1326',
  page: '#0E1326',
  card: '#171D33',
  border: '#293256',
  borderStrong: '#3B4675',
  good: '#45D692',
  goodFill: '#12301F',
  warning: '#F6B040',
  warningFill: '#392A0E',
  danger: '#FF8286',
  dangerFill: '#3B181B',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
};

export const THEMES = { light: LIGHT, dark: DARK };

export const BRAND_GRADIENT = {
  colors: ['#3F4CC6', '#5566E8', '#8FD3F4'],
  locations: [0, 0.55, 1],
  start: { x: 0, y: 0.4 },
  end: { x: 1, y: 0.6 },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, card: 16, round: 999 };
export const TOUCH_SIZE = 44;
export const FONT = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const ThemeContext = createContext(LIGHT);

export const useTheme = () => useContext(ThemeContext);

/** Gives a hook for styles that depend on the theme. They are built once for each. */
export function themedStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
}
