import { useWindowDimensions } from 'react-native';
import { BROWSER_FONT_SCALE } from './textScale';
import { SPACE } from './theme';

/** The breakpoints. Large text needs more room, so it counts as a narrower screen. */
export function useLayout() {
  const { width, height, fontScale: deviceScale } = useWindowDimensions();
  const fontScale = Math.max(1, deviceScale, BROWSER_FONT_SCALE);
  const room = width / fontScale;
  const isPhone = room < 700;
  return {
    width,
    height,
    isPhone,
    isShort: height / fontScale < 560,
    isWide: room >= 1000,
    gutter: isPhone ? SPACE.md : 20,
    gap: isPhone ? SPACE.md : SPACE.lg,
    fontScale,
  };
}
