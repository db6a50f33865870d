import { RADIUS, themedStyles } from '../../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  behindRow: { borderRadius: RADIUS.card + 1, backgroundColor: theme.primary },
  action: { width: 100 },
}));
