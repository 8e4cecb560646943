import { fold } from '@chalkpack/core/text/fold';
import { splitSentences } from '@chalkpack/core/text/sentences';
import type { LibrarySubject } from '@chalkpack/schemas/school';
import type { Draft } from '../library/draft';
import { articlePassages } from './article';
import { readTextFiles } from './files';
import { htmlLines } from './html';
import { isSound, isSpoiled } from './screening';

export interface WikipediaRules {
  /** Only articles with these titles are imported. */
  titles: Set<string>;
  /** Imported too, but kept from grades K to 5. */
  matureTitles: Set<string>;
  subjectOf: (text: string) => LibrarySubject;
}

/** WikiExtractor's output is not well-formed XML. Its first line of text repeats the title. */
const DOCUMENT = /<doc id="(\d+)" url="(https?:[^"]+)" title="(.*)">\r?\n.*\r?\n([^]*?)<\/doc>/g;
const MONTH =
  /\b(?:January|February|March|April|May|June|July|August|September|October|November|December) 20\d\d/;

/** Repairs what can be repaired: the brackets of a lost pronunciation, and a lost "²". */
function mend(paragraph: string): string {
  return paragraph
    .replace(/ ?\((?:[\s,;:"]|\bor\b|\bpronounced\b|\w+:)*\)/g, '')
    .replace(/\((?:\s|or\b)*[,;][\s,;]*/g, '(')
    .replace(/[\s,;]+\)/g, ')')
    .replace(/(\d\s?km)(?= \([\d,.]+\ssq\smi\))/g, '$1²');
}

/** A sentence that is broken only inside its brackets is kept without them. */
function soundForm(sentence: string): string[] {
  return isSound(sentence) ? [sentence] : [sentence.replace(/ ?\([^()]*\)/g, '')].filter(isSound);
}

function soundParagraphs(text: string): string[][] {
  return text
    .split(/\r?\n/)
    .filter((paragraph) => !isSpoiled(paragraph))
    .map((paragraph) => splitSentences(mend(paragraph)).flatMap(soundForm))
    .filter((sentences) => sentences.length > 0);
}

/** Articles carry no date, so it comes from a notice that lies beside them. */
function dateOf(zipOrFolder: string): string {
  const notices = [...readTextFiles(zipOrFolder, /(?:^|[\\/])(?:licen[cs]e|readme)[^\\/]*$/i)];
  return MONTH.exec(notices.map(({ text }) => text).join())?.[0] ?? 'date unknown';
}

export function importWikipedia(zipOrFolder: string, rules: WikipediaRules): Draft[] {
  const date = dateOf(zipOrFolder);
  const articles = new Map<string, Draft[]>();
  for (const file of readTextFiles(zipOrFolder, /wiki_\d+[^\\/]*$/)) {
    for (const [, id, url, escapedTitle, text] of file.text.matchAll(DOCUMENT)) {
      const title = htmlLines(escapedTitle!).join(' ');
      const mature = rules.matureTitles.has(title);
      if (!mature && !rules.titles.has(title)) continue;
      const paragraphs = soundParagraphs(text!);
      const initial = /^[a-z]/.exec(fold(title))?.[0].toUpperCase() ?? '0–9';
      const passages = articlePassages({
        id: `wikipedia/${id}`,
        title,
        otherNames: [],
        subject: rules.subjectOf([title, ...paragraphs.flat().slice(0, 12)].join(' ')),
        unit: `Encyclopedia: ${initial}`,
        mature,
        paragraphs,
        source: {
          name: `“${title}”, by the contributors to Simple English Wikipedia (${date}), shortened`,
          licence: 'CC BY-SA 3.0',
          licenceUrl: 'https://creativecommons.org/licenses/by-sa/3.0/',
          url: url!,
        },
      });
      articles.set(id!, passages);
    }
  }
  if (articles.size === 0) {
    throw new Error(
      `${zipOrFolder} holds no allowed articles. It should hold WikiExtractor's files, such as AA/wiki_00.`,
    );
  }
  return [...articles.values()]
    .filter((passages) => passages.length > 0)
    .sort(([a], [b]) => a!.title.localeCompare(b!.title, 'en'))
    .flat();
}
