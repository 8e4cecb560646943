import { asSentence, LIST_MARK } from '@chalkpack/core/words/entry';
import { toTerms, type Term } from '@chalkpack/core/words/idiomMatch';
import type { IdiomTerms } from '@chalkpack/core/words/idioms';
import { wordKey } from '@chalkpack/core/words/key';
import type { Builder } from '../sqlite';
import type { WrittenIdiom } from './content';
import type { Forms } from './forms';
import { writeTable } from './table';

/** Idioms are numbered from A to Z, leaving aside a first "a" or "the". */
export function writeIdioms(db: Builder, idioms: WrittenIdiom[], forms: Forms): void {
  const termsOf = (text: string): Term[] =>
    toTerms(wordKey(text), (word) => forms.get(word)?.map(({ key }) => key) ?? []);
  const rows = idioms
    .map((idiom) => ({ ...idiom, order: wordKey(idiom.wordings[0]!).replace(/^(an?|the) /, '') }))
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ wordings, meaning, example, groups }, id) => {
      const terms: IdiomTerms = {
        wordings: wordings.map(termsOf),
        meaning: termsOf([meaning, ...groups].join(' ')),
      };
      const topics = groups.join(LIST_MARK);
      return [id, wordings[0]!, asSentence(meaning), example, topics, JSON.stringify(terms)];
    });
  writeTable(
    db,
    'idioms',
    '(id INTEGER PRIMARY KEY, phrase, meaning, example, topics, terms)',
    rows,
  );
}
