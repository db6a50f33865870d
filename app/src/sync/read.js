import { http } from './client';

const REPLIES_KEPT = 40;

// The server forbids HTTP caches, which would outlive a sign-out. So we send the ETag back ourselves.
const replies = new Map();

export const forgetReplies = () => replies.clear();

/** A GET that costs only a 304, and gives the very same object, when nothing has changed. */
export async function read(path, params, signal) {
  const key = JSON.stringify([path, params]);
  const known = replies.get(key);
  const headers = known && { 'If-None-Match': known.etag, 'Cache-Control': 'max-age=0' };
  const response = await http.get(path, { params, signal, headers });
  const reply = response.status === 304 ? known : { etag: response.headers.etag, data: response.data };
  replies.delete(key);
  replies.set(key, reply);
  if (replies.size > REPLIES_KEPT) replies.delete(replies.keys().next().value);
  return reply.data;
}
