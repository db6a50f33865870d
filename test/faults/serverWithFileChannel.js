// The production server, with a clock that starts at CLOCK_MS and a push channel that writes to PUSH_FILE.
import { appendFileSync } from 'node:fs';
import { runServer } from '@tillsight/server/runServer';

const { CLOCK_MS, PUSH_FILE } = process.env;

const never = () => new Promise(() => {});

await runServer({
  clock: { now: () => Number(CLOCK_MS) + Math.round(performance.now()) },
  pushChannel: {
    send: PUSH_FILE
      ? async (_, { alertIds }) => appendFileSync(PUSH_FILE, `${alertIds.join('\n')}\n`)
      : never,
  },
});
