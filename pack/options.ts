import type { parseArgs } from 'node:util';
import { LIBRARY_FLAGS } from './library/flags';
import { MODEL_FLAGS } from './models/flags';

export const PACK_FLAGS = { out: { type: 'string' }, ...LIBRARY_FLAGS, ...MODEL_FLAGS } as const;

export type PackOptions = ReturnType<typeof parseArgs<{ options: typeof PACK_FLAGS }>>['values'];

/** Hears a line about each stage of a build. */
export type Report = (line: string) => void;
