import { View } from 'react-native';
import { SPACE } from '../../../utils/theme';

/** Stacks its children. `gap` is a spacing token or a number, and `fill` the share of free room to take. */
export function Column({ gap, align, justify, fill, style, ...props }) {
  const share = fill && { flex: Number(fill), minWidth: 0 };
  return (
    <View
      style={[{ gap: SPACE[gap] ?? gap, alignItems: align, justifyContent: justify }, share, style]}
      {...props}
    />
  );
}

export const Row = ({ align = 'center', wrap, style, ...props }) => (
  <Column
    align={align}
    style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    {...props}
  />
);
