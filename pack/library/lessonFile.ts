import type { Source } from '@chalkpack/core/library/passage';
import { fold } from '@chalkpack/core/text/fold';
import { GRADE_BANDS, LIBRARY_SUBJECTS } from '@chalkpack/schemas/school';
import { escapeMarkdown, passageId, type Draft, type TextFile } from './draft';

/** Whose lessons these are. `prefix` starts their ids. */
export interface Author {
  prefix: string;
  source: Source;
}

interface Line {
  text: string;
  place: string;
}

type Header = Pick<Draft, 'subject' | 'grade' | 'unit' | 'kind'>;

const TITLE = /^##(?!#)\s*(.*)$/;
const LABELLED = /^(q|also|mature)\s*:\s*(.*)$/i;

function fail({ place }: Line, problem: string): never {
  throw new Error(`${place}: ${problem}`);
}

function oneOf<Choice extends string>(
  name: string,
  choices: readonly Choice[],
  line: Line,
): Choice {
  const typed = fold(line.text).replace(/[\s–—-]+/g, '-');
  return (
    choices.find((choice) => choice.toLowerCase() === typed) ??
    fail(line, `"${line.text}" can't be used for ${name}. Write one of: ${choices.join(', ')}.`)
  );
}

function readHeader(opening: Line, lines: Line[]): Header {
  const fields = new Map<string, Line>();
  for (const line of lines.filter(({ text }) => text !== '')) {
    const [, name, value] =
      /^(subject|grade|unit|kind)\s*:\s*(.+)$/i.exec(line.text) ??
      fail(
        line,
        'Between the --- lines, write only "subject: …", "grade: …", "unit: …" or "kind: …".',
      );
    fields.set(name!.toLowerCase(), { ...line, text: value!.replace(/^(["'])(.*)\1$/, '$2') });
  }
  const field = (name: string): Line =>
    fields.get(name) ?? fail(opening, `Add a "${name}: …" line between the --- lines.`);
  return {
    subject: oneOf('subject', LIBRARY_SUBJECTS, field('subject')),
    grade: oneOf('grade', GRADE_BANDS, field('grade')),
    unit: field('unit').text,
    kind: fields.has('kind') ? oneOf('kind', ['lesson', 'entry'], field('kind')) : 'lesson',
  };
}

/** Joins wrapped lines and keeps **bold**. Any other sign, as in 2*3*4, stays as it was typed. */
function toMarkdown(lines: string[]): string {
  return lines
    .join('\n')
    .trim()
    .replace(/\n+/g, (gap) => (gap.length > 1 ? '\n\n' : ' '))
    .split(/(?<![\p{L}\p{N}])\*\*([^*\s](?:[^*]*[^*\s])?)\*\*/u)
    .map((piece, index) => (index % 2 ? `**${escapeMarkdown(piece)}**` : escapeMarkdown(piece)))
    .join('');
}

function readPassage([heading, ...lines]: Line[], header: Header, author: Author): Draft {
  const title = TITLE.exec(heading!.text)![1] || fail(heading!, 'Write a title after ##.');
  const questions: string[] = [];
  const otherNames: string[] = [];
  const body: string[] = [];
  let mature = false;
  for (const line of lines) {
    const [, label = '', value = ''] = LABELLED.exec(line.text) ?? [];
    switch (label.toLowerCase()) {
      case 'q':
        questions.push(value || fail(line, 'Write a question after "Q:".'));
        break;
      case 'also':
        otherNames.push(...value.split(/\s*;\s*/).filter(Boolean));
        break;
      case 'mature':
        mature = oneOf('Mature', ['yes', 'no'], { ...line, text: value }) === 'yes';
        break;
      default:
        if (/^#+\s/.test(line.text))
          fail(line, 'Start a title with exactly two signs: "## Title".');
        body.push(line.text);
    }
  }
  const shelf = header.kind === 'entry' ? 'entry' : header.grade;
  return {
    ...header,
    id: passageId(author.prefix, header.subject, shelf, title),
    title,
    questions,
    otherNames,
    mature,
    body: toMarkdown(body),
    source: author.source,
    place: heading!.place,
  };
}

/** Reads one lesson file. A mistake is thrown with its file and line. */
export function parseLessonFile({ path, text }: TextFile, author: Author): Draft[] {
  const lines = text
    .split(/\r\n?|\n/)
    .map((line, index) => ({ text: line.trim(), place: `${path}:${index + 1}` }));
  const garbled = lines.find((line) => line.text.includes('\ufffd'));
  if (garbled) fail(garbled, 'A character here could not be read. Save the file as UTF-8.');

  const start = lines.findIndex((line) => line.text !== '');
  const end = lines.findIndex((line, index) => index > start && line.text === '---');
  if (lines[start]?.text !== '---' || end < 0) {
    fail(lines[0]!, 'Start the file with its subject, grade and unit between two --- lines.');
  }
  const header = readHeader(lines[start]!, lines.slice(start + 1, end));

  const sections: Line[][] = [];
  for (const line of lines.slice(end + 1)) {
    if (TITLE.test(line.text)) sections.push([line]);
    else if (sections.length > 0) sections.at(-1)!.push(line);
    else if (line.text !== '') fail(line, 'Start each passage with a line like "## Title".');
  }
  if (sections.length === 0) fail(lines[end]!, 'Add a passage, starting with "## Title".');
  return sections.map((section) => readPassage(section, header, author));
}
