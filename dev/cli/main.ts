import { explain, Refusal } from '@chalkpack/core/refusal';
import { parseArgs } from 'node:util';
import type { Command } from './command';

// Loaded on demand, so that each command starts as quickly as it can.
const COMMANDS: Record<string, () => Promise<{ run: Command }>> = {
  ask: () => import('./ask'),
  calc: () => import('./calc'),
  solve: () => import('./solve'),
  words: () => import('./words'),
  roster: () => import('./roster'),
};

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { pack: { type: 'string' } },
});
const [name = '', ...args] = positionals;

try {
  if (!Object.hasOwn(COMMANDS, name)) {
    throw new Refusal(`Usage: npm run -s cli -- ${Object.keys(COMMANDS).join('|')} [--pack DIR]`);
  }
  const { run } = await COMMANDS[name]!();
  await run({
    args,
    async openPack() {
      const { openBuiltPack, starterPack } = await import('@chalkpack/pack/starter');
      return openBuiltPack(values.pack ?? (await starterPack()));
    },
  });
} catch (error) {
  console.error(error instanceof Refusal ? explain(error) : error);
  process.exitCode = 1;
}
