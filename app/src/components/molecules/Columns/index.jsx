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

/** Equal cells, as many to a row as have `minWidth` each. */
export function Grid({ minWidth, children }) {
  const { gap, fontScale } = useLayout();
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(children, (child) => child && <Column style={cell}>{child}</Column>)}
    </Row>
  );
}
