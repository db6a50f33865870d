import { RADIUS, TOUCH_SIZE } from '../../../utils/theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const round = {
  width: TOUCH_SIZE,
  height: TOUCH_SIZE,
  borderRadius: RADIUS.round,
  alignItems: 'center',
  justifyContent: 'center',
};

export const IconButton = ({ icon, label, tone = 'title', size, style, children, ...props }) => (
  <Touchable aria-label={label} style={[round, style]} {...props}>
    <Icon name={icon} tone={tone} size={size} />
    {children}
  </Touchable>
);
