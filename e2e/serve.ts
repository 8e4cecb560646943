import { readConfig } from '@chalkpack/backend/config';
import { createServer } from '@chalkpack/backend/server';
import { copyVendorFiles, DEV_FOLDER, EXPO_CLI, EXPO_ENV } from '@chalkpack/dev/scripts/vendor';
import { starterPack } from '@chalkpack/pack/starter';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Serves a release build of the browser entry on `port`, and the backend one above. Gives a way to stop both. */
export async function serveApp(port: number, packFolder?: string): Promise<() => Promise<unknown>> {
  copyVendorFiles();
  const bundling = promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', 'web'],
    { cwd: DEV_FOLDER, env: EXPO_ENV },
  );
  const [pack] = await Promise.all([packFolder ?? starterPack(), bundling]);

  const backend = await createServer(readConfig({ PACK_DIR: pack }));
  const page = Fastify({ forceCloseConnections: true });
  await page.register(fastifyStatic, { root: join(DEV_FOLDER, 'dist') });
  await backend.listen({ host: 'localhost', port: port + 1 });
  await page.listen({ host: 'localhost', port });
  return () => Promise.all([page.close(), backend.close()]);
}
