import { parseArgs } from 'node:util';
import { buildPack } from './build';
import { PACK_FLAGS } from './options';

try {
  const { values } = parseArgs({ options: PACK_FLAGS });
  if (!values.out) {
    const flags = Object.keys(PACK_FLAGS).map((flag) => `--${flag}`);
    throw new Error(
      `Say where the pack goes: npm run pack -- --out DIR\nOptions: ${flags.join(' ')}`,
    );
  }
  await buildPack(values.out, values, console.error);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
