import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createTill } from '../pos/till.js';

export const PASSWORD = 'correct horse battery';

/** Gives `call('GET /path', body?, headers?)`, which resolves to `{ status, body, headers }`. A text body is sent as it is. */
export const caller = (url, credential) => async (route, body, headers) => {
  const [method, path] = route.split(/ (.*)/);
  const response = await fetch(url + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(credential && { authorization: `Bearer ${credential}` }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = Buffer.from(await response.arrayBuffer()).toString();
  const isJson = text && response.headers.get('content-type')?.includes('json');
  return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
};

export async function succeeds(reply) {
  const { status, body } = await reply;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** A linked restaurant, from its owner's side and its till's. */
export function restaurantHandle({ url, clock = Date, closed }, owner, restaurant) {
  const path = `/restaurants/${restaurant.id}`;
  const call = (route, ...rest) => owner.call(route.replace(' ', ` ${path}`).replace(/\/$/, ''), ...rest);
  const read = (subpath) => succeeds(call(`GET /${subpath}`));
  const till = createTill({ url, code: restaurant.linkCode, longestWaitMs: 100, signal: closed });
  const event = (type, data, occurredAt = new Date(clock.now()).toISOString()) => ({
    id: randomUUID(),
    type,
    occurredAt,
    data,
  });
  const callAsTill = caller(url, restaurant.linkCode);
  const post = (body) => callAsTill('POST /events', body);

  async function readAll(subpath) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await read(`${subpath}${subpath.includes('?') ? '&' : '?'}cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  return {
    ...restaurant,
    owner,
    path,
    call,
    read,
    readAll,
    till,
    callAsTill,
    event,
    post,
    send: (...parts) => succeeds(post(event(...parts))),
  };
}

export function ownerHandle(server, account) {
  const owner = { ...account, call: caller(server.url, account.token) };
  owner.link = async (details) => {
    const body = { name: 'Harbour Grill', currency: 'EUR', timeZone: 'Europe/Berlin', ...details };
    return restaurantHandle(server, owner, await succeeds(owner.call('POST /restaurants', body)));
  };
  owner.signInAgain = async () =>
    ownerHandle(server, {
      ...account,
      ...(await succeeds(caller(server.url)('POST /sessions', { email: account.email, password: PASSWORD }))),
    });
  return owner;
}

export async function signUp(server, email = `${randomUUID()}@example.com`) {
  return ownerHandle(server, {
    email,
    ...(await succeeds(caller(server.url)('POST /accounts', { email, password: PASSWORD }))),
  });
}

export const newRestaurant = async (server, details) => (await signUp(server)).link(details);
