import { keyOf } from '../library/terms';
import { splitTerms } from '../library/vocabulary';
import type { SqlReader } from '../ports';
import type { Question } from './answer';
import { groupIn, sharedBy, splitChoices } from './choices';
import { findChoice, findOddOne, understandChoices } from './choose';
import type { Finding } from './cite';
import { compare, sidesOf } from './compare';
import { asksForException, findException } from './exception';
import { ANSWER_WORDS, findingIn } from './extract';
import { understand, type Query } from './query';
import { rank, type Ranked } from './ranking/rank';
import { asksForTranslation, translate } from './translate';
import { mainQuestion, plainWording } from './wording';

/** In log odds. Part of a text can mean something else by itself, so its answer must be a sure one. */
const SURE_OF_PART = 1.5;

const CLEAR_LEAD = 1.5;

export interface Search {
  query: Query;
  ranked: Ranked[];
  /** None when the library has no answer. */
  findings: Finding[];
  /** Whether the findings explain what was asked about, and don't just mention it. */
  isTaught: boolean;
}

/** Georgia is a state and a country. When nothing shows which is meant, both are answered. */
function isNamesake(best: Ranked, other: Ranked): boolean {
  const name = ({ card }: Ranked): string => keyOf(splitTerms(card.names[0]?.terms ?? ''));
  const lead = best.odds + best.preference - other.odds - other.preference;
  return (
    !!(best.card.hasNamesake ?? other.card.hasNamesake) &&
    name(best) === name(other) &&
    lead < CLEAR_LEAD
  );
}

async function search(db: SqlReader, { question, ...asker }: Question): Promise<Search> {
  const typed = plainWording(question);
  const query = await understand(db, typed);
  const ranked = await rank(db, query, asker);
  const answering = ranked.filter(({ answers }) => answers);
  const found = (findings: Finding[], isTaught = findings.length > 0): Search => ({
    query,
    ranked,
    findings,
    isTaught,
  });

  const translations = await translate(db, { query, typed, ranked }, asker.band);
  if (translations.length > 0) return found(translations);

  if (sidesOf(query).length > 0) return found(await compare(db, query, answering, asker));

  if (asksForException(query)) {
    // The many that it is true of would outvote the one exception.
    const likely = ranked.filter((one) => one.answers || (one.mayAnswer && one.forAnyone >= 0));
    return found(await findException(db, query, likely, asker.band));
  }

  const best = answering[0];
  // A word that a lesson merely uses is not translated by it.
  if (!best || (asksForTranslation(query) && !best.isTopic)) return found([]);
  const namesake = answering.slice(1).find((other) => isNamesake(best, other));
  return namesake
    ? found([best, namesake].map((passage) => findingIn(passage, query, ANSWER_WORDS / 2)))
    : found([findingIn(best, query)], best.teaches);
}

/** Looks for the whole text's answer, and then for that of its main question. */
async function searchText(db: SqlReader, asked: Question): Promise<Search> {
  const whole = await search(db, asked);
  const question = whole.findings.length === 0 && mainQuestion(asked.question);
  if (!question) return whole;
  const part = await search(db, { ...asked, question });
  const [best] = part.ranked;
  const isSure = asksForTranslation(part.query) || (best?.isTopic && best.odds >= SURE_OF_PART);
  return isSure && part.findings.length > 0 ? part : whole;
}

/** Choices are mostly wrong on purpose, so they are not searched for. They judge what is found. */
export async function findInLibrary(db: SqlReader, asked: Question): Promise<Search> {
  const pasted = splitChoices(asked.question);
  const shared = sharedBy(pasted);
  if (!shared && pasted.choices.length === 0) return searchText(db, asked);

  const stem = shared ?? pasted.stem;
  const group = groupIn(plainWording(stem));
  const found = await searchText(db, { ...asked, question: group ? `what is ${group}` : stem });
  if (!shared && asksForTranslation(found.query)) return found;
  const choices = await understandChoices(db, found.query, pasted.choices);
  const test = { ...found, choices, wantsExample: !!group };
  const findings = await (shared ? findOddOne : findChoice)(db, test, asked);
  return { ...found, findings, isTaught: findings.length > 0 };
}
