import { firstIssue } from '../errors.js';
import { identifyCaller } from './access.js';
import { bodyReader, mostBodyBytes } from './bodyReader.js';

function parse(schema, input) {
  const { data, error } = schema.safeParse(input, { error: () => 'Send a JSON object.' });
  if (error) throw firstIssue(error);
  return data;
}

/** A signal for a request that waits: it fires when the caller goes away or the server stops. */
function untilGone({ stopping }, response) {
  const gone = new AbortController();
  const abort = () => gone.abort();
  stopping.addEventListener('abort', abort, { signal: gone.signal });
  response.once('close', abort);
  if (stopping.aborted || response.closed) abort();
  return gone.signal;
}

// The app counts durations and deadlines by this, since a tablet's clock may be wrong.
const stampTime = ({ clock }, response) => response.setHeader('X-Server-Time', clock.now());

const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/**
 * Serves routes, each `{ route: 'GET /path', summary, access?, query?, body?, status?, handle }`.
 * The caller is checked first and the input next. What `handle(context, request)` returns is sent as JSON.
 */
export function mountRoutes(app, context, routes) {
  for (const { route, access, query, body, status = 200, maxBodyKb = 64, handle } of routes) {
    const [method, path] = route.split(' ');
    const readBody = bodyReader(maxBodyKb);
    app[method.toLowerCase()](path, async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      const result = await handle(context, {
        ...(await identifyCaller(context, access, request)),
        params: request.params,
        query: query && parse(query, withoutBlanks(request.query)),
        body: body && parse(body, (await readBody(request, response)) ?? {}),
        bodyBytes: mostBodyBytes(request),
        readBody: () => readBody(request, response),
        untilGone: () => untilGone(context, response),
        download: (name) => stampTime(context, response).attachment(name),
      });
      if (response.headersSent) return;
      stampTime(context, response);
      // Only a read is worth an ETag.
      if (method === 'GET') response.json(result);
      else
        response
          .status(status)
          .setHeader('Content-Type', 'application/json')
          .end(status === 204 ? '' : JSON.stringify(result));
    });
  }
}
