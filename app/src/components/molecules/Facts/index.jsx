import { UNKNOWN_FIGURE } from '@tillsight/core/money';
import { AppText, Card, Column } from '../../atoms';

/** A strip of labelled values: `{ Waiter: 'Marco' }`. A `minWidth` for each lines them up from card to card. */
export const Facts = ({ facts, minWidth }) => (
  <Card isInset style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 }}>
    {Object.entries(facts).map(([label, value]) => (
      <Column key={label} style={{ flexGrow: 1, minWidth, maxWidth: '100%' }}>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="strong">{value ?? UNKNOWN_FIGURE}</AppText>
      </Column>
    ))}
  </Card>
);
