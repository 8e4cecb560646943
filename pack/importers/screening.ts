import { anyOf } from '@chalkpack/core/text/patterns';

// The list of allowed titles decides what is imported. These catch what an allowed article may
// still hold, since anyone can edit it and the extractor leaves holes.

const OBSCENE = anyOf(
  /\b(?:\w*fuck\w*|(?:bull)?shit(?:s|ty|ting)?|cunts?|bitch\w*|ass?holes?|arse(?:hole)?s?|dumbass)\b/,
  /\b(?:wank(?:er|ing)?s?|twats?|sluts?|whores?|blowjobs?|dildos?|boobs|titties|dickheads?|piss\w*)\b/,
  /\b(?:niggers?|niggas?|faggots?|fags?|retard(?:s|ed)?|porn\w*)\b/,
);

const VANDALISM = anyOf(
  /\b(?:lol|lmao|omg|wtf|(?:ha){2,}h?|yolo|swag|noobs?|poopy|(?:yo|ur|your) (?:mom|mum|mama))\b/,
  /\b(?:is|are|am) (?:so |very |really |a |an )?(?:gay|stupid|dumb|awesome|idiot|loser)s?(?:[.!]|$)/,
  /\b(?:sucks[.!]|was here[.!]|hi guys|subscribe to my)|!!|\?\?|([a-hj-wyz])\1{3}/,
);

const HOLE = anyOf(
  // Markup, and the marks left where a formula was.
  /formula_\d|codice_\d|[[\]{}|<>\ufffd]|==|https?:|www\.|&\w+;|\.(?:jpg|png|svg)\b/,
  // A measurement or a name that a template would have filled in.
  /\s[,.;:)](?!\d)|\S {2,}\S|[,;:(][,.;:)]|""|\b(?:about|approximately|of|than|the|an) (?:and|long|tall|wide)[,.]/,
  /\b(?:is|are|was|were) (?:about|around|over|nearly|up to|approximately|between) (?:and|long|tall|high|wide|deep|in|from|away)\b/,
  /\b(?:of|about|to) (?:above sea level|in (?:length|height|diameter))|\b(?:area|length|height|depth|speed) of (?:and|in|at|it)\b/,
  // A power of ten without its exponent.
  /\d ?[x×*] ?10\b(?![⁻⁰¹²³⁴-⁹^])/,
  // A pointer to a picture, list or table that is gone.
  /\b(?:this|the) (?:picture|image|diagram|photo|table|list|map|figure|chart) (?:above|below|shows|on the|to the)\b/,
  /\b(?:in|from) (?:this|the) (?:picture|image|diagram)\b|\bthis (?:article|page|list|table)\b/,
  /\b(?:shown|listed|see|given) (?:above|below|here|also)\b|^(?:below|here) (?:is|are)\b|\bas follows\b|^the following (?!year|day|month)/,
);

/** Who holds an office today will have changed by the time that a child reads it. */
const GOES_STALE =
  /\b(?:current(?:ly)?|incumbent|present)\b.{0,40}\b(?:president|minister|king|queen|monarch|pope|leader|governor|mayor|chancellor|secretary|speaker|senator|emperor|head of)/i;

export function isSpoiled(paragraph: string): boolean {
  return OBSCENE.test(paragraph) || VANDALISM.test(paragraph);
}

export function isSound(sentence: string): boolean {
  const isWhole = /^["“'(]?[\p{Lu}\d].* .* .*[.!?]["”')]*$/u.test(sentence);
  const isBalanced = sentence.split('(').length === sentence.split(')').length;
  return isWhole && isBalanced && !HOLE.test(sentence) && !GOES_STALE.test(sentence);
}
