import { SPACE, themedStyles } from '../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  divided: { minHeight: 48, paddingVertical: 10, borderTopWidth: 1, borderTopColor: theme.border },
  card: { padding: 13, paddingHorizontal: 14 },
}));
