import assert from 'node:assert/strict';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { caller, succeeds } from './api.js';
import { eventually } from './checks.js';

export async function startInbox() {
  const mails = [];
  const catcher = await startMailCatcher((mail) => mails.push(mail));
  return { ...catcher, to: (email) => mails.filter((mail) => mail.to.text === email) };
}

/** Waits for the mail to `email` that follows the first `after`. */
export const nextMail = (server, email, after = 0) =>
  eventually(() => server.inbox.to(email)[after] ?? assert.fail(`No mail for ${email}`));

export const codeIn = (mail) => /\b\d{6}\b/.exec(mail.text)[0];

export async function mailedCode(server, email) {
  const before = server.inbox.to(email).length;
  await succeeds(caller(server.url)('POST /sign-in-codes', { email }));
  return codeIn(await nextMail(server, email, before));
}

export const confirmAddress = async (server, owner) =>
  succeeds(owner.call('POST /account/confirmation', { code: await mailedCode(server, owner.email) }));
