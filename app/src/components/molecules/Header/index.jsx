import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../../utils/layout';
import { BRAND_GRADIENT, SPACE, ThemeContext, THEMES } from '../../../utils/theme';
import { AppText, Badge, Column, Icon, IconButton, Logo, Row, Touchable } from '../../atoms';
import { styles } from './styles';

export const HeaderButton = ({ count, ...props }) => (
  <IconButton size={22} style={styles.surface} {...props}>
    <Badge count={count} style={styles.badge} />
  </IconButton>
);

export const HeaderPill = ({ icon, iconTone = 'title', iconSize = 18, label, ...props }) => (
  <Touchable style={[styles.surface, styles.pill]} {...props}>
    <Icon name={icon} tone={iconTone} size={iconSize} />
    <AppText variant="label" tone="title" maxFontSizeMultiplier={1.2}>
      {label}
    </AppText>
  </Touchable>
);

/** The gradient bar. It is the same in both themes, so what is on it always takes the light one. */
export function Header({ title, subtitle, onBack, onHome, onSwitch, children }) {
  const { top, left, right } = useSafeAreaInsets();
  const { gutter, isPhone } = useLayout();
  const padding = {
    paddingTop: top + SPACE.md,
    paddingLeft: left + gutter - 2,
    paddingRight: right + gutter,
  };
  return (
    <ThemeContext value={THEMES.light}>
      <LinearGradient {...BRAND_GRADIENT} role="banner" style={[styles.bar, padding]}>
        {onBack ? (
          <HeaderButton icon="arrow-back" label="Back" onPress={onBack} />
        ) : (
          <Touchable aria-label={onHome && 'All restaurants'} onPress={onHome} style={styles.logo}>
            <Logo />
          </Touchable>
        )}
        <Column fill align="flex-start">
          <Touchable
            aria-label={onSwitch && `${title}, ${subtitle}. Switch restaurant`}
            onPress={onSwitch}
            style={styles.titles}
          >
            <AppText
              isHeading
              aria-level={1}
              weight="semibold"
              tone="white"
              lines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <Row gap="xs">
                <AppText variant="caption" tone="white" lines={1} maxFontSizeMultiplier={1.3}>
                  {subtitle}
                </AppText>
                {onSwitch && <Icon name="chevron-down" tone="white" size={13} />}
              </Row>
            )}
          </Touchable>
        </Column>
        <Row gap={isPhone ? 'sm' : 'md'}>{children}</Row>
      </LinearGradient>
    </ThemeContext>
  );
}
