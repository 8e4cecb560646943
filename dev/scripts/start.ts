import { readConfig } from '@chalkpack/backend/config';
import { createServer } from '@chalkpack/backend/server';
import { starterPack } from '@chalkpack/pack/starter';
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { copyVendorFiles, DEV_FOLDER, EXPO_CLI, EXPO_ENV } from './vendor';

const { values } = parseArgs({
  options: { pack: { type: 'string' }, port: { type: 'string', default: '8081' } },
});
const port = Number(values.port);

copyVendorFiles();
const backend = await createServer(
  readConfig({ ...process.env, PACK_DIR: values.pack ?? (await starterPack()) }),
);
await backend.listen({ host: 'localhost', port: port + 1 });

const expo = spawn(
  process.execPath,
  [EXPO_CLI, 'start', '--web', '--localhost', '--port', values.port],
  { cwd: DEV_FOLDER, env: EXPO_ENV, stdio: ['ignore', 'pipe', 'inherit'] },
);
createInterface(expo.stdout).on('line', (line) => {
  console.log(line.includes('Waiting on') ? `\nChalkpack is at http://localhost:${port}\n` : line);
});
expo.on('exit', (code) => process.exit(code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
