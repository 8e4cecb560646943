import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { answerRoute } from './answerRoute';
import type { Config } from './config';
import { packRoutes } from './packRoutes';

/** `warn` hears of faults in the model server. Requests are never logged. */
export async function createServer(
  config: Config,
  warn: (line: string) => void = console.warn,
): Promise<FastifyInstance> {
  const app = Fastify({ trustProxy: config.TRUST_PROXY ?? false, requestTimeout: 30_000 });
  // A connection kept alive after its last reply would hold up a stop.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
  await app.register(cors, { maxAge: 86_400 });
  app.get('/health', () => ({ status: 'ok' }));
  await app.register(packRoutes, { folder: config.PACK_DIR });
  await app.register(answerRoute, { config, warn });
  return app;
}
