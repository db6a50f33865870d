import { RADIUS, SPACE, themedStyles } from '../../../utils/theme';

export const TIP_WIDTH = 190;

export const useStyles = themedStyles((theme) => ({
  placed: { position: 'absolute' },
  slot: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'flex-end' },
  axisLabel: { width: 40, maxWidth: 40 },
  tip: {
    position: 'absolute',
    width: TIP_WIDTH,
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: theme.title,
    pointerEvents: 'none',
  },
}));
