import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useLayout } from '../../../utils/layout';
import { useMeasured } from '../../../utils/useMeasured';
import { AppText } from '../AppText';
import { Row } from '../Stack';

const CHARACTER_WIDTH_EM = 0.6;

/**
 * A headline figure, with `children` beside it. It shrinks to fit. A new value eases into place and is never
 * counted up to, so that every number on screen is a true one.
 */
export function Figure({ value, size = 30, tone = 'title', testID, children }) {
  const [{ width }, onLayout] = useMeasured();
  const { fontScale } = useLayout();
  const isStill = useReducedMotion();
  const arrival = useSharedValue(1);
  const shown = useRef(value);

  useEffect(() => {
    if (shown.current !== value && !isStill)
      arrival.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: 350 })));
    shown.current = value;
  }, [value, arrival, isStill]);

  const easing = useAnimatedStyle(() => ({
    opacity: 0.45 + 0.55 * arrival.get(),
    transform: [{ translateY: 6 * (1 - arrival.get()) }],
  }));
  const fontSize = Math.floor(
    Math.min(size * fontScale, (width || Infinity) / (String(value).length * CHARACTER_WIDTH_EM)),
  );
  const type = { fontSize, lineHeight: Math.round(size * fontScale * 1.2), letterSpacing: -fontSize / 40 };
  return (
    <Row wrap style={{ columnGap: size / 4 }} onLayout={onLayout}>
      <Animated.View style={easing}>
        <AppText numeric weight="bold" tone={tone} testID={testID} allowFontScaling={false} style={type}>
          {value}
        </AppText>
      </Animated.View>
      {children}
    </Row>
  );
}
