import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import once from 'lodash-es/once.js';

// Keyboards differ in how they compose an accented letter.
export const hashPassword = (password) => hash(password.normalize());

const decoyHash = once(() => hashPassword(randomUUID()));

/** Takes as long for an unknown owner as for a known one. */
export const isPasswordOf = async (owner, password) =>
  verify(owner?.passwordHash ?? (await decoyHash()), password.normalize());
