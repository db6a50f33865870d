import { SPACE, themedStyles } from '../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    backgroundColor: theme.scrim,
  },
  sheet: { width: '100%', maxHeight: '84%', padding: 0, boxShadow: theme.liftedShadow },
  titleRow: { padding: SPACE.md, paddingLeft: SPACE.xl, paddingBottom: 0 },
  top: { paddingHorizontal: SPACE.xl },
  content: { gap: SPACE.lg, padding: SPACE.xl, paddingTop: SPACE.xs },
}));
