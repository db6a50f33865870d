import { useLayout } from '../../../utils/layout';
import { Chip, Row } from '../../atoms';

/** Filter chips, of which one is on. `options` are `[value, label]` pairs, and `children` follow them. */
export function Choices({ options, value, onChange, children }) {
  return (
    <Row wrap gap={useLayout().isWide ? 8 : 5} style={{ flexShrink: 1 }}>
      {options.map(([option, label]) => (
        <Chip
          key={String(option)}
          label={label}
          isActive={option === value}
          aria-pressed={option === value}
          accessibilityState={{ selected: option === value }}
          onPress={() => onChange(option)}
        />
      ))}
      {children}
    </Row>
  );
}
