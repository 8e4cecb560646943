/** "1.", "2)", "(3)", "Q4", "Question 5" or "Question:", but not the start of 1.5 or 12:30. */
const NUMBER =
  /^(?:(\d{1,3}) ?(?:\)|\.(?!\d))|\((\d{1,3})\)(?=\s|$)(?!\s+[-−+×÷=]\s)|(?:Q\.?|Question|Problem|#) ?(\d{1,3})\b(?!\.\d)[.):]?|Question:)\s*/;
const OPTION = /^(?:\(?[a-h]\)|[a-h]\.)(?:\s|$)/i;
const BULLET = /^[•◦▪●■*–-](?:\s|$)/;
const ANSWER_BLANK = /(?<=[=?])[\s_]+$/;

const LONGEST_QUESTION = 1000;

export interface Question {
  number: number;
  /** Without its number, which a solver would take for part of the sum. */
  text: string;
}

export function asQuestion(line: string): Question | null {
  const match = NUMBER.exec(line);
  if (!match) return null;
  return {
    number: Number(match[1] ?? match[2] ?? match[3] ?? 1),
    text: line.slice(match[0].length),
  };
}

export function startsListItem(line: string): boolean {
  return [NUMBER, OPTION, BULLET].some((marker) => marker.test(line));
}

/** `start` and `end` are where its text lies in the worksheet's. */
export type FoundQuestion = Question & { start: number; end: number };

/** A worksheet's numbered questions, each with its choices. */
export function findQuestions(text: string): FoundQuestion[] {
  const questions: FoundQuestion[] = [];
  let open: FoundQuestion | null = null;
  for (const { 0: raw, index } of text.matchAll(/^.*$/gm)) {
    const line = raw.trim().replace(ANSWER_BLANK, '');
    const end = index + raw.indexOf(line) + line.length;
    const started = asQuestion(line);
    if (started) {
      open = { ...started, start: end - started.text.length, end };
      questions.push(open);
    } else if (open && continues(open.text, line)) {
      open.text = `${open.text}\n${line}`.trim();
      open.end = end;
    } else {
      open = null;
    }
  }
  return questions.filter((question) => /[\p{L}\p{N}]/u.test(question.text));
}

export function withCorrection(
  text: string,
  { start, end }: FoundQuestion,
  corrected: string,
): string {
  return text.slice(0, start).replace(/\S$/, '$& ') + corrected.trim() + text.slice(end);
}

/** After a finished sentence, a line that is no choice and asks nothing is the next heading. */
function continues(question: string, line: string): boolean {
  return (
    line !== '' &&
    question.length < LONGEST_QUESTION &&
    (OPTION.test(line) || line.endsWith('?') || /(?:^|[\p{L},:])$/u.test(lastAsked(question)))
  );
}

function lastAsked(question: string): string {
  return question.split('\n').findLast((line) => !OPTION.test(line)) ?? '';
}

/** What to hand to Ask or the Solver: a lone question goes without its number. */
export function textToSend(text: string): string {
  const trimmed = text.trim();
  return (findQuestions(trimmed).length === 1 && asQuestion(trimmed)?.text) || trimmed;
}

/** Whether there is anything to pick: a lone question that is the whole text leaves no choice. */
export function offersChoice(text: string, questions: readonly FoundQuestion[]): boolean {
  return questions.some(({ start }) => text.slice(0, start).trim().includes('\n'));
}
