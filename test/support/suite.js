import { after, beforeEach } from 'node:test';
import { NOW, startServer } from './server.js';

/** One server for a test file. Its clock is put back before each test. */
export async function serverForSuite(options) {
  const server = await startServer(options);
  beforeEach(() => server.clock.set(NOW));
  after(() => server.close());
  return server;
}
