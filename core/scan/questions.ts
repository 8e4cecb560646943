/** "1.", "2)", "(3)", "Q4" or "Question 5:", but not the start of 1.5 or 12:30. */
const NUMBER =
  /^(?:(\d{1,3}) ?(?:\)|\.(?!\d))|\((\d{1,3})\)(?=\s|$)|(?:Q\.?|Question|Problem|#) ?(\d{1,3})\b(?!\.\d)[.):]?)\s*/;
const OPTION = /^(?:\(?[a-h]\)|[a-h]\.)(?:\s|$)/i;
const BULLET = /^[•◦▪●■*–-](?:\s|$)/;
const ANSWER_BLANK = /(?<=[=?])[\s_]+$/;

export interface Question {
  number: number;
  /** Without its number, which a solver would take for part of the sum. */
  text: string;
}

export function asQuestion(line: string): Question | null {
  const match = NUMBER.exec(line);
  if (!match) return null;
  return { number: Number(match[1] ?? match[2] ?? match[3]), text: line.slice(match[0].length) };
}

export function startsListItem(line: string): boolean {
  return [NUMBER, OPTION, BULLET].some((marker) => marker.test(line));
}

/** A worksheet's numbered questions, each with its choices. */
export function findQuestions(text: string): Question[] {
  const questions: Question[] = [];
  let open: Question | null = null;
  for (const raw of text.split('\n')) {
    const line = raw.trim().replace(ANSWER_BLANK, '');
    const started = asQuestion(line);
    if (started) questions.push((open = started));
    else if (open && continues(open.text, line)) open.text = `${open.text}\n${line}`.trim();
    else open = null;
  }
  return questions.filter((question) => /[\p{L}\p{N}]/u.test(question.text));
}

/** After a finished sentence, a line that is no choice and asks nothing is the next heading. */
function continues(question: string, line: string): boolean {
  return (
    line !== '' &&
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
