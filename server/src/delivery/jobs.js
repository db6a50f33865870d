import { Logger, run } from 'graphile-worker';
import { endIdleSessions } from '../accounts/sessions.js';
import { createPool } from '../db/connect.js';
import { sendDueAlertMail } from './mail/alertMail.js';
import { sendDueCodes } from './mail/codeMail.js';
import { sendDueSilenceNotices } from './mail/silenceMail.js';
import { sendDueSummaries } from './mail/summaryMail.js';
import { sendDuePushes } from './push.js';
import { wakeJob } from './wakeJob.js';

// Each group has workers of its own, so that a hung mail server delays no push, and a round of summaries no code.
const WORKER_GROUPS = [
  { concurrency: 4, tasks: { push: sendDuePushes } },
  { concurrency: 2, tasks: { codes: sendDueCodes } },
  {
    concurrency: 3,
    tasks: {
      alert_mail: sendDueAlertMail,
      silence_mail: sendDueSilenceNotices,
      summaries: sendDueSummaries,
      sessions: endIdleSessions,
    },
  },
];

export function createJobs(context) {
  const { db, log } = context;
  const pgPool = createPool(context, WORKER_GROUPS.length + 2);
  const logger = new Logger(() => (level, message) => log[level === 'error' ? 'warn' : 'debug'](message));
  const workerOptions = { pgPool, logger, noHandleSignals: true };
  const tasks = WORKER_GROUPS.flatMap((group) => Object.entries(group.tasks));
  let runners = [];

  const startGroup = (group) =>
    run({
      ...workerOptions,
      concurrency: group.concurrency,
      taskList: Object.fromEntries(
        Object.entries(group.tasks).map(([name, task]) => [name, () => task(context)]),
      ),
      crontab: Object.keys(group.tasks)
        .map((name) => `* * * * * ${name} ?max=1&jobKey=${name}`)
        .join('\n'),
    });

  return {
    workerOptions,

    async start() {
      runners = await Promise.all(WORKER_GROUPS.map(startGroup));
      for (const [name] of tasks) await wakeJob(db, name);
    },

    /** Does at once what the workers do every minute. */
    async runDue() {
      for (const [, task] of tasks) await task(context);
    },

    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
      await pgPool.end();
    },
  };
}
