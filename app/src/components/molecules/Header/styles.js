import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, THEMES, TOUCH_SIZE } from '../../../utils/theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingBottom: SPACE.md },
  logo: { padding: 2, borderRadius: RADIUS.control },
  titles: { maxWidth: '100%', minHeight: TOUCH_SIZE, justifyContent: 'center' },
  title: { fontSize: 20, lineHeight: 26 },
  surface: { backgroundColor: THEMES.light.card },
  pill: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.round,
  },
  badge: { top: -4, right: -4 },
});
