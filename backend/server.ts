import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Config } from './config';
import { packRoutes } from './packRoutes';

export async function createServer(config: Config): Promise<FastifyInstance> {
  const app = Fastify();
  await app.register(cors, { maxAge: 86_400 });
  await app.register(packRoutes, { folder: config.PACK_DIR });
  return app;
}
