import { Platform, Switch, View } from 'react-native';
import { useTheme } from '../../../utils/theme';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

/** The system's switch. React Native for Web's is 20 points high, so the browser gets one that a thumb can hit. */
export function Toggle({ label, value, onChange, disabled }) {
  const [theme, styles] = [useTheme(), useStyles()];
  if (Platform.OS !== 'web') {
    const trackColor = { true: theme.primary, false: theme.isDark ? theme.borderStrong : theme.muted };
    return (
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={trackColor}
        thumbColor={theme.white}
      />
    );
  }
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}
