import { RADIUS, themedStyles } from '../../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  swipeable: { borderRadius: RADIUS.card },
  // The shadow fills in behind the row's rounded corners.
  action: {
    width: 100,
    marginVertical: 1,
    marginRight: 1,
    borderRadius: RADIUS.card,
    backgroundColor: theme.primary,
    boxShadow: `-32px 0 0 ${theme.primary}`,
  },
}));
