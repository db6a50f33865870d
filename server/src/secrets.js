import { createHmac, randomInt } from 'node:crypto';

/** How tokens and codes are stored. A copy of the database is no use without the server's secret. */
export const keyedHash = ({ serverSecret }, purpose, value) =>
  createHmac('sha256', serverSecret).update(`${purpose}:${value}`).digest('base64url');

export const randomText = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
