import express from 'express';
import { ApiError } from '../errors.js';

const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** Serves the browser build under /app. Any address there that is no file opens the app. */
export function mountWebApp(app, webRoot) {
  const setHeaders = (response, path) =>
    response.set(
      'Cache-Control',
      HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );

  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', express.static(webRoot, { setHeaders }));
  app.get(/^\/app\/(?!_expo\/|assets\/)/, (_request, response, next) => {
    response.sendFile('index.html', { root: webRoot, headers: { 'Cache-Control': 'no-cache' } }, (error) => {
      if (error) next(new ApiError(404, 'not_built', 'The browser app is not built. Run: npm run build'));
    });
  });
}
