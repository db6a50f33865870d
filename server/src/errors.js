/** A refusal that the caller can act on. `code` is stable; `message` is for people. */
export class ApiError extends Error {
  constructor(status, code, message, { field = null, retryAfterSeconds } = {}) {
    super(message);
    Object.assign(this, { status, code, field, retryAfterSeconds });
  }

  toJSON() {
    return { code: this.code, message: this.message, field: this.field };
  }
}

export const invalid = (field, message) => new ApiError(400, 'invalid', message, { field });

export const notJson = () => new ApiError(400, 'not_json', 'The body is not valid JSON in UTF-8.');

export const cutOff = () => new ApiError(400, 'cut_off', 'The request broke off before its end.');

export const notSignedIn = () => new ApiError(401, 'not_signed_in', 'Sign in to continue.');

export const wrongCredentials = (message) => new ApiError(401, 'wrong_credentials', message);

export const badLinkCode = () =>
  new ApiError(
    401,
    'bad_link_code',
    'The link code is missing, wrong or replaced. Send it as “Authorization: Bearer CODE”, or ask the owner for a new one.',
  );

export const forbidden = (field, message) => new ApiError(403, 'forbidden', message, { field });

export const notFound = () => new ApiError(404, 'not_found', 'There is nothing at this address.');

export const conflict = (code, message, field) => new ApiError(409, code, message, { field });

export const tooLarge = (message) => new ApiError(413, 'too_large', message);

export function tooMany(what, waitMs) {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const message = `Too many ${what}. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`;
  return new ApiError(429, 'too_many_requests', message, { retryAfterSeconds });
}

export const unavailable = () =>
  new ApiError(503, 'unavailable', 'The server can’t do this right now. Try again shortly.', {
    retryAfterSeconds: 2,
  });

export const unexpected = () => new ApiError(500, 'unexpected', 'Something went wrong on the server.');

/** The first issue that a zod schema found, as a refusal. */
export const firstIssue = ({ issues: [issue] }) => invalid(issue.path.join('.') || null, issue.message);

export function orNotFound(record) {
  if (!record) throw notFound();
  return record;
}
