import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { SERVER_SECRET } from './server.js';

const PRODUCTION_ENTRY = new URL('../../server/src/main.js', import.meta.url);

/** Starts a server as a process of its own, and resolves once it listens. `lines` collects what it prints. */
export async function startProcess(settings, { entry = PRODUCTION_ENTRY, nodeOptions = [] } = {}) {
  const env = {
    ...process.env,
    SERVER_SECRET,
    PORT: '0',
    HOST: '127.0.0.1',
    SMTP_URL: '',
    LOG_LEVEL: 'info',
    ...settings,
  };
  const child = spawn(process.execPath, [...nodeOptions, fileURLToPath(entry)], {
    env,
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const exited = once(child, 'close').then(([code]) => code);
  const lines = [];
  const url = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        lines.push(line);
        if (line.includes('is listening')) resolve(JSON.parse(line).url);
      });
    }
    exited.then((code) => reject(Object.assign(new Error(lines.join('\n')), { code, lines })));
  });
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exited;
  };
  return { url, child, lines, stop };
}

/** A free port below the range that the system hands out, so that nothing takes it while a server restarts. */
export async function sparePort() {
  const port = randomInt(15_000, 30_000);
  const probe = net.createServer().listen(port, '127.0.0.1');
  return once(probe, 'listening').then(() => once(probe.close(), 'close').then(() => port), sparePort);
}
