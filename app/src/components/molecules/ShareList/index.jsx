import { AppText, Column, SegmentBar, Touchable } from '../../atoms';
import { AmountRow } from '../AmountRow';

/** Rows of `{ label, detail, amount, onPress }`, each with a bar against the largest. */
export function ShareList({ rows, money, tone = 'primary', empty }) {
  if (rows.length === 0) return <AppText tone="muted">{empty}</AppText>;
  const largest = Math.max(...rows.map(({ amount }) => Math.abs(amount)));
  return rows.map(({ label, detail, amount, onPress }, index) => (
    <Touchable
      key={index}
      onPress={onPress}
      style={onPress && { minHeight: 44, marginVertical: -6, justifyContent: 'center' }}
    >
      <Column gap={5}>
        <AmountRow value={money(amount)}>
          <AppText weight="medium" lines={2}>
            {label}
            {Boolean(detail) && <AppText variant="caption"> · {detail}</AppText>}
          </AppText>
        </AmountRow>
        <SegmentBar
          height={6}
          parts={[
            [Math.abs(amount), amount < 0 ? 'danger' : tone],
            [largest - Math.abs(amount), 'page'],
          ]}
        />
      </Column>
    </Touchable>
  ));
}
