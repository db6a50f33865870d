import { SPACE, themedStyles } from '../../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  number: {
    minWidth: 56,
    maxWidth: 84,
    minHeight: 42,
    paddingHorizontal: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: theme.primaryFill,
  },
  line: { paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: theme.border },
  struck: { textDecorationLine: 'line-through' },
}));
