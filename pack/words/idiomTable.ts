import { asSentence, LIST_MARK } from '@chalkpack/core/words/entry';
import { toTerms, type IdiomTerms, type Term } from '@chalkpack/core/words/idiomMatch';
import { idiomOrder } from '@chalkpack/core/words/idioms';
import { wordKey } from '@chalkpack/core/words/key';
import type { Builder } from '../sqlite';
import type { WrittenIdiom } from './content';
import type { Forms } from './forms';
import { writeTable } from './table';

/** Idioms are numbered from A to Z. */
export function writeIdioms(db: Builder, idioms: WrittenIdiom[], forms: Forms): void {
  const termsOf = (text: string): Term[] =>
    toTerms(wordKey(text), (word) => forms.get(word)?.map(({ key }) => key) ?? []);
  const rows = idioms
    .map((idiom) => ({ ...idiom, order: idiomOrder(idiom.wordings[0]!) }))
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ wordings, meaning, example, groups }, id) => {
      const terms: IdiomTerms = {
        wordings: wordings.map((phrase) => ({ phrase, terms: termsOf(phrase) })),
        meaning: termsOf(meaning),
        groups: termsOf(groups.join(' ')),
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
