import { Pressable, View } from 'react-native';

/** Dims while pressed. With no `onPress` it is a plain view. */
export function Touchable({ onPress, disabled, style, ...props }) {
  if (!onPress) return <View style={style} {...props} />;
  const dimmed = ({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.5 }];
  return <Pressable role="button" onPress={() => onPress()} disabled={disabled} style={dimmed} {...props} />;
}
