// What is due is a time on our own rows, written in the transaction that caused it. These tasks only look for it:
// at once when woken, and on a timer, which covers a crash or a wake-up lost with another process.
import { MINUTE_MS } from '@tillsight/core/limits';
import pLimit from 'p-limit';
import { endIdleSessions } from '../accounts/sessions.js';
import { sendDueAlertMail } from './mail/alertMail.js';
import { sendDueCodes } from './mail/codeMail.js';
import { sendDueSilenceNotices } from './mail/silenceMail.js';
import { sendDueSummaries } from './mail/summaryMail.js';
import { sendDuePushes } from './push.js';

// Each has turns of its own, so that a hung mail server delays no push, and a round of summaries no code.
const TASKS = {
  push: { work: sendDuePushes, atOnce: 16, everyMs: 5000 },
  codes: { work: sendDueCodes, atOnce: 2 },
  alertMail: { work: sendDueAlertMail },
  silenceMail: { work: sendDueSilenceNotices },
  summaries: { work: sendDueSummaries },
  sessions: { work: endIdleSessions },
};

export function createJobs(context) {
  const { log, stopping } = context;
  const turns = new Map(Object.entries(TASKS).map(([name, { atOnce = 1 }]) => [name, pLimit(atOnce)]));
  const inHand = new Set();

  /** Call after the commit. A run that is still waiting for its turn will see this work too. */
  function wake(name) {
    const inTurn = turns.get(name);
    if (stopping.aborted || inTurn.pendingCount > 0) return;
    const run = inTurn(TASKS[name].work, context)
      .catch((error) => log.warn({ error, task: name }, 'A task failed, and will run again'))
      .then(() => inHand.delete(run));
    inHand.add(run);
  }

  return {
    wake,

    start() {
      for (const [name, { everyMs = MINUTE_MS }] of Object.entries(TASKS)) {
        const timer = setInterval(wake, everyMs, name);
        stopping.addEventListener('abort', () => clearInterval(timer));
        wake(name);
      }
    },

    /** Does at once what the timers would. */
    async runDue() {
      for (const { work } of Object.values(TASKS)) await work(context);
    },

    finish: () => Promise.all(inHand),
  };
}
