import { UNKNOWN_FIGURE } from '@tillsight/core/money';
import { AppText, Card, Column } from '../../atoms';

/** A strip of labelled values: `{ Waiter: 'Marco' }`. */
export const Facts = ({ facts }) => (
  <Card isInset style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 }}>
    {Object.entries(facts).map(([label, value]) => (
      <Column
        key={label}
        style={{ flexGrow: 1, minWidth: `${72 / Object.keys(facts).length}%`, maxWidth: '100%' }}
      >
        <AppText variant="caption">{label}</AppText>
        <AppText variant="strong">{value ?? UNKNOWN_FIGURE}</AppText>
      </Column>
    ))}
  </Card>
);
