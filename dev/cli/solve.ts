import type { Command } from './command';

export const run: Command = () => Promise.reject(new Error('Not built yet.'));
