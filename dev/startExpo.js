// Expo with fast refresh, against the server that `npm run dev` runs.
import { runExpo } from '@tillsight/app/tools/exportApp.js';

const env = {
  EXPO_PUBLIC_SERVER_URL:
    process.env.EXPO_PUBLIC_SERVER_URL ?? `http://127.0.0.1:${process.env.PORT ?? 3000}`,
};

process.exitCode = await runExpo(import.meta.dirname, ['start', ...process.argv.slice(2)], { env });
