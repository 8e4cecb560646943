import { plainText, type Passage } from '../../library/passage';
import { countWords, splitSentences } from '../../text/sentences';
import { BLANK } from '../spoken';
import { ARTICLE, type Clue } from './clue';

const DEFINITION = /^((?:An? |The )?\*\*[^*]+\*\*) (is|are|was|were|means) (.+)$/;
/** Fewer words seldom single out one thing. */
const SHORTEST_MEANING = 5;

/** A name takes no article and is never in small letters, and a person is "who", "he" or "she". */
function namesPerson(term: string, meaning: string, text: string): boolean {
  const isName = !ARTICLE.test(term) && !text.includes(term.toLowerCase());
  const opening = splitSentences(text).slice(0, 3).join(' ');
  return isName && (/^(\S+ ){2,5}who/.test(meaning) || /\b(he|she|his|her)\b/i.test(opening));
}

/** A lesson that opens by defining its bold term asks for that term. */
export function definitionClues(lesson: Passage): Clue[] {
  const [, term, verb, rest] = DEFINITION.exec(splitSentences(lesson.body)[0] ?? '') ?? [];
  if (!term || !rest || countWords(rest) < SHORTEST_MEANING) return [];
  // "A" or "An" goes into the blank with the term, where it gives nothing away.
  const [answer, meaning] = [plainText(term), plainText(rest)];
  const form = `${verb === 'means' ? 'is' : verb} ${namesPerson(answer, meaning, lesson.text) ? 'person' : 'thing'}`;
  const prompt = `${BLANK} ${verb} ${meaning}`;
  return [{ lesson, task: 'Fill in the blank', prompt, answer, meaning, form }];
}
