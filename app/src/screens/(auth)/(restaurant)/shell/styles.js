import { RADIUS, SPACE, themedStyles } from '../../../../utils/theme';

export const useStyles = themedStyles((theme) => ({
  rail: {
    width: 96,
    flexGrow: 0,
    flexShrink: 0,
    borderRightWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  railContent: { gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md },
  bottomTabs: {
    flexDirection: 'row',
    padding: 6,
    borderTopWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  tab: { height: 66, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADIUS.control },
  bottomTab: { flex: 1, height: 58 },
  currentTab: { backgroundColor: theme.primaryFill },
  badge: { top: 4, left: '54%' },
}));
