/**
 * How alerts travel from the server to an owner's devices. Tillsight ships no channel: an operator hands one
 * to both entries. See "Push" in docs/operations.md.
 *
 * @typedef {object} PushChannel
 * @property {(token: string) => Promise<void>} register
 *   In the app, after each sign-in. Stores the device through `POST /devices`. `token` names this installation;
 *   a channel with device tokens of its own may store one of those instead.
 * @property {(handler: (alert: object) => void) => () => void} onReceive
 *   In the app. Calls `handler` with each alert sent, until the returned function is called.
 * @property {(ownerId: string, alert: object, devices: object[]) => Promise<void>} send
 *   On the server. `alert` is a notice (see notices.js), and `devices` are the owner's signed-in ones, each
 *   `{ id, pushToken, platform }`. It is called at least once for each notice, and again if it throws.
 */

const METHODS = { app: ['register', 'onReceive'], server: ['send'] };

/** Fails at the start, and not at the first alert, when a channel lacks what one side needs. */
export function checkPushChannel(channel, side) {
  const missing = channel && METHODS[side].find((method) => typeof channel[method] !== 'function');
  if (missing) throw new TypeError(`The push channel has no ${missing}().`);
}
