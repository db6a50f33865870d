import { RADIUS, themedStyles, TOUCH_SIZE } from '../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  target: { height: TOUCH_SIZE, justifyContent: 'center', borderRadius: RADIUS.round },
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.round,
    alignItems: 'flex-start',
    backgroundColor: theme.muted,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: theme.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: theme.card },
}));
