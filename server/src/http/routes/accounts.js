import { emailField, newPasswordField, passwordField, signInCodeField } from '@tillsight/core/fields';
import { z } from 'zod';
import { changePassword, confirmEmail, deleteAccount, readAccount } from '../../accounts/account.js';
import { registerDevice } from '../../accounts/devices.js';
import { endOtherSessions, endSessions } from '../../accounts/sessions.js';
import { signIn, signUp } from '../../accounts/signIn.js';
import { requestCode } from '../../accounts/signInCodes.js';

const printable = (max) =>
  z
    .string(`Send 1 to ${max} printable ASCII characters.`)
    .trim()
    .max(max)
    .regex(/^[ -~]+$/);

export const accountRoutes = [
  {
    route: 'POST /accounts',
    summary: 'Create an account, and sign in',
    access: 'public',
    status: 201,
    body: z.object({ email: emailField, password: newPasswordField }),
    handle: (context, { body, address }) => signUp(context, body, address),
  },
  {
    route: 'POST /sessions',
    summary: 'Sign in with a password or a mailed code',
    access: 'public',
    status: 201,
    body: z
      .object({ email: emailField, password: passwordField.optional(), code: signInCodeField.optional() })
      .refine(({ password, code }) => password || code, {
        path: ['password'],
        error: 'Enter your password or a code.',
      }),
    handle: (context, { body, address }) => signIn(context, body, address),
  },
  {
    route: 'POST /sign-in-codes',
    summary: 'Mail a code, if the address has an account',
    access: 'public',
    status: 202,
    body: z.object({ email: emailField }),
    handle: (context, { body, address }) => requestCode(context, body.email, address).then(() => ({})),
  },
  {
    route: 'DELETE /sessions/current',
    summary: 'Sign out',
    status: 204,
    handle: (context, { session }) => endSessions(context, { id: session.id }),
  },
  {
    route: 'DELETE /sessions/others',
    summary: 'Sign out every other device',
    status: 204,
    handle: (context, { session }) => endOtherSessions(context, session),
  },
  {
    route: 'GET /account',
    summary: 'The signed-in owner',
    handle: (context, { session }) => readAccount(context, session),
  },
  {
    route: 'POST /account/confirmation',
    summary: 'Confirm the address with a mailed code',
    status: 204,
    body: z.object({ code: signInCodeField }),
    handle: (context, { session, body }) => confirmEmail(context, session, body.code),
  },
  {
    route: 'PUT /account/password',
    summary:
      'Set the password and sign out other devices. Just after a sign-in by code, the old one is not needed',
    status: 204,
    body: z.object({ oldPassword: passwordField.optional(), password: newPasswordField }),
    handle: (context, { session, body }) => changePassword(context, session, body),
  },
  {
    route: 'DELETE /account',
    summary: 'Delete the account and all its data',
    status: 204,
    body: z.object({ password: passwordField.optional() }),
    handle: (context, { session, body }) => deleteAccount(context, session, body.password),
  },
  {
    route: 'POST /devices',
    summary: 'Tie a push token to this sign-in',
    status: 201,
    body: z.object({ pushToken: printable(2000), platform: printable(40).toLowerCase() }),
    handle: (context, { session, body }) => registerDevice(context, session, body),
  },
];
