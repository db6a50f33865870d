import { removeSavedFiles } from '../utils/saveFile';
import { discardChangesOf } from './changeQueue';
import { call } from './client';
import { serverUrl } from './preferences';
import { endSession, useSession } from './session';

/** Tells the server of sign-outs that it hasn't heard of. */
export async function revokeOldSignIns() {
  for (const { url, token } of useSession.getState().unrevoked) {
    const refusal = await call('DELETE /sessions/current', undefined, {
      baseURL: url,
      headers: { Authorization: `Bearer ${token}` },
    }).then(
      () => null,
      (error) => error,
    );
    if (refusal && refusal.status !== 401) continue;
    useSession.setState(({ unrevoked }) => ({
      unrevoked: unrevoked.filter((signIn) => signIn.token !== token),
    }));
  }
}

/** Wipes the device at once, online or not. The cache empties itself when a session ends. */
export function signOut({ token, ownerId } = useSession.getState()) {
  useSession.setState(({ unrevoked }) => ({ unrevoked: [...unrevoked, { url: serverUrl(), token }] }));
  discardChangesOf(ownerId);
  endSession();
  removeSavedFiles();
  revokeOldSignIns();
}
