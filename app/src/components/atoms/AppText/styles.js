import { StyleSheet } from 'react-native';
import { FONT } from '../../../utils/theme';

const type = (weight, fontSize, lineHeight) => ({ fontFamily: FONT[weight], fontSize, lineHeight });

export const TONES = {
  title: 'title',
  heading: 'title',
  strong: 'text',
  body: 'text',
  label: 'muted',
  caption: 'muted',
  small: 'muted',
};

export const styles = StyleSheet.create({
  base: { flexShrink: 1, maxWidth: '100%' },
  title: { ...type('bold', 22, 28), letterSpacing: -0.3 },
  heading: type('semibold', 17, 23),
  strong: type('semibold', 15, 20),
  body: type('regular', 15, 21),
  label: type('semibold', 14, 19),
  caption: type('regular', 13, 18),
  small: type('regular', 12, 16),
  numeric: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  fill: { flex: 1, minWidth: 0 },
});
