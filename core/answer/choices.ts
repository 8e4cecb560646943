/** A pasted question and its choices fit in this many characters. */
const LONGEST = 1500;

/** How the nth choice may be labelled: "B)", "(b)", "b.", "B:", "2)" or a bare "B". */
const LABELS = [
  (at: number) => `[([]?[${'abcdef'[at]}${'ABCDEF'[at]}](?:[)\\]]\\s*|[.:]\\s+| - )`,
  (at: number) => `[([]?${at + 1}(?:[)\\]]\\s*|\\.\\s+)`,
  (at: number) => `${at === 0 ? '(?<=[?:]\\s+|\\n)' : ''}${'ABCDEF'[at]}\\s+`,
];

/** With no labels, they are short lines below the question, or a list that follows it. */
const LINES = /^([^]*[?:_])((?:\n[^\n?]{1,60}){3,6})$/;
const LIST =
  /^([^]*\b(?:which|except|(?:what|who)(?=.* or ))\b[^?:]*[?:])((?:[^,?:]{1,40},){2,5}[^,?:]{1,80})\??$/i;

const NO_CHOICE = /^(?:(?:all|none) of (?:the above|these|them)|both\b.*|neither\b.*)?$/i;

const POINTS_AT_CHOICES =
  /\b(?:the following|of these|below)\b|^(?:all|each|every)\b.*\bexcept\W*$/i;

const GROUP =
  /^which (?:\w+ ){0,4}?(?:(?:is|was) +(?:an example of(?: an?)?|an?|one of)|(?<=(?:following|these) )(?:are|were)) (\w+(?: \w+){0,2})$/;

/** "But not" and "why not" belong to what is asked. These turn the question around. */
const REVERSES =
  /\bexcept\b(?=\W*(?:for|which(?: one)?)?\W*$)|(?<=\b(?:which|what|who)\b(?:(?!\b(?:but|if|when|why|that|because)\b)[^.?])*)(?:\bnot\b|n['’]t\b|(?<=\b(?:is|are|was|does|do|did))nt\b|(?<=can)not\b|\bnever\b|\bleast(?= likely)|\b(?:false|incorrect|untrue)\b(?=\W*$| about))/i;

export interface TestQuestion {
  /** The question without its choices. */
  stem: string;
  choices: string[];
}

function cutAtLabels(text: string, label: (at: number) => string): string[] {
  const pieces = [text];
  for (let at = 0; at < 6; at++) {
    // The stem may hold a "1." or an "A." of its own, so the first label is the last that could be.
    const before = at === 0 ? '[^]*' : '[^]*?';
    const next = at === 0 ? `(?=[^]*\\s${label(1)})` : '';
    const cut = new RegExp(`^(${before}[\\s?:])${label(at)}${next}([^]*)`).exec(pieces[at]!);
    if (!cut) break;
    pieces.splice(at, 1, cut[1]!, cut[2]!);
  }
  return pieces;
}

function cutList(text: string): string[] {
  const [, above, lines] = LINES.exec(text.replace(/\s*\n\s*/g, '\n')) ?? [];
  if (above && lines) return [above, ...lines.trim().split('\n')];
  const [, before, list] = LIST.exec(text) ?? [];
  return before && list ? [before, ...list.split(/,(?: or | and )?| or /)] : [text];
}

/** Parts a multiple-choice question from its choices. Any other question has none. */
export function splitChoices(question: string): TestQuestion {
  const text = question.slice(-LONGEST).trim();
  const labelled = LABELS.map((label) => cutAtLabels(text, label)).find((cut) => cut.length > 3);
  const [stem = '', ...choices] = labelled ?? cutList(text);
  return {
    stem: stem.replace(/^\d{1,3}[.)]\s+(?=\p{L}{2})/u, '').trim(),
    choices: choices.map((choice) => choice.trim()).filter((choice) => !NO_CHOICE.test(choice)),
  };
}

/** What all the choices but one have in common, if the question asks for the odd one out. */
export function sharedBy({ stem, choices }: TestQuestion): string | null {
  if ((choices.length === 0 && !POINTS_AT_CHOICES.test(stem)) || !REVERSES.test(stem)) return null;
  return stem
    .replace(REVERSES, '')
    .replace(/\b(?:all|each) of (?=the following|these)/i, 'which of ');
}

/** "Mammal", from the plain wording of "Which of these is a mammal?" */
export function groupIn(wording: string): string | undefined {
  return GROUP.exec(wording)?.[1];
}
