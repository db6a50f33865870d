import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { checkPushChannel } from '@tillsight/core/pushChannel';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootLayout } from './screens/_layout';
import { queryClient, restoreCache } from './sync/cache';
import { loadPersistedStores } from './sync/persistedStore';
import { usePreferences } from './sync/preferences';
import { installServiceWorker } from './utils/serviceWorker';
import { ThemeContext, THEMES } from './utils/theme';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

/** `pushChannel` is optional: see core/src/pushChannel.js. */
export function App({ pushChannel }) {
  checkPushChannel(pushChannel, 'app');
  const [hasFonts, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  const [appearance, systemScheme] = [
    usePreferences((preferences) => preferences.appearance),
    useColorScheme(),
  ];
  const theme = THEMES[appearance] ?? THEMES[systemScheme] ?? THEMES.light;
  const isReady = isRestored && Boolean(hasFonts || fontError);

  useEffect(() => {
    Promise.all([loadPersistedStores(), restoreCache()]).then(() => setIsRestored(true));
    installServiceWorker();
  }, []);

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.page);
    if (isReady) SplashScreen.hideAsync();
  }, [isReady, theme]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.page }}>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
              {isReady && <RootLayout pushChannel={pushChannel} />}
            </KeyboardAvoidingView>
          </QueryClientProvider>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
