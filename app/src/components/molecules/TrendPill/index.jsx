import { decimal, percentOf } from '@tillsight/core/money';
import { View } from 'react-native';
import { Pill } from '../../atoms';

/** The change from `before` to `now`. There is none to show unless `before` is above zero. */
export function TrendPill({ now, before }) {
  const change = percentOf(decimal(now).minus(before), before);
  if (!change) return null;
  const direction = change > 0 ? 'up' : 'down';
  const size = `${Math.abs(change).toLocaleString('en')}%`;
  return (
    <View role="img" aria-label={`${direction} ${size}`}>
      <Pill icon={`arrow-${direction}`} tone={change > 0 ? 'good' : 'danger'} label={size} />
    </View>
  );
}
