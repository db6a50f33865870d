import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Card, Logo } from '../../../components/atoms';
import { FormField } from '../../../components/molecules';
import { useLayout } from '../../../utils/layout';
import { BRAND_GRADIENT, SPACE } from '../../../utils/theme';
import { styles } from './styles';

// On a phone the white text spans the hero, and could not be read on the sky blue.
const WITHOUT_SKY = { colors: BRAND_GRADIENT.colors.slice(0, 2), locations: [0, 1] };

const HERO_AND_SHEET_HEIGHT = 680;

export const EmailField = (props) => (
  <FormField
    name="email"
    label="E-mail"
    icon="mail-outline"
    inputMode="email"
    autoComplete="username"
    {...props}
  />
);

/** The hero, with the sheet that overlaps it. */
export function Sheet({ title, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const { isPhone, fontScale, height } = useLayout();
  return (
    <ScrollView
      role="main"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom + SPACE.xl }}
    >
      <LinearGradient
        {...BRAND_GRADIENT}
        {...(isPhone ? WITHOUT_SKY : { locations: [0, 0.62, 1] })}
        style={[
          styles.hero,
          { paddingTop: top + Math.max(40, (height - HERO_AND_SHEET_HEIGHT) * (isPhone ? 0.25 : 0.45)) },
        ]}
      >
        {!isPhone &&
          [styles.largeDisc, styles.smallDisc].map((disc, index) => (
            <View key={index} style={[styles.disc, disc]} />
          ))}
        <Logo size={76} />
        <AppText isHeading aria-level={1} weight="bold" tone="white" style={styles.name}>
          Tillsight
        </AppText>
        <AppText variant="heading" tone="white" align="center">
          Your restaurant, live, wherever you are
        </AppText>
      </LinearGradient>
      <View style={styles.overlap}>
        <Card
          gap="lg"
          style={[styles.sheet, { maxWidth: 480 * fontScale }, isPhone && { padding: SPACE.xl }]}
        >
          <AppText isHeading variant="title">
            {title}
          </AppText>
          {children}
        </Card>
      </View>
    </ScrollView>
  );
}
