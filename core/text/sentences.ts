const ENDING = /[.!?]["”’)]*\s+(?=["“‘(¿¡*]*[\p{Lu}\d])/gu;
const ABBREVIATION =
  /(?:^|[\s("*])(?:Mr|Mrs|Ms|Dr|St|Mt|Jr|Sr|Gen|Rev|Prof|vs?|e\.g|i\.e|U\.S|P\.S|\.\.)\.$/;
const INITIAL = /(?:^|[\s(*.])\p{Lu}\.$/u;
/** After a lone capital ("vitamin C.", "John F.") only a word like these opens a sentence. */
const OPENER =
  /^(?:A|An|The|It|Its|In|On|At|If|For|So|But|This|That|These|They|Then|There|Each|When|You|We|He|She|His|Her|To|Some|Many|Most|Both|One|Use|With|By|After)\s/;

function endsSentence(before: string, after: string): boolean {
  if (ABBREVIATION.test(before) || (/\bNo\.$/.test(before) && /^\d/.test(after))) return false;
  return INITIAL.test(before) || /\d!$/.test(before) ? OPENER.test(after) : true;
}

/** The sentences of a text, in order. A line break always ends one. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  for (const line of text.split('\n')) {
    let start = 0;
    for (const { 0: ending, index } of line.matchAll(ENDING)) {
      const next = index + ending.length;
      const before = line.slice(Math.max(start, index - 8), index + 1);
      if (!endsSentence(before, line.slice(next, next + 8))) continue;
      sentences.push(line.slice(start, next));
      start = next;
    }
    sentences.push(line.slice(start));
  }
  return sentences.map((sentence) => sentence.trim()).filter(Boolean);
}

export function countWords(text: string): number {
  return text.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word)).length;
}
