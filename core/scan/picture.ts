import { Refusal } from '../refusal';
import {
  centreOf,
  joined,
  letterWidth,
  median,
  middleOf,
  rightOf,
  runsOf,
  type TextBox,
} from './boxes';
import { pageText } from './paragraphs';

/** One printed line: its words, in the order that they are read. */
export type RecognizedLine = TextBox[];

export interface TextRecognizer {
  /** The lines may come in any order. */
  recognize(uri: string): Promise<RecognizedLine[]>;
}

export const NO_TEXT_FOUND = 'No text found — try better light';

/** In letters. A wider gap is between columns or cells. */
const WIDEST_SPACE = 2.5;

/** The text in a picture; empty when there is none. */
export async function readPicture(recognizer: TextRecognizer, uri: string): Promise<string> {
  const lines = await recognizer.recognize(uri).catch(() => {
    throw new Refusal('This picture could not be read. It may be damaged, so try another one.');
  });
  const text = pageText(straightened(lines.filter(hasText)).flatMap(splitAtGaps));
  // Wood grain and clouds can pass for a letter or two.
  return /\p{L}{2}|\p{N}.*\p{N}|[\p{L}\p{N}].*=/u.test(text) ? withMathSigns(text) : '';
}

function hasText(line: RecognizedLine): boolean {
  return line.some(({ text }) => /[\p{L}\p{N}]/u.test(text));
}

/** Turns a tilted, sideways or upside-down page until its lines run from left to right. */
function straightened(lines: readonly RecognizedLine[]): RecognizedLine[] {
  const travel = (place: (box: TextBox) => number): number =>
    lines.reduce((sum, words) => sum + place(words.at(-1)!) - place(words[0]!), 0);
  const angle = Math.atan2(travel(middleOf), travel(centreOf));
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const sideways = Math.abs(sin) > Math.abs(cos);
  return lines.map((words) =>
    words.map((word) => {
      const [width, height] = sideways ? [word.height, word.width] : [word.width, word.height];
      const x = centreOf(word) * cos + middleOf(word) * sin - width / 2;
      const y = middleOf(word) * cos - centreOf(word) * sin - height / 2;
      return { text: word.text, x, y, width, height };
    }),
  );
}

function splitAtGaps(words: RecognizedLine): TextBox[] {
  const height = median(words.map((word) => word.height));
  const y = median(words.map(middleOf)) - height / 2;
  const widest = WIDEST_SPACE * letterWidth(words);
  return runsOf(words, (before, word) => word.x - rightOf(before) < widest).map((run) => ({
    ...joined(run),
    y,
    height,
  }));
}

/** Recognizers read × as a letter and − as a dash, and lose the spaces in a sum. */
function withMathSigns(text: string): string {
  return text.replace(/(?<=[\d)] )x(?= [\d(])/gi, '×').replace(/^.*=.*$/gm, (sum) =>
    sum
      .replace(/^(\d+\))(?=\S)/, '$1 ')
      .replace(/(?<=[\d)])x(?=\d[^a-z]*=$)/gi, '×')
      .replace(/(?<=[\d)²³]|(?:\b|\d)[a-z]) ?[-–—] ?(?=[\d(]|[a-z]\b)/g, ' − ')
      .replace(/(?<=[\w)²³]) ?([+×÷=]) ?/g, ' $1 ')
      .trimEnd(),
  );
}
