import { RADIUS, themedStyles } from '../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  card: {
    padding: 18,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: theme.shadow,
  },
  inset: { padding: 14, borderRadius: RADIUS.control, backgroundColor: theme.page },
  selected: { borderColor: theme.primary, backgroundColor: theme.primaryFill },
}));
