import { getPassages, type Passage } from '../library/passage';
import type { SqlReader } from '../ports';
import { splitSentences } from '../text/sentences';
import type { Finding } from './cite';
import { extract, findingIn, spanFor } from './extract';
import { understand, type Query } from './query';
import { coverage, matcher } from './ranking/match';
import { rank, type Asker, type Ranked } from './ranking/rank';
import { NEARLY_ALL } from './ranking/verdict';
import { plainWording } from './wording';

/** The share of a choice that a sentence must hold: "iron" for "an iron nail". */
const NAMES_A_CHOICE = 0.45;

/** Choices of this many terms are seldom in a lesson's own words. */
const PHRASE = 3;

/** In log odds. Naming a choice makes up for some doubt. */
const WORTH_READING = -1.5;
const MOST_READ = 8;

const DENIAL = /\b(?:not|cannot|never|unlike)\b|n['’]t\b/i;

interface Test {
  query: Query;
  ranked: Ranked[];
  choices: Query[];
  /** The query is a group, and the choices may belong to it. */
  wantsExample: boolean;
}

/** A passage, and for each of its sentences the choices that it names. */
interface Reading {
  found: Ranked;
  passage: Passage;
  sentences: { text: string; named: Query[] }[];
}

/** Each choice by the terms that set it apart from the question and from the other choices. */
export async function understandChoices(
  db: SqlReader,
  query: Query,
  texts: string[],
): Promise<Query[]> {
  const choices = await Promise.all(texts.map((text) => understand(db, plainWording(text))));
  return choices.map((choice) => ({
    ...choice,
    terms: choice.terms.filter(
      ({ term }) => !query.wording.has(term) && !choices.every(({ wording }) => wording.has(term)),
    ),
  }));
}

async function read(db: SqlReader, test: Test, { band }: Asker): Promise<Reading[]> {
  const answering = test.ranked
    .filter((one) => one.answers || (one.mayAnswer && one.isTopic && one.odds >= WORTH_READING))
    .slice(0, MOST_READ);
  const ids = answering.map(({ id }) => id);
  return (await getPassages(db, ids, band)).map((passage, place) => {
    const found = answering[place]!;
    const matches = test.choices.map((choice) => matcher(choice)(found.card).sentences);
    const sentences = splitSentences(passage.text).map((text, at) => ({
      text,
      named: test.choices.filter((choice, which) => {
        const ownWords = matches[which]![at]!.credits.map((credit) => Number(credit > 0.6));
        return coverage(choice, ownWords) >= NAMES_A_CHOICE;
      }),
    }));
    return { found, passage, sentences };
  });
}

/** "A dolphin is a sea mammal", where the lesson on mammals lists none of the choices. */
async function fromOwnLesson(db: SqlReader, test: Test, asker: Asker): Promise<Finding[]> {
  const { query, choices } = test;
  const ids: string[] = [];
  for (const choice of choices) {
    const own = (await rank(db, choice, asker)).find(({ match }) => match.defines);
    const opening = own && matcher(query)(own.card).sentences[0];
    if (own && opening && coverage(query, opening.credits) >= NEARLY_ALL) ids.push(own.id);
  }
  const sort = query.terms.at(-1)?.word.replace(/s$/, '');
  const says = new RegExp(
    `^(?:\\S+ ){1,3}(?:is|are) (?:(?!not |that |with |of |in )\\S+ ){0,4}${sort}`,
    'i',
  );
  const [only, another] = (await getPassages(db, ids, asker.band)).filter(({ text }) =>
    says.test(text),
  );
  return only && !another ? [{ id: only.id, quote: ({ text }) => extract(text) }] : [];
}

/** An answer that names none of the choices would leave the student to guess. */
export async function findChoice(db: SqlReader, test: Test, asker: Asker): Promise<Finding[]> {
  const { query, choices } = test;
  const readings = await read(db, test, asker);
  for (const { found, passage, sentences } of readings) {
    // "A shark is not a mammal" rules a choice out, whatever else is said of sharks.
    const denied = sentences.flatMap(({ text, named }) =>
      DENIAL.test(text) && !query.wording.has('not') ? named : [],
    );
    const naming = sentences.filter(({ named }) => named.some((one) => !denied.includes(one)));
    const usual = extract(passage.text, spanFor(query, found.match));
    if (naming.some(({ text }) => usual.includes(text))) return [findingIn(found, query)];
    const detail = sentences.indexOf(naming[0]!);
    if (detail >= 0 && found.isTopic)
      return [{ id: found.id, quote: ({ text }) => extract(text, { start: 0, detail }) }];
  }
  if (test.wantsExample) return fromOwnLesson(db, test, asker);
  const best = readings[0]?.found;
  const isReworded = !query.describes || choices.some(({ terms }) => terms.length >= PHRASE);
  return isReworded && best?.answers && best.teaches ? [findingIn(best, query)] : [];
}

/** `test.query` is what the others share. The odd one shows only where all the others are named. */
export async function findOddOne(db: SqlReader, test: Test, asker: Asker): Promise<Finding[]> {
  for (const { found, passage, sentences } of await read(db, test, asker)) {
    const quote = extract(passage.text);
    const shown = sentences.filter(({ text }) => quote.includes(text));
    // Outside the lesson on that very group, only a list shows that they belong together.
    const reach = found.match.defines ? shown.length : 2;
    const hasList = shown.some((_, at) => {
      const named = new Set(shown.slice(at, at + reach).flatMap((sentence) => sentence.named));
      return named.size >= Math.max(2, test.choices.length - 1);
    });
    if (found.isTopic && hasList) return [{ id: found.id, quote: () => quote }];
  }
  return [];
}
