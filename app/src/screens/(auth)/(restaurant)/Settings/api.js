import { useMutation, useMutationState } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '../../../../sync/client';
import { refresh } from '../../../../sync/refresh';
import { restaurantPath, store } from '../../../../sync/sources';

export const settingsSource = ({ id }) => ({ path: restaurantPath(id, 'settings') });

export const sendTest = ({ id }) =>
  call(`POST ${restaurantPath(id, 'test-notification')}`, undefined, { timeout: 15_000 });

export const deleteRestaurant = ({ id }) =>
  call(`DELETE ${restaurantPath(id)}`, undefined, { timeout: 300_000 }).then(() => void refresh(id));

/** Saves changes as they are made, in order. Each shows at once, and is undone if the server refuses it. */
export function useSavedSettings(restaurant, saved) {
  const source = settingsSource(restaurant);
  const [error, setError] = useState(null);
  const { mutate: save } = useMutation({
    mutationKey: [source.path],
    scope: { id: source.path },
    networkMode: 'always',
    mutationFn: (changes) => call(`PATCH ${source.path}`, changes),
    onMutate: () => setError(null),
    onSuccess: (settings) => store(source, settings),
    onError: ({ message }) => setError(`That change wasn’t saved, so it was undone. ${message}`),
  });
  const unsaved = useMutationState({
    filters: { mutationKey: [source.path], status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const settings = unsaved.reduce(
    (all, changes) => ({ ...all, ...changes, enabled: { ...all.enabled, ...changes.enabled } }),
    saved,
  );
  return { settings, save, error };
}
