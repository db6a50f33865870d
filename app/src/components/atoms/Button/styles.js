import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../../utils/theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  plain: { minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.xs },
  fill: { flexGrow: 1 },
});
