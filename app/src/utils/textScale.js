// A device enlarges text by itself. React Native for Web ignores the browser's font size setting, so there we do.
import { Platform, StyleSheet } from 'react-native';

const USUAL_BROWSER_FONT_PX = 16;

export const BROWSER_FONT_SCALE =
  Platform.OS === 'web'
    ? Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_BROWSER_FONT_PX)
    : 1;

/** A text style at the browser's scale. The options mean what they do on a device's `Text`. */
export function scaledText(style, { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = {}) {
  const scale = allowFontScaling ? Math.min(BROWSER_FONT_SCALE, maxFontSizeMultiplier) : 1;
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
