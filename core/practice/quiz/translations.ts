import type { Passage } from '../../library/passage';
import { splitSentences } from '../../text/sentences';
import { keyTerms, type Clue } from './clue';

const LANGUAGE = /Spanish|French|German/;
const TRANSLATION = /^([A-Z][a-z']*(?: [A-Za-z']+){0,3}) is "([^"…]+)"\.$/;
/** `The plural is "los"` has the shape of a translation, but is talk about a word. */
const ABOUT_A_WORD =
  /^(An?|The|Its?|This|That|One|Another|So|In|For|With|And|But|Here|There|Each|Both)\b|\b(word|form|plural|also|often|Spanish|French|German)\b/;

function shapeOf(english: string, foreign: string): string {
  if (english.startsWith('To ')) return 'verb';
  if (/^((el|la|los|las|le|les|der|die|das) |l')/.test(foreign)) return 'noun';
  return foreign.includes(' ') ? 'phrase' : 'word';
}

/** Each sentence such as `Red is "rojo".` in a language lesson asks for the foreign words. */
export function translationClues(lesson: Passage): Clue[] {
  const language = LANGUAGE.exec(lesson.unit)?.[0];
  if (lesson.subject !== 'languages' || !language) return [];
  return splitSentences(lesson.text).flatMap((sentence) => {
    const [, meaning, answer] = TRANSLATION.exec(sentence) ?? [];
    if (!meaning || !answer || ABOUT_A_WORD.test(meaning)) return [];
    // Small words, such as "you" and "to", each have several translations.
    if (keyTerms(meaning).length === 0) return [];
    const form = `${language} ${shapeOf(meaning, answer)}`;
    return [{ lesson, task: `Say it in ${language}`, prompt: meaning, answer, meaning, form }];
  });
}
