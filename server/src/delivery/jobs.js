import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import { endIdleSessions } from '../accounts/sessions.js';
import { createPool } from '../db/connect.js';
import { sendDueAlertMail } from './mail/alertMail.js';
import { sendDueCodes } from './mail/codeMail.js';
import { sendDueSilenceNotices } from './mail/silenceMail.js';
import { sendDueSummaries } from './mail/summaryMail.js';
import { sendDuePushes } from './push.js';
import { wakeJob } from './wakeJob.js';

const RESTART_AFTER_MS = 1000;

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
  const { db, log, stopping } = context;
  const pgPool = createPool(context, WORKER_GROUPS.length + 2);
  const logger = new Logger(() => (level, message) => log[level === 'error' ? 'warn' : 'debug'](message));
  const workerOptions = { pgPool, logger, noHandleSignals: true };
  const tasks = WORKER_GROUPS.flatMap((group) => Object.entries(group.tasks));
  let supervisors = [];

  const startGroup = (group) =>
    run({
      ...workerOptions,
      concurrency: group.concurrency,
      // Unbatched, a connection lost while a job is being completed is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      taskList: Object.fromEntries(
        Object.entries(group.tasks).map(([name, task]) => [name, () => task(context)]),
      ),
      crontab: Object.keys(group.tasks)
        .map((name) => `* * * * * ${name} ?max=1&jobKey=${name}`)
        .join('\n'),
    });

  // Batched, the same loss stops the group's runner, so another is started.
  // The old one may never say that it has finished, and is not waited for.
  async function supervise(group) {
    while (!stopping.aborted) {
      try {
        const runner = await startGroup(group);
        await once(runner.events, 'pool:gracefulShutdown', { signal: stopping }).catch(() => {});
        const stopped = runner.stop().catch(() => {});
        if (stopping.aborted) await stopped;
      } catch (error) {
        log.warn({ error }, 'The job workers could not start, and will be tried again');
      }
      if (!stopping.aborted) await sleep(RESTART_AFTER_MS);
    }
  }

  return {
    workerOptions,

    async start() {
      for (const [name] of tasks) await wakeJob(db, name);
      supervisors = WORKER_GROUPS.map(supervise);
    },

    /** Does at once what the workers do every minute. */
    async runDue() {
      for (const [, task] of tasks) await task(context);
    },

    /** Waits for the jobs in hand, once the server is stopping. */
    async finish() {
      await Promise.all(supervisors);
      await pgPool.end();
    },
  };
}
