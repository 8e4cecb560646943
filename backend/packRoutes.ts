import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Readable } from 'node:stream';
import { takeTurns } from './takeTurns';

/** Serves the manifest and the files beside it, and nothing else that the folder may hold. */
export async function packRoutes(
  app: FastifyInstance,
  { folder }: { folder: string },
): Promise<void> {
  await app.register(fastifyStatic, { root: folder, serve: false });

  const paced = takeTurns();
  app.addHook('onSend', async (_request, _reply, body) =>
    body instanceof Readable ? paced(body) : body,
  );

  app.get('/pack/manifest.json', (_request, reply) =>
    reply.sendFile('manifest.json', { maxAge: 0 }),
  );

  // A file's name holds its hash, so what is at an address never changes.
  app.get<{ Params: { name: string } }>('/pack/files/:name(^\\w[\\w.-]*$)', (request, reply) =>
    reply.sendFile(`files/${request.params.name}`, { maxAge: '365d', immutable: true }),
  );
}
