import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../utils/theme';
import { AppText } from '../../atoms';
import { chartGeometry } from './geometry';
import { TIP_WIDTH, useStyles } from './styles';

const STEPS = { ArrowLeft: -1, ArrowRight: 1, decrement: -1, increment: 1 };

function toneOf({ value, isCurrent }) {
  if (value < 0) return 'danger';
  return isCurrent ? 'sky' : 'primary';
}

export function Plot({ title, bars, size, money, previousName }) {
  const [theme, styles] = [useTheme(), useStyles()];
  const [pickedName, setPickedName] = useState(null);
  const { left, slot, ticks, centre, labelEvery, boxes, previousPath } = chartGeometry(bars, size, money);
  const index = bars.findIndex(({ name }) => name === pickedName);
  const picked = bars[index];
  const inWords = ({ name, value }) => `${name}: ${money(value)}`;

  function act(action) {
    if (STEPS[action]) setPickedName((bars[index + STEPS[action]] ?? picked ?? bars[0]).name);
    else if (action === 'Enter' || action === 'activate') picked?.onOpen?.();
  }

  return (
    <>
      {/* Bars can be too narrow to be controls, so keyboards and screen readers step through them as one. */}
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label={`${title}. ${bars
          .filter(({ value }) => Number(value) !== 0)
          .map(inWords)
          .join('; ')}`}
        aria-valuemin={0}
        aria-valuemax={bars.length - 1}
        aria-valuenow={Math.max(0, index)}
        aria-valuetext={inWords(picked ?? bars[0])}
        accessibilityActions={['increment', 'decrement', 'activate'].map((name) => ({ name }))}
        onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
        onKeyDown={({ key }) => act(key)}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size.width} height={size.height}>
          {ticks.map(({ y }) => (
            <Line key={y} x1={left} x2={size.width} y1={y} y2={y} stroke={theme.border} />
          ))}
          {bars.map((bar, at) => (
            <Rect
              key={bar.name}
              {...boxes[at]}
              fill={theme[toneOf(bar)]}
              opacity={picked && bar !== picked ? 0.5 : 1}
            />
          ))}
          {previousPath && (
            <Path
              d={previousPath}
              fill="none"
              stroke={theme.title}
              strokeOpacity={0.6}
              strokeWidth={2}
              strokeDasharray="4 4"
            />
          )}
        </Svg>
        {ticks.map(({ y, label }) => (
          <AppText
            key={y}
            variant="small"
            align="right"
            allowFontScaling={false}
            style={[styles.placed, { top: y - 8, width: left - 8 }]}
          >
            {label}
          </AppText>
        ))}
        {bars.map(({ name, label, onOpen }, at) => (
          <Pressable
            key={name}
            testID={`bar-${label}`}
            tabIndex={-1}
            style={[styles.slot, { left: left + at * slot, width: slot }]}
            onHoverIn={() => setPickedName(name)}
            onHoverOut={() => setPickedName(null)}
            onPress={() => (onOpen ? onOpen() : setPickedName(name))}
          >
            {at % labelEvery === 0 && (
              <AppText variant="small" align="center" allowFontScaling={false} style={styles.axisLabel}>
                {label}
              </AppText>
            )}
          </Pressable>
        ))}
        {picked && (
          <View
            testID="bar-amount"
            style={[
              styles.tip,
              {
                left: Math.max(0, Math.min(size.width - TIP_WIDTH, centre(index) - TIP_WIDTH / 2)),
                top: Math.max(-30, boxes[index].y - 78),
              },
            ]}
          >
            <AppText variant="small" tone="card">
              {picked.name}
            </AppText>
            <AppText numeric variant="strong" tone="card">
              {money(picked.value)}
            </AppText>
            {picked.previous !== undefined && (
              <AppText variant="small" tone="card" align="center">
                {previousName} {money(picked.previous)}
              </AppText>
            )}
          </View>
        )}
      </View>
    </>
  );
}
