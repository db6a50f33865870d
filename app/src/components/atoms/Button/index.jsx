import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { styles } from './styles';

/** `kind` is solid, soft or plain. */
export function Button({
  label,
  icon,
  kind = 'solid',
  tone = 'primary',
  isBusy = false,
  fill,
  onPress,
  ...props
}) {
  const theme = useTheme();
  const ink = kind === 'solid' ? 'onPrimary' : tone;
  const backgroundColor = { solid: theme[tone], soft: theme[`${tone}Fill`] }[kind];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, kind === 'plain' && styles.plain, fill && styles.fill, { backgroundColor }]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={theme[ink]} />
      ) : (
        icon && <Icon name={icon} tone={ink} />
      )}
      <AppText variant="strong" tone={ink} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}
