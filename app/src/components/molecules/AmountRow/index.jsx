import { useLayout } from '../../../utils/layout';
import { SPACE } from '../../../utils/theme';
import { AppText, Column, Row } from '../../atoms';

const LEAST_LABEL_WIDTH = 110;

/** Texts with a value at their end. A long value drops under them, and does not squeeze them. */
export const AmountRow = ({ value, valueTone, caption, fill, children }) => (
  <Row wrap fill={fill} justify="flex-end" style={{ columnGap: SPACE.sm }}>
    <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: LEAST_LABEL_WIDTH * useLayout().fontScale }}>
      {children}
    </Column>
    {value !== undefined && (
      <Column align="flex-end" style={{ maxWidth: '100%' }}>
        <AppText numeric variant="strong" tone={valueTone} align="right">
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
