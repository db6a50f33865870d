import { call } from '../../sync/client';
import { beginSession } from '../../sync/session';

/** The address typed so far, which follows the guest from screen to screen and stays out of the URL. */
export const typed = { email: '' };

function enter(reply) {
  typed.email = '';
  beginSession(reply);
}

export const signIn = (credentials) => call('POST /sessions', credentials).then(enter);

export const createAccount = (credentials) => call('POST /accounts', credentials).then(enter);

export const mailCode = (email) => call('POST /sign-in-codes', { email });

export const checkServer = (baseURL) => call('GET /server', undefined, { baseURL });
