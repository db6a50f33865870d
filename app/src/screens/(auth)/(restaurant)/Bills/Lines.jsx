import { dotted } from '@tillsight/core/text';
import { AppText, Column, Pill, Row } from '../../../../components/atoms';
import { useLayout } from '../../../../utils/layout';
import { useRestaurant } from '../context';
import { useStyles } from './styles';

const CHARACTER_WIDTH = 9.5;
const LONGEST_IN_COLUMNS = 12;

/** A bill's lines: as a table where that fits, and otherwise with each line's figures under its name. */
export function Lines({ lines }) {
  const [styles, { money }, { isWide, fontScale }] = [useStyles(), useRestaurant(), useLayout()];
  if (lines.length === 0) return <AppText tone="muted">Your till sent no dishes for this bill.</AppText>;

  const longest = Math.max(
    ...lines.flatMap(({ price, amount }) => [money(price).length, money(amount).length]),
  );
  const isTable = isWide && longest <= LONGEST_IN_COLUMNS;
  const widths = [5, longest, 7, longest].map(
    (characters) => Math.max(5, characters) * CHARACTER_WIDTH * fontScale + 4,
  );
  const cells = (texts, variant) =>
    texts.map(
      (text, column) =>
        (isTable || column === 3) && (
          <AppText
            key={column}
            numeric
            variant={variant}
            align="right"
            style={isTable && { minWidth: widths[column] }}
          >
            {text}
          </AppText>
        ),
    );

  return (
    <Column>
      <Row gap="md" style={styles.line}>
        <AppText fill variant="caption">
          Item
        </AppText>
        {cells(['Qty', 'Price', 'Discount', 'Amount'], 'caption')}
      </Row>
      {lines.map(({ dishName, qty, price, discountPct, amount, removed }, index) => {
        const discount = Number(discountPct) ? `${discountPct}%` : '';
        return (
          <Row key={index} wrap={!isTable} justify="flex-end" style={[styles.line, { columnGap: 12 }]}>
            <Row wrap gap={6} fill={isTable} style={!isTable && { width: '100%' }}>
              <AppText {...(removed && { tone: 'muted', style: styles.struck })}>
                {dishName || 'Unnamed dish'}
              </AppText>
              {removed && <Pill tone="danger" label="Removed" />}
            </Row>
            {!isTable && (
              <AppText variant="caption" style={{ flexGrow: 1 }}>
                {dotted(`${qty} × ${money(price)}`, discount && `${discount} off`)}
              </AppText>
            )}
            {cells([qty, money(price), discount, money(removed ? null : amount)])}
          </Row>
        );
      })}
    </Column>
  );
}
