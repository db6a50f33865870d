import { RADIUS, themedStyles, TOUCH_SIZE } from '../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: 60,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.borderStrong,
    backgroundColor: theme.card,
  },
  narrow: { paddingHorizontal: 10 },
  active: { borderColor: theme.primary, backgroundColor: theme.primary },
}));
