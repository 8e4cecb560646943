import type { Source } from '@chalkpack/core/library/passage';
import { countWords } from '@chalkpack/core/text/sentences';
import type { LibrarySubject } from '@chalkpack/schemas/school';
import { readingLevel } from '../library/checks';
import { escapeMarkdown, type Draft } from '../library/draft';

const FEWEST_WORDS = 12;
const ENOUGH_WORDS = 45;
const MOST_WORDS = 110;

/** Outside text, already cleaned. */
export interface Article {
  id: string;
  title: string;
  otherNames: string[];
  subject: LibrarySubject;
  unit: string;
  mature: boolean;
  source: Source;
  /** Each is a list of sentences. */
  paragraphs: string[][];
  /** Questions that a sentence is known to answer. */
  answered?: { question: string; sentence: string }[];
}

/** Texts of about a lesson's length, cut between paragraphs where that is possible. */
function cutIntoPassages(paragraphs: string[][]): string[] {
  const passages = [{ text: '', words: 0 }];
  for (const sentences of paragraphs) {
    for (const [index, sentence] of sentences.entries()) {
      const words = countWords(sentence);
      const last = passages.at(-1)!;
      if (last.words + words > MOST_WORDS || (index === 0 && last.words >= ENOUGH_WORDS)) {
        passages.push({ text: sentence, words });
      } else {
        last.text += `${index === 0 ? '\n\n' : ' '}${sentence}`;
        last.words += words;
      }
    }
  }
  return passages
    .filter(({ words }, index) => words >= (index === 0 ? 1 : FEWEST_WORDS) && words <= MOST_WORDS)
    .map(({ text }) => text.trim());
}

export function articlePassages({ paragraphs, answered = [], ...article }: Article): Draft[] {
  const texts = cutIntoPassages(paragraphs);
  // None of it was written for children, however short its sentences are.
  const grade = readingLevel(texts.slice(0, 3).join(' ')) <= 9 ? '6-8' : '9-12';
  return texts.map((text, index) => ({
    ...article,
    id: `${article.id}/${index + 1}`,
    kind: 'article',
    grade,
    title: index === 0 ? article.title : `${article.title}, part ${index + 1}`,
    otherNames: index === 0 ? article.otherNames : [],
    questions: answered
      .filter(({ sentence }) => text.includes(sentence))
      .map(({ question }) => question),
    body: escapeMarkdown(text),
    place: article.id,
  }));
}
