import { SPACE, themedStyles } from '../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  stack: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 460,
    padding: SPACE.md,
    borderColor: theme.borderStrong,
    boxShadow: theme.liftedShadow,
  },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
}));
