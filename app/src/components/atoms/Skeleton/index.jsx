import { View } from 'react-native';
import { RADIUS, useTheme } from '../../../utils/theme';
import { Card } from '../Card';

/** The shape of a card that is still loading. */
export function Skeleton({ height, grow }) {
  const line = { height: 10, borderRadius: RADIUS.round, backgroundColor: useTheme().border };
  return (
    <Card gap="sm" grow={grow} style={{ minHeight: height }}>
      <View style={[line, { width: '35%' }]} />
      {height > 100 && <View style={[line, { width: '50%', height: 28, marginVertical: 8 }]} />}
      <View style={[line, { width: '65%' }]} />
    </Card>
  );
}
