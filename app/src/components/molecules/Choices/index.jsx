import { Chip, Row } from '../../atoms';

/** Filter chips, of which one is on. `options` are `[value, label]` pairs, and `children` follow them. */
export const Choices = ({ options, value, onChange, children }) => (
  <Row wrap gap="sm" style={{ flexShrink: 1 }}>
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
