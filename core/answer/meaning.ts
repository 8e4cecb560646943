import type { GradeBand } from '@chalkpack/schemas/school';
import { isYoung, soundsMature } from '../library/mature';
import { isSmall, keyOf } from '../library/terms';
import type { SqlReader } from '../ports';
import { findEntry, lookUp } from '../words/dictionary';
import type { Entry } from '../words/entry';
import { lookUpIdiom } from '../words/idioms';
import { slipCost } from '../words/slips';
import { soundKeys } from '../words/speller';
import { plainAnswer, type Answer } from './answer';
import type { Query } from './query';
import { isOutsideBooks } from './ranking/questionFeatures';

const SENSES = 3;
const LISTED = 8;
const LONGEST_PHRASE = 80;

/** A shorter word is within a slip of too many others for a correction to be trusted. */
const SHORTEST_CORRECTED = 6;

const POINTS_ELSEWHERE = /^(?:this|that|it|he|she|they|you|my)\b(?: \w+)?$/;

type Wanted = 'synonyms' | 'opposites' | 'meaning' | 'thing';

const WORDINGS: [Wanted, RegExp][] = [
  [
    'synonyms',
    /^(?:what (?:is|are) )?(?:an? |some )?(?:synonyms? (?:for|of)|(?:an)?other words? for) (.+)$/,
  ],
  ['opposites', /^(?:what (?:is|are) )?(?:an |the )?(?:antonyms?|opposite) (?:for|of) (.+)$/],
  [
    'meaning',
    /^what (?:do|does|did) it mean (?:to be |to |(?:when|if) (?:\w+ says? |(?:someone|something) is )?)(.+)$/,
  ],
  ['meaning', /^what (?:do|does|did) (.+) means?$/],
  [
    'meaning',
    /^(?:what is )?(?:the )?(?:define|definition (?:of|for)|meaning of|meant by|how (?:do (?:you|i)|to) spell) (.+)$/,
  ],
  ['meaning', /^(.+) (?:meaning|definition)$/],
  ['thing', /^(?:what (?:is|are) (?:an? )?)((?!the )\S+(?: \S+){0,2})$/],
  ['thing', /^(\S{6,})$/],
];

function describe({ word, senses }: Entry, wanted: Wanted): string | null {
  if (wanted === 'synonyms' || wanted === 'opposites') {
    const words = [...new Set(senses.slice(0, SENSES).flatMap((sense) => sense[wanted]))].slice(
      0,
      LISTED,
    );
    const label = wanted === 'synonyms' ? 'Other words for' : 'The opposite of';
    return words.length > 0 ? `${label} “${word}”: ${words.join(', ')}.` : null;
  }
  const nouns = senses.filter(({ partOfSpeech }) => wanted === 'thing' && partOfSpeech === 'noun');
  const shown = (nouns.length > 0 ? nouns : senses).slice(0, SENSES);
  const heads = shown.map(({ spelling, partOfSpeech }) => `${spelling} (${partOfSpeech})`);
  return shown
    .map(
      ({ definition }, at) => `${heads[at] === heads[at - 1] ? 'Also' : heads[at]}: ${definition}`,
    )
    .join('\n');
}

async function correctedEntry(db: SqlReader, typed: string): Promise<Entry | null> {
  if (typed.length < SHORTEST_CORRECTED || typed.includes(' ')) return null;
  const { entry } = await lookUp(db, typed);
  const meant = entry?.word.toLowerCase() ?? '';
  const soundsSame = soundKeys(typed)[0] === soundKeys(meant)[0];
  return soundsSame && slipCost(typed, meant) <= typed.length / 7 ? entry : null;
}

/** Whether the library teaches this topic only to older students. */
async function isMatureTopic(db: SqlReader, { terms }: Query): Promise<boolean> {
  const topic = terms.map(({ term }) => term).filter((term) => !/^(?:mean|defin)/.test(term));
  const [row] = await db.all<{ mature: number | null }>(
    'SELECT min(mature) AS mature FROM lesson_index(?) JOIN passages ON number = lesson_index.rowid',
    [`"${keyOf(topic)}"`],
  );
  return row?.mature === 1;
}

/** The dictionary's answer, if the question asks about a word or an idiom. `typed` is its plain wording. */
export async function answerFromWords(
  db: SqlReader,
  query: Query,
  typed: string,
  band: GradeBand,
): Promise<Answer | null> {
  const [wanted, pattern] = WORDINGS.find(([, wording]) => wording.test(typed)) ?? [];
  const phrase = pattern
    ?.exec(typed)![1]!
    .replace(/^the (?:word|term|idiom|phrase|saying|expression) /, '');
  if (!wanted || !phrase || phrase.length > LONGEST_PHRASE || POINTS_ELSEWHERE.test(phrase))
    return null;
  if (
    wanted === 'thing' &&
    (isOutsideBooks(query) || phrase.split(' ').some(isSmall) || phrase.length < 3)
  )
    return null;

  const idiom = wanted === 'meaning' || wanted === 'thing' ? await lookUpIdiom(db, phrase) : null;
  const entry = idiom
    ? null
    : ((await findEntry(db, phrase.replace(/^(?:an?|to) /, ''))) ??
      (await correctedEntry(db, phrase)));
  // "Rounding" is not "a round".
  if (wanted === 'thing' && phrase.endsWith('ing') && entry?.word.endsWith('ing') === false)
    return null;
  const text = idiom
    ? `“${idiom.phrase}”: ${idiom.meaning}\nFor example: ${idiom.example}`
    : entry && describe(entry, wanted);
  if (!text || (isYoung(band) && (soundsMature(text) || (await isMatureTopic(db, query)))))
    return null;
  return { ...plainAnswer('word', text), lookup: idiom?.phrase ?? entry!.word };
}
