/** What each kind of slip costs. Children mostly get vowels, doubles and silent letters wrong. */
const COST = { other: 1, vowel: 0.7, alike: 0.5, swap: 0.5, double: 0.3, quiet: 0.6 };

/** Leaving a letter out is commoner than adding one. */
const EXTRA_LETTER = 0.2;

const VOWELS = 'aeiouy';
const QUIET = 'aeiouyghrw';
const SOUND_ALIKE: Record<string, string> = {
  a: 'e',
  b: 'd',
  c: 'ksq',
  d: 'b',
  e: 'ai',
  f: 'vp',
  g: 'j',
  i: 'ey',
  j: 'g',
  k: 'cq',
  m: 'n',
  n: 'm',
  o: 'u',
  s: 'czxt',
  t: 'd',
  u: 'aow',
  v: 'f',
  w: 'u',
  y: 'i',
  z: 's',
};

/** The cost of writing `typed` for `meant`: an edit distance in which likely slips are cheap. */
export function slipCost(typed: string, meant: string): number {
  const missing = Array.from(meant, (_, at) => gapCost(meant, at));
  let before: number[] = [];
  let above = [0];
  for (const cost of missing) above.push(above.at(-1)! + cost);

  for (let i = 0; i < typed.length; i++) {
    const extra = gapCost(typed, i) + EXTRA_LETTER;
    const row = [above[0]! + extra];
    for (let j = 0; j < meant.length; j++) {
      const swapped = i > 0 && j > 0 && typed[i] === meant[j - 1] && typed[i - 1] === meant[j];
      row.push(
        Math.min(
          above[j]! + changeCost(typed[i]!, meant[j]!),
          above[j + 1]! + extra,
          row[j]! + missing[j]!,
          swapped ? before[j - 1]! + COST.swap : Infinity,
        ),
      );
    }
    before = above;
    above = row;
  }
  return above.at(-1)!;
}

function gapCost(word: string, at: number): number {
  if (word[at] === word[at - 1] || word[at] === ' ' || word[at] === "'") return COST.double;
  return QUIET.includes(word[at]!) ? COST.quiet : COST.other;
}

function changeCost(typed: string, meant: string): number {
  if (typed === meant) return 0;
  if (VOWELS.includes(typed) && VOWELS.includes(meant)) return COST.vowel;
  return SOUND_ALIKE[typed]?.includes(meant) ? COST.alike : COST.other;
}

/** Every text that is one added, dropped, changed or swapped letter away. */
export function oneSlipAway(text: string, alphabet: string): string[] {
  const near: string[] = [];
  for (let at = 0; at <= text.length; at++) {
    const head = text.slice(0, at);
    const tail = text.slice(at);
    const rest = tail.slice(1);
    for (const letter of alphabet) near.push(head + letter + tail, head + letter + rest);
    near.push(head + rest, head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
  }
  return near;
}
