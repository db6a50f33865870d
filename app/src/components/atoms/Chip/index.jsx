import { useLayout } from '../../../utils/layout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

export function Chip({ label, icon, trailingIcon, isActive, ...props }) {
  const [styles, { isWide }] = [useStyles(), useLayout()];
  const tone = isActive ? 'onPrimary' : 'muted';
  return (
    <Touchable style={[styles.chip, !isWide && styles.narrow, isActive && styles.active]} {...props}>
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} tone={tone} size={14} />}
    </Touchable>
  );
}
