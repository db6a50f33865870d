import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../../utils/theme';

export const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACE.lg,
    paddingBottom: 104,
    overflow: 'hidden',
  },
  name: { fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  disc: { position: 'absolute', borderRadius: RADIUS.round, backgroundColor: 'rgba(255, 255, 255, 0.13)' },
  largeDisc: { width: 520, height: 520, top: -260, left: '68%' },
  smallDisc: { width: 260, height: 260, top: 200, left: -80 },
  overlap: { marginTop: -52, paddingHorizontal: SPACE.md, alignItems: 'center' },
  sheet: { width: '100%', padding: 32, borderRadius: 28 },
});
