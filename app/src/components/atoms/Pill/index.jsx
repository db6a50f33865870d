import { RADIUS, useTheme } from '../../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

const shape = { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.round, maxWidth: '100%' };

export function Pill({ label, icon, tone = 'primary' }) {
  return (
    <Row gap="xs" style={[shape, { backgroundColor: useTheme()[`${tone}Fill`] }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <AppText variant="caption" weight="semibold" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}
