import { themedStyles } from '../../../utils/theme';

export const SPARK_HEIGHT = 56;

export const useStyles = themedStyles((theme) => ({
  name: { flexGrow: 1, flexShrink: 1 },
  spark: { width: '42%', height: SPARK_HEIGHT },
  sparkBar: { flex: 1, maxWidth: 16, borderRadius: 3, backgroundColor: theme.primary },
  footer: {
    minHeight: 36,
    paddingTop: 11,
    alignContent: 'center',
    borderTopWidth: 1,
    borderTopColor: theme.border,
  },
}));
