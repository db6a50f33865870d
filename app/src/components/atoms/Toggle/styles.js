import { RADIUS, themedStyles, TOUCH_SIZE } from '../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  target: { height: TOUCH_SIZE, justifyContent: 'center', borderRadius: RADIUS.round },
  track: {
    width: 50,
    height: 30,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: theme.muted,
    alignItems: 'flex-start',
    justifyContent: 'center',
    backgroundColor: theme.page,
  },
  trackOn: { alignItems: 'flex-end', borderColor: theme.primary, backgroundColor: theme.primary },
  thumb: { width: 16, height: 16, margin: 5, borderRadius: RADIUS.round, backgroundColor: theme.muted },
  thumbOn: { width: 24, height: 24, margin: 1, backgroundColor: theme.card },
}));
