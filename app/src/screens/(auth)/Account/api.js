import { call } from '../../../sync/client';
import { refresh } from '../../../sync/refresh';
import { useSession } from '../../../sync/session';
import { signOut } from '../../../sync/signOut';

const thenRefresh = (request) => request.then(() => refresh());

export const setPassword = (passwords) => thenRefresh(call('PUT /account/password', passwords));

export const confirmAddress = (code) => thenRefresh(call('POST /account/confirmation', { code }));

export const signOutOthers = () => call('DELETE /sessions/others');

export async function deleteAccount(password) {
  // The session may end, by the feed being cut, before the reply comes.
  const session = useSession.getState();
  await call('DELETE /account', { password }, { timeout: 300_000 });
  signOut(session);
}
