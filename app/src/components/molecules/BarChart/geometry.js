import { scaleBand, scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

const AXIS_HEIGHT = 24;
const TOP = 10;
const CHARACTER_WIDTH = 7;
const WIDEST_BAR = 44;
const ROOM_PER_LABEL = 26;

/** Where everything goes in a chart of `width` by `height`. */
export function chartGeometry(bars, { width, height }, money) {
  const values = bars.flatMap(({ value, previous }) => [Number(value), Number(previous ?? 0)]);
  const [lowest, highest] = [Math.min(0, ...values), Math.max(0, ...values)];
  const tickCount = height < 200 ? 3 : 4;
  const y = scaleLinear([lowest, lowest === highest ? 100 : highest], [height - AXIS_HEIGHT, TOP]).nice(
    tickCount,
  );
  const ticks = y.ticks(tickCount).map((value) => ({ y: y(value), label: money(value) }));
  const left = Math.max(...ticks.map(({ label }) => label.length)) * CHARACTER_WIDTH + 12;
  const x = scaleBand([...bars.keys()], [left, width]);
  const slot = x.bandwidth();
  const barWidth = Math.max(1, Math.min(WIDEST_BAR, slot * 0.66));
  const centre = (index) => x(index) + slot / 2;

  return {
    left,
    slot,
    ticks,
    centre,
    labelEvery: Math.ceil(ROOM_PER_LABEL / slot),
    boxes: bars.map(({ value }, index) => ({
      x: centre(index) - barWidth / 2,
      y: Math.min(y(0), y(value)),
      width: barWidth,
      height: Math.abs(y(value) - y(0)),
      rx: Math.min(5, barWidth / 3),
    })),
    previousPath: line(
      (_, index) => centre(index),
      ({ previous }) => y(previous),
    ).defined(({ previous }) => previous !== undefined)(bars),
  };
}
