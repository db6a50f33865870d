import axios from 'axios';
import { noteServerTime, useConnection } from './connection';
import { serverUrl } from './preferences';
import { endSession, useSession } from './session';

/** A refusal from the server, or (with no `status`) a failure to reach it. */
class RequestError extends Error {
  constructor({ message, code, field }, status) {
    super(message);
    Object.assign(this, { code, field, status });
  }
}

function unreachable() {
  useConnection.setState({ isOffline: true });
  return new RequestError({ message: "Can't reach server", code: 'unreachable' });
}

const bearer = () => `Bearer ${useSession.getState().token}`;

export const http = axios.create({
  timeout: 8000,
  validateStatus: (status) => status < 300 || status === 304,
});

http.interceptors.request.use(
  (request) => {
    request.baseURL ??= serverUrl();
    if (useSession.getState().token) request.headers.Authorization ??= bearer();
    return request;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(
  (response) => {
    const serverTime = Number(response.headers['x-server-time']);
    // A hotel's sign-in page answers too, but it is not our server.
    if (!serverTime) throw unreachable();
    noteServerTime(serverTime);
    useConnection.setState({ isOffline: false });
    return response;
  },
  (error) => {
    if (axios.isCancel(error)) throw error;
    const { status, data } = error.response ?? {};
    if (!data?.error?.code || status === 503) throw unreachable();
    useConnection.setState({ isOffline: false });
    if (data.error.code === 'not_signed_in' && error.config.headers.Authorization === bearer()) endSession();
    throw new RequestError(data.error, status);
  },
);

/** `call('PATCH /path', body)` gives the reply's body. */
export async function call(route, data, options) {
  const [method, url] = route.split(' ');
  return (await http.request({ method, url, data, ...options })).data;
}
