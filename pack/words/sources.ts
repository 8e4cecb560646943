import type { WordCredit } from '@chalkpack/core/words/credits';
import type { Content } from './content';
import type { Synset, Usage } from './wordnet';

export interface IrregularForm {
  form: string;
  base: string;
  part: string;
}

/** All that the word tables are made from. */
export interface Sources extends Content {
  synsets: Synset[];
  usages: Map<string, Usage>;
  irregulars: IrregularForm[];
  /** Every correct spelling, with its SCOWL level: 10 for the commonest, up to 70. */
  levels: Map<string, number>;
  /** Words that young readers know. */
  easy: Set<string>;
  /** How often our lessons use each word. */
  schoolCounts: Map<string, number>;
  credits: WordCredit[];
}
