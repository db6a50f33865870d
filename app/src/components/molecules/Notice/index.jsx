import { RADIUS, SPACE, useTheme } from '../../../utils/theme';
import { AppText, Icon, Row, Touchable } from '../../atoms';

const ICONS = {
  danger: 'alert-circle',
  warning: 'warning',
  good: 'checkmark-circle',
  primary: 'information-circle',
  muted: 'information-circle',
};

const message = { flexGrow: 1, flexShrink: 1, flexBasis: 280 };
const box = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'flex-end',
  gap: SPACE.sm,
  padding: SPACE.md,
  borderRadius: RADIUS.control,
};

/** An inline message, shown when there is `text`. `children` are its buttons. */
export function Notice({ text, tone = 'danger', icon = ICONS[tone], onPress, children }) {
  const backgroundColor = useTheme()[`${tone}Fill`];
  if (!text) return null;
  return (
    <Touchable onPress={onPress} style={[box, { backgroundColor }]}>
      <Row gap="sm" align="flex-start" style={message} role={tone === 'danger' ? 'alert' : undefined}>
        <Icon name={icon} tone={tone} size={19} />
        <AppText fill variant="label" weight="medium" tone={tone} style={{ lineHeight: 20 }}>
          {text}
        </AppText>
        {onPress && <Icon name="chevron-forward" tone={tone} size={18} />}
      </Row>
      {children && (
        <Row wrap gap="md" justify="flex-end" style={{ flexShrink: 1 }}>
          {children}
        </Row>
      )}
    </Touchable>
  );
}
