import { Children } from 'react';
import { useLayout } from '../../../utils/layout';
import { Column, Row } from '../../atoms';

/**
 * Two columns on a tablet and one on a phone, or also on an upright tablet if they `needRoom`. On a wide screen the
 * left is `leftShare` times the right and starts with `lead`, which otherwise spans both.
 */
export function Columns({ lead, left, right, leftShare = 1.2, needRoom }) {
  const { isPhone, isWide, gap } = useLayout();
  const isSideBySide = needRoom ? isWide : !isPhone;
  return (
    <>
      {!isWide && lead}
      <Column
        gap={gap}
        style={{ flexGrow: Number(isWide || !lead), flexDirection: isSideBySide ? 'row' : 'column' }}
      >
        <Column gap={gap} fill={isSideBySide && (isWide ? leftShare : 1)}>
          {isWide && lead}
          {left}
        </Column>
        <Column gap={gap} fill={isSideBySide}>
          {right}
        </Column>
      </Column>
    </>
  );
}

const WIDTH_PER_CHARACTER = 12;

/** Equal cells, as many to a row as have `minWidth` each, and room for the characters of the `longestAmount`. */
export function Grid({ minWidth, longestAmount = 0, children }) {
  const { gap, fontScale } = useLayout();
  const width = Math.max(minWidth, longestAmount * WIDTH_PER_CHARACTER);
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: width * fontScale };
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(children, (child) => child && <Column style={cell}>{child}</Column>)}
    </Row>
  );
}
