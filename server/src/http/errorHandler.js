import { isDatabaseUnavailable } from '../db/connect.js';
import { ApiError, notFound, unavailable, unexpected } from '../errors.js';

function refusalFor(error, log) {
  if (error instanceof ApiError) return error;
  // A malformed escape in the path.
  if (error instanceof URIError) return notFound();
  // From the static files: a range or a precondition that can't be met.
  if (error.expose) return new ApiError(error.status, 'bad_request', error.message);
  if (isDatabaseUnavailable(error)) {
    log.warn({ error }, 'The database did not answer');
    return unavailable();
  }
  log.error({ error }, 'A request failed');
  return unexpected();
}

export const errorHandler = (log) => (error, _request, response, _next) => {
  // A download that breaks off must not look complete.
  if (response.headersSent || response.destroyed) return response.destroy();
  const refusal = refusalFor(error, log);
  if (refusal.retryAfterSeconds) response.set('Retry-After', refusal.retryAfterSeconds);
  if (refusal.status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(refusal.status).json({ error: refusal });
};
