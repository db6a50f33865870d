import { persistedStore } from './persistedStore';

/** The sign-in. `unrevoked` are sign-outs, `{ url, token }`, that the server has yet to hear of. */
export const useSession = persistedStore(
  'session',
  { token: null, ownerId: null, unrevoked: [] },
  { isSecret: true },
);

export const beginSession = ({ token, ownerId }) => useSession.setState({ token, ownerId });

export const endSession = () => useSession.setState({ token: null, ownerId: null });

export const useOwnerId = () => useSession((session) => session.ownerId);
