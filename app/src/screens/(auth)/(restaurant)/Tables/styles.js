import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../../../utils/theme';

const across = { left: '26%', right: '26%', height: 6 };
const along = { top: '26%', bottom: '26%', width: 6 };

export const styles = StyleSheet.create({
  place: { flexGrow: 1, padding: 9, borderRadius: RADIUS.card },
  top: {
    flexGrow: 1,
    minHeight: 136,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  chair: { position: 'absolute', borderRadius: RADIUS.round },
});

export const CHAIRS = Object.values(
  StyleSheet.create({
    north: { ...across, top: 0 },
    south: { ...across, bottom: 0 },
    west: { ...along, left: 0 },
    east: { ...along, right: 0 },
  }),
);
