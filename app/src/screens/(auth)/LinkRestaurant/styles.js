import { RADIUS, SPACE, themedStyles } from '../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  well: { alignItems: 'center', paddingVertical: 20 },
  letters: { width: '100%', maxWidth: 528 },
  letter: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  secondHalf: { marginLeft: '2.5%' },
  largeLetter: { fontSize: 30, lineHeight: 38 },
  address: {
    paddingLeft: 14,
    paddingVertical: SPACE.xs / 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.borderStrong,
  },
}));
