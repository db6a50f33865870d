import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { system } from './system';

const useStatus = create(() => ({ status: null }));

const check = async () => useStatus.setState({ status: await system.permission() });

export const askPermission = () => system.ask().then(check);

/** `granted`, `denied`, `unasked` or `unsupported`. It is read again when the owner comes back from settings. */
export function usePermission() {
  useEffect(() => {
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, []);
  return useStatus(({ status }) => status);
}
