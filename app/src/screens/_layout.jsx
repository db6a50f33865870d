import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useSession } from '../sync/session';
import { useSync } from '../sync/useSync';
import { useTheme } from '../utils/theme';
import { OwnerLayout } from './(auth)/_layout';
import { navigationRef } from './(auth)/navigation';
import { GuestLayout } from './(guest)/_layout';
import { GUEST_LINKING, OWNER_LINKING } from './linking';

// In a browser this takes hidden screens out of the keyboard's way.
if (Platform.OS === 'web') enableScreens();

const documentTitle = {
  formatter: (options) => (options?.title ? `${options.title} · Tillsight` : 'Tillsight'),
};

export function RootLayout({ pushChannel }) {
  useSync();
  const token = useSession((session) => session.token);
  const { isDark, page } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      key={token}
      ref={navigationRef}
      linking={token ? OWNER_LINKING : GUEST_LINKING}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={documentTitle}
    >
      {token ? <OwnerLayout pushChannel={pushChannel} /> : <GuestLayout />}
    </NavigationContainer>
  );
}
