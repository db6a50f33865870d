import { SPACE } from '../../../utils/theme';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

/** A bordered surface. `isInset` makes it a tinted well inside another card, and `grow` lets it take spare room. */
export function Card({ gap = 'md', isSelected, isInset, grow, style, ...props }) {
  const styles = useStyles();
  const shape = { gap: SPACE[gap] ?? gap, flexGrow: grow ? 1 : undefined };
  return (
    <Touchable
      aria-current={isSelected || undefined}
      style={[isInset ? styles.inset : styles.card, shape, isSelected && styles.selected, style]}
      {...props}
    />
  );
}
