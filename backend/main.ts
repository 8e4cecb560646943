import { ONLINE_CEILING_MS } from '@chalkpack/core/generate/client';
import { setTimeout as sleep } from 'node:timers/promises';
import { readConfig } from './config';
import { createServer } from './server';

try {
  const config = readConfig(process.env);
  const server = await createServer(config);
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => {
      // Every answer is over by then, and a phone resumes a download that is cut.
      void sleep(ONLINE_CEILING_MS, null, { ref: false }).then(() => process.exit());
      void server.close();
    });
  }
  const address = await server.listen({ host: config.HOST, port: config.PORT });
  console.log(`Chalkpack's backend is at ${address}`);
  if (!config.MODEL_URL) console.log('Online answers are off, because MODEL_URL is not set.');
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
