import { z } from 'zod';
import { id, instant } from './fields';

const word = z.string().min(1);

/** Holds its own short meaning, so that it can be reviewed without the pack. */
const starredWord = z.object({ id, word, meaning: z.string(), starredAt: instant });
export type StarredWord = z.infer<typeof starredWord>;

const recentWord = z.object({ id, word, lookedUpAt: instant });

export const wordCollections = { starredWords: starredWord, recentWords: recentWord };
