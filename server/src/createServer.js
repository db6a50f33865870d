import { once, setMaxListeners } from 'node:events';
import { fileURLToPath } from 'node:url';
import { checkPushChannel } from '@tillsight/core/pushChannel';
import { createAccountLimits } from './accounts/limits.js';
import { connectDatabase } from './db/connect.js';
import { migrate } from './db/migrate.js';
import { createFeed } from './delivery/feed.js';
import { createJobs } from './delivery/jobs.js';
import { createMailer } from './delivery/mail/mailer.js';
import { createApp } from './http/createApp.js';
import { createHttpServer } from './http/createHttpServer.js';
import { createGate } from './intake/gate.js';
import { createIntakeQueue } from './intake/queue.js';
import { createLog } from './log.js';

const WEB_ROOT = fileURLToPath(new URL('../../app/dist', import.meta.url));

/** Migrates the database, listens and starts the timed tasks. Gives `{ url, runDueJobs, close }`. */
export async function createServer({
  config,
  clock = Date,
  pushChannel,
  extraRoutes = [],
  webRoot = WEB_ROOT,
  log = createLog(config),
}) {
  checkPushChannel(pushChannel, 'server');
  const stop = new AbortController();
  setMaxListeners(0, stop.signal);

  // What every part of the server is handed.
  const context = { config, clock, log, pushChannel, stopping: stop.signal, db: connectDatabase(config) };
  context.patientDb = connectDatabase(config, { isPatient: true });
  context.mailer = createMailer(context);
  context.limits = createAccountLimits(context);
  context.gate = createGate(context);
  context.intake = createIntakeQueue(context);
  context.jobs = createJobs(context);
  await migrate(context.patientDb);
  context.feed = createFeed(context);

  const server = createHttpServer(createApp(context, { extraRoutes, webRoot }));
  context.feed.attach(server);
  await once(server.listen(config.port, config.host), 'listening');
  const url = `http://${['0.0.0.0', '::', '::1'].includes(config.host) ? 'localhost' : config.host}:${server.address().port}`;
  context.publicUrl = config.publicUrl ?? url;
  if (context.mailer && !config.publicUrl) log.warn(`PUBLIC_URL is not set, so links in mail lead to ${url}`);
  context.jobs.start();

  return {
    url,
    runDueJobs: context.jobs.runDue,

    /** Finishes the requests and jobs in hand. */
    async close() {
      stop.abort();
      const sweep = setInterval(() => server.closeIdleConnections(), 100);
      await Promise.all([context.feed.close(), context.jobs.finish()]);
      clearInterval(sweep);
      await Promise.all([context.db, context.patientDb].map(({ sequelize }) => sequelize.close()));
    },
  };
}
