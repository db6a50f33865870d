import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '../components/atoms';
import { StateMessage } from '../components/molecules';
import { clearCache } from '../sync/cache';
import { useSession } from '../sync/session';
import { useSync } from '../sync/useSync';
import { useTheme } from '../utils/theme';
import { OwnerLayout } from './(auth)/_layout';
import { navigationRef } from './(auth)/navigation';
import { GuestLayout } from './(guest)/_layout';
import { useLinking } from './linking';

const documentTitle = {
  formatter: (options) => (options?.title ? `${options.title} · Tillsight` : 'Tillsight'),
};

const Crashed = ({ resetErrorBoundary }) => (
  <StateMessage
    icon="alert-circle-outline"
    tone="danger"
    title="Something went wrong"
    text="Your figures and notes are safe."
  >
    <Button label="Start again" onPress={resetErrorBoundary} />
  </StateMessage>
);

export function RootLayout({ pushChannel }) {
  useSync();
  const token = useSession((session) => session.token);
  const { isDark, page } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={clearCache}>
      <NavigationContainer
        key={token}
        ref={navigationRef}
        linking={useLinking(Boolean(token))}
        theme={{ ...base, colors: { ...base.colors, background: page } }}
        documentTitle={documentTitle}
      >
        {token ? <OwnerLayout pushChannel={pushChannel} /> : <GuestLayout />}
      </NavigationContainer>
    </ErrorBoundary>
  );
}
