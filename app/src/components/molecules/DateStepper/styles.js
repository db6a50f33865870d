import { RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  stepper: {
    borderRadius: RADIUS.round,
    backgroundColor: theme.card,
    boxShadow: `inset 0 0 0 1px ${theme.border}`,
  },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 140,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.control,
  },
}));
