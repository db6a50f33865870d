import { io } from 'socket.io-client';

/** Connects to the live feed until the test ends. `signals` collects what it hears. */
export async function listenToFeed(t, { url }, { token }) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  t.after(() => socket.close());
  const signals = [];
  socket.on('changed', (signal) => signals.push(signal));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return { socket, signals };
}
