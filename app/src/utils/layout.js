import { useWindowDimensions } from 'react-native';
import { SPACE } from './theme';

/** The breakpoints. Large text needs more room, so it counts as a narrower screen. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const room = width / Math.max(1, fontScale);
  const isPhone = room < 700;
  return {
    isPhone,
    isShort: height / Math.max(1, fontScale) < 560,
    isWide: room >= 1000,
    gutter: isPhone ? SPACE.md : 20,
    gap: isPhone ? SPACE.md : SPACE.lg,
    fontScale,
  };
}
