import { Text } from 'react-native';
import { scaledText } from '../../../utils/textScale';
import { FONT, useTheme } from '../../../utils/theme';
import { styles, TONES } from './styles';

/** `tone` is a theme colour and `weight` a font. `numeric` lines digits up, for amounts. */
export function AppText({
  variant = 'body',
  tone = TONES[variant],
  weight,
  align,
  numeric,
  fill,
  lines,
  isHeading,
  style,
  ...props
}) {
  const own = {
    color: useTheme()[tone],
    ...(weight && { fontFamily: FONT[weight] }),
    ...(align && { textAlign: align }),
  };
  return (
    <Text
      dir="ltr"
      numberOfLines={lines}
      {...(isHeading && { role: 'heading', 'aria-level': 2 })}
      style={scaledText(
        [styles.base, styles[variant], numeric && styles.numeric, fill && styles.fill, own, style],
        props,
      )}
      {...props}
    />
  );
}
