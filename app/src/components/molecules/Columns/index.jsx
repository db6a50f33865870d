import { Children } from 'react';
import { useLayout } from '../../../utils/layout';
import { Column, Row } from '../../atoms';

/** Two columns on a tablet and one on a phone. On a wide screen the left is `leftShare` times the right. */
export function Columns({ left, right, leftShare = 1.2, grow = true }) {
  const { isPhone, isWide, gap } = useLayout();
  return (
    <Column gap={gap} style={{ flexGrow: Number(grow), flexDirection: isPhone ? 'column' : 'row' }}>
      <Column gap={gap} fill={!isPhone && (isWide ? leftShare : 1)}>
        {left}
      </Column>
      <Column gap={gap} fill={!isPhone}>
        {right}
      </Column>
    </Column>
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
