import Ionicons from '@expo/vector-icons/Ionicons';
import { RADIUS, useTheme } from '../../../utils/theme';
import { Column } from '../Stack';

export function Icon({ name, size = 20, tone = 'muted' }) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme()[tone]} />;
}

/** An icon on its tone's soft fill. */
export function IconTile({ name, tone = 'primary', size = 36, children }) {
  const tile = {
    width: size,
    height: size,
    borderRadius: size > 44 ? RADIUS.card : 10,
    backgroundColor: useTheme()[`${tone}Fill`],
  };
  return (
    <Column align="center" justify="center" style={tile}>
      {children ?? <Icon name={name} tone={tone} size={Math.round(size * 0.54)} />}
    </Column>
  );
}
