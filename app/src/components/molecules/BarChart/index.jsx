import { View } from 'react-native';
import { useMeasured } from '../../../utils/useMeasured';
import { AppText, Column, Icon, Row } from '../../atoms';
import { Plot } from './Plot';

const Key = ({ tone, label }) => (
  <Row gap={6}>
    {tone ? (
      <Icon name="ellipse" tone={tone} size={10} />
    ) : (
      <AppText aria-hidden variant="label">
        – –
      </AppText>
    )}
    <AppText variant="caption">{label}</AppText>
  </Row>
);

/**
 * Amounts as bars, with an earlier period as a dashed line. A bar is `{ label, name, value, previous?, isCurrent?,
 * onOpen? }`. Touching it shows its amount, or opens it if it can be opened.
 */
export function BarChart({ minHeight, name, currentName, ...plot }) {
  const [size, onLayout] = useMeasured();
  return (
    <Column gap="md" style={{ flexGrow: 1 }}>
      <View onLayout={onLayout} style={{ flexGrow: 1, minHeight }}>
        {size.width > 0 && <Plot size={size} {...plot} />}
      </View>
      <Row wrap style={{ columnGap: 18 }}>
        <Key tone="primary" label={name} />
        {plot.bars.some(({ isCurrent }) => isCurrent) && <Key tone="sky" label={currentName} />}
        {plot.bars.some(({ previous }) => previous !== undefined) && <Key label={plot.previousName} />}
      </Row>
    </Column>
  );
}
