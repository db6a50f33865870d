import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const isBrowser = Platform.OS === 'web';

// A browser has no keychain. There, AsyncStorage is the origin's local storage.
const secretStorage = isBrowser
  ? AsyncStorage
  : {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    };

const stores = new Map();

/** A zustand store that survives a restart. */
export function persistedStore(name, initialState, { isSecret = false } = {}) {
  const storage = createJSONStorage(() => (isSecret ? secretStorage : AsyncStorage));
  const store = create(
    persist(() => initialState, { name: `tillsight.${name}`, storage, version: 1, skipHydration: true }),
  );
  stores.set(`tillsight.${name}`, store);
  return store;
}

export const loadPersistedStores = () =>
  Promise.all([...stores.values()].map((store) => store.persist.rehydrate()));

// Tabs share their storage, so each follows what the others write, or it would write over it.
if (isBrowser) window.addEventListener('storage', ({ key }) => stores.get(key)?.persist.rehydrate());
