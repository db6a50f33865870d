import { View } from 'react-native';
import { RADIUS, useTheme } from '../../../utils/theme';
import { Row } from '../Stack';

/** Shares of a whole, as `[size, tone]` pairs. The words beside it carry the meaning. */
export function SegmentBar({ parts, height = 8 }) {
  const theme = useTheme();
  const shown = parts.filter(([size]) => size > 0);
  const total = shown.reduce((sum, [size]) => sum + Number(size), 0);
  return (
    <Row aria-hidden gap={3}>
      {(shown.length ? shown : [[1, 'border']]).map(([size, tone]) => (
        <View
          key={tone}
          style={{
            flex: size / (total || 1),
            minWidth: height / 2,
            height,
            borderRadius: RADIUS.round,
            backgroundColor: theme[tone],
          }}
        />
      ))}
    </Row>
  );
}
