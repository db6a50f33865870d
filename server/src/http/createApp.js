import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { notFound } from '../errors.js';
import { errorHandler } from './errorHandler.js';
import { mountRoutes } from './mountRoutes.js';
import { openApiRoute } from './openapi.js';
import { routes } from './routes/index.js';
import { mountWebApp } from './webApp.js';

const CONTENT_POLICY = {
  // React Native for Web writes its styles inline.
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'"],
  frameAncestors: ["'none'"],
  // It would blank the app on plain HTTP, as on a home network.
  upgradeInsecureRequests: null,
};

// The route's pattern is logged, never the address asked for, a header or a body.
const logRequests = (log) => (request, response, next) => {
  const startedAt = performance.now();
  response.once('finish', () => {
    const { statusCode: status } = response;
    const ms = Math.round(performance.now() - startedAt);
    log[status < 400 ? 'debug' : 'info'](
      { method: request.method, route: String(request.route?.path ?? ''), status, ms },
      'request',
    );
  });
  next();
};

export function createApp(context, { extraRoutes, webRoot }) {
  const { config, log } = context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.use(logRequests(log), helmet({ contentSecurityPolicy: { directives: CONTENT_POLICY } }));
  app.get(/^/, compression());
  if (config.allowedOrigins.length)
    app.use(cors({ origin: config.allowedOrigins, exposedHeaders: ['ETag', 'X-Server-Time'] }));
  mountRoutes(app, context, [...routes, openApiRoute(routes), ...extraRoutes]);
  mountWebApp(app, webRoot);
  app.use((_request, _response, next) => next(notFound()));
  app.use(errorHandler(log));
  return app;
}
