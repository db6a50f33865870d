import { promisify } from 'node:util';
import express from 'express';
import { cutOff, invalid, notJson, tooLarge } from '../errors.js';

const STALLED_AFTER_MS = 15_000;

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** The most bytes that a body may come to. A chunked or compressed one doesn't say beforehand. */
export function mostBodyBytes({ headers }) {
  const isUnstated = headers['transfer-encoding'] || headers['content-encoding'];
  return isUnstated ? Infinity : Number(headers['content-length'] ?? 0);
}

/** Reads a body as JSON in UTF-8, whatever its content type says, since tills don't all name it right. */
export function bodyReader(maxBodyKb) {
  const read = promisify(express.raw({ limit: `${maxBodyKb}kb`, type: () => true }));
  const limit = maxBodyKb < 1024 ? `${maxBodyKb} KB` : `${maxBodyKb / 1024} MB`;
  const overLimit = () => tooLarge(`Send at most ${limit} in one request.`);

  return async (request, response) => {
    // The parser would take in the whole body before refusing it.
    if (request.headers['content-length'] > maxBodyKb * 1024) throw overLimit();
    const isOnItsWay = !request.complete;
    if (isOnItsWay) request.setTimeout(STALLED_AFTER_MS);
    const wasCutOff = () => !request.body && !request.socket?.readable;
    try {
      await read(request, response);
      if (wasCutOff()) throw cutOff();
      return request.body?.length ? JSON.parse(utf8.decode(request.body)) : undefined;
    } catch (error) {
      if (error.status === 413) throw overLimit();
      if (error.status === 415) throw invalid(null, 'Send no Content-Encoding, or else gzip, deflate or br.');
      throw wasCutOff() ? cutOff() : notJson();
    } finally {
      if (isOnItsWay) request.socket?.setTimeout(0);
    }
  };
}
