import { useLayout } from '../../../utils/layout';
import { SPACE } from '../../../utils/theme';
import { AppText, Column, Row } from '../../atoms';

const LEAST_LABEL_WIDTH = 110;
const ROOM_AROUND_VALUE = 150;
const CHARACTER_WIDTH = 9;

/** Texts with a value at their end. A long value drops under them, and does not squeeze them. */
export function AmountRow({ value, valueTone, caption, fill, children }) {
  const { fontScale, width } = useLayout();
  // Large text stops short of breaking an amount in two.
  const mostScale = Math.max(1, (width - ROOM_AROUND_VALUE) / (String(value).length * CHARACTER_WIDTH));
  return (
    <Row wrap fill={fill} justify="flex-end" style={{ columnGap: SPACE.sm }}>
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: LEAST_LABEL_WIDTH * fontScale }}>
        {children}
      </Column>
      {value !== undefined && (
        <Column align="flex-end" style={{ maxWidth: '100%' }}>
          <AppText numeric variant="strong" tone={valueTone} align="right" maxFontSizeMultiplier={mostScale}>
            {value}
          </AppText>
          {typeof caption === 'string' ? (
            <AppText numeric variant="caption" align="right">
              {caption}
            </AppText>
          ) : (
            caption
          )}
        </Column>
      )}
    </Row>
  );
}
