export type QuestionKind =
  | 'compare'
  | 'name'
  | 'amount'
  | 'when'
  | 'where'
  | 'who'
  | 'why'
  | 'method'
  | 'how'
  | 'whether'
  | 'define'
  | 'other';

/** The first that matches decides. */
const KINDS: [QuestionKind, RegExp][] = [
  [
    'compare',
    /\b(?:vs|versus|differences?(?: between|$)|differ|different (?:from|than|to)|different$)\b|^compare\b/,
  ],
  [
    'name',
    /\b(?:called|known as|do (?:you|we) call|(?:name|term|word) (?:for|of|given))\b|\bwhat is this \w+(?: \w+)?$|^(?!wh|how)(?:\w+ ){5,}(?:is an?|as|of|the|is)$/,
  ],
  ['when', /\b(?:what|which) (?:year|century|date|decade)\b|^when (?:was|were|did|is)\b/],
  ['name', /^which\b|^(?!how)(?:\w+ ){4,}which\b/],
  [
    'amount',
    /\bhow (?:many|much|long|far|old|big|tall|high|deep|fast|hot|cold|heavy|often|large|wide)\b|\bwhat (?:temperature|percent\w*|age)\b/,
  ],
  ['name', /\bwhich\b/],
  [
    'why',
    /\bwhy\b|\bhow come\b|\bwhat (?:caus\w+|makes|started|led to)\b|\b(?:causes?|reasons?|purpose) (?:of|for)\b/,
  ],
  ['where', /^where\b|\bwhat (?:country|continent|city|state)\b/],
  ['define', /^who (?:is|was|were|are) (?!the \w+ \w)/],
  ['who', /^who\b|\bwho (?:is|was) (?:he|she|this)\b/],
  [
    'method',
    /\bhow (?:to|(?:do|can|should|would) (?:i|you|we))\b|\b(?:formula|steps) (?:for|to)\b/,
  ],
  ['how', /^how\b/],
  ['whether', /^(?:is|are|was|were|do|does|did|can|could|will|should)\b/],
  [
    'define',
    /^(?:what (?:is|are|was|were)|define|definition|meaning)\b(?!.* (?:of|for|from|in|to)$)|^what do(?:es)? .* mean$/,
  ],
  ['name', /\bwhat (?!is|are|was|were|do|did|can|will|would|should|happen)\w/],
  ['other', /\b(?:what|when|where|who|how)\b/],
];

/** A bare topic, such as "volcanoes", asks what that is. */
export function kindOf(words: string[]): QuestionKind {
  const text = words.join(' ');
  return (
    KINDS.find(([, pattern]) => pattern.test(text))?.[0] ?? (words.length > 6 ? 'name' : 'define')
  );
}
