import { Platform } from 'react-native';
import { persistedStore } from './persistedStore';

/** What belongs to the device and not to an owner. */
export const usePreferences = persistedStore('preferences', {
  appearance: 'system',
  keepAwake: false,
  serverUrl: null,
  installationToken: null,
  hasDeclinedNotifications: false,
});

const BUILT_IN_URL = process.env.EXPO_PUBLIC_SERVER_URL;

/** A browser build talks to the server that served it. On a device the owner may choose another. */
export function serverUrl() {
  if (Platform.OS === 'web' && process.env.NODE_ENV === 'production') return location.origin;
  return usePreferences.getState().serverUrl ?? BUILT_IN_URL ?? null;
}
