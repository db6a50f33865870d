import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

export function Chip({ label, icon, trailingIcon, isActive, ...props }) {
  const styles = useStyles();
  const tone = isActive ? 'onPrimary' : 'muted';
  return (
    <Touchable style={[styles.chip, isActive && styles.active]} {...props}>
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} tone={tone} size={14} />}
    </Touchable>
  );
}
