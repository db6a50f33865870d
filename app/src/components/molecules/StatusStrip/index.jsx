import { SPACE, TOUCH_SIZE, useTheme } from '../../../utils/theme';
import { AppText, Icon, Row, Touchable } from '../../atoms';

const strip = {
  minHeight: TOUCH_SIZE,
  justifyContent: 'center',
  paddingHorizontal: SPACE.lg,
  paddingVertical: SPACE.xs,
};

/** The bar under the header that says the figures are not live. */
export function StatusStrip({ icon, text, detail, onPress }) {
  return (
    <Touchable
      aria-live="polite"
      onPress={onPress}
      style={[strip, { backgroundColor: useTheme().warningFill }]}
    >
      <Row wrap justify="center" style={{ columnGap: SPACE.sm }}>
        <Icon name={icon} tone="warning" size={18} />
        <AppText variant="label" tone="warning">
          {text}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" tone="warning" align="center">
            {detail}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}
