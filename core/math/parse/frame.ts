function anyOf(...patterns: string[]): string {
  return `(?:${patterns.join('|').replace(/ /g, '\\s+')})`;
}

// A label is never followed by an operator: `(5) × 3` and `(a) + 2 = 5` are all math.
const NO_OPERATOR_NEXT = String.raw`(?!\s*(?:$|[+*×·/÷^=)!%²³]|x\s+[\d(]))`;
const LABEL = new RegExp(
  String.raw`^\s*` +
    anyOf(
      String.raw`(?:q|question|problem|exercise|ex|example|no|item|#)\.?\s*#?\d{1,3}[a-z]?(?:\s*[:)]|\.(?!\d)|(?=\s))`,
      String.raw`(?:\d{1,3}[a-z]?|[a-z]|[ivx]{2,4})\.?\)`,
      String.raw`(?:\d{1,3}[a-h]?|[a-z]|[ivx]{2,4})\.(?=\s)`,
      String.raw`\((?:[a-l]|v|[ivx]{2,4})\)(?=[\s\d])(?!\s*[-−–]\s)`,
      String.raw`\d{1,3}:(?=\s[^:]*=[^:/]*$)`,
      String.raw`[([]\d{1,3}[)\]](?=\s+[\da-z])(?!\s+(?:times|plus|minus|divided|over|mod|of|squared|cubed)\b)`,
    ) +
    NO_OPERATOR_NEXT,
  'i',
);

const POLITE = anyOf('please|pls|plz|thanks|thank you|thx|hey|hi|hello|ok|okay|so');
const WHAT_IS = anyOf(
  "(?:what|wat|wut|wht)(?:['’]?s| is| does| are)",
  'how (?:much|many) (?:is|are)',
);
const COMMAND = anyOf(
  'solve|simplify|evaluate|calculate|calc|compute|find|determine|reduce|expand|convert|write|express|answer',
  '(?:work|figure) out',
);
const THE_UNKNOWN = '(?:(?:the values? of )?[a-z]|the number)';

const OPENING = new RegExp(
  String.raw`^\s*` +
    anyOf(
      String.raw`${anyOf(WHAT_IS, COMMAND)} ${THE_UNKNOWN}(?:\s*(?:,|:(?=\s))| (?:if|when|in|given(?: that)?|such that|so that|where)\b)`,
      String.raw`for [a-z](?=\s*[:,.;]|\s+[\w(\[|√½]|\s+[-−–]\S)`,
      anyOf(
        POLITE,
        WHAT_IS,
        COMMAND,
        '(?:can|could|will|would) (?:you|u)',
        'how (?:to|(?:do|can|would) (?:i|you|u|we))(?: do)?',
        '(?:i need )?help(?: me)?(?: with| to)?',
        '(?:tell|show|give) me',
        'do (?:you|u) know',
        '(?:the )?(?:value|answer|result|solutions?|roots) (?:of|to|for)',
        '(?:the |this )?(?:following |linear |quadratic )?(?:equation|expression|proportion|fraction|problem)',
        'the following|this|if|when|and check|given(?: that)?',
        'by factor(?:ing|ising|izing)',
      ) + String.raw`(?![a-z])`,
    ) +
    String.raw`(?:\s*(?:[:,;]|\.(?!\d)))?`,
  'i',
);

const CLOSING = new RegExp(
  String.raw`(?:[,.;:]\s*|\s)\(?` +
    anyOf(
      POLITE,
      `(?:then )?${anyOf(WHAT_IS, COMMAND)}(?: for)? ${THE_UNKNOWN}(?: equal)?`,
      'for (?:me|[a-z])',
      '(?:is )?equals?(?: to)?(?: what)?',
      'is(?: what)?',
      '(?:as|to|into|in) (?:an? )?(?:decimal|(?:improper )?fraction|mixed number)',
      '(?:in|to) (?:its )?(?:lowest terms|simplest form)',
      'by factor(?:ing|ising|izing)',
      'by completing the square',
      '(?:using|with|by) the quadratic formula',
      'step by step',
      '\\d+ (?:marks?|points|pts)',
      '(?:and )?(?:show|with) (?:your |the |all )?(?:steps|work|working)',
    ) +
    String.raw`\)?$`,
  'i',
);

/** The end of `2x = 4, x = ___`. */
const BLANK_FOR_LETTER = /(=[^=]*?)[\s,;.]+[a-z]\s*=[\s?_□☐▢.…]*$/i;
const ANSWER_BLANK = /=[\s?_□☐▢.…]*$/;
// A question mark after an operator is a number to find, as in `12 = 5 + ?`.
const END_MARK = /([^-−–+*×/÷:\s.?])\s*(?:\?+|\.)$/;
const TIMES_A_BLANK = /=.*\d\s+x\s+\?$/;

function trimEnd(text: string, hasWords: boolean): string {
  let rest = text.trimEnd();
  if (!hasWords && /[\d)]$/.test(rest)) return rest;
  rest = rest.replace(BLANK_FOR_LETTER, '$1').replace(ANSWER_BLANK, '');
  if (!TIMES_A_BLANK.test(rest)) rest = rest.replace(END_MARK, '$1');
  if (hasWords) rest = rest.replace(CLOSING, '');
  return rest === text ? text : trimEnd(rest, hasWords);
}

function blank(found: string): string {
  return ' '.repeat(found.length);
}

function blankOpening(text: string): string {
  const rest = text.replace(OPENING, blank);
  return rest === text ? text : blankOpening(rest);
}

/**
 * Takes away what surrounds a problem: its exercise label, instructions and a trailing `= ?`.
 * The start is overwritten with spaces, so an error still points at the right place.
 */
export function stripFrame(text: string): string {
  const hasWords = /[a-z]{2}(?![a-z(])/i.test(text);
  const body = trimEnd(text, hasWords).replace(LABEL, blank);
  return hasWords ? blankOpening(body) : body;
}

const HAS_COMMAND = new RegExp(
  `\\b${anyOf(COMMAND, 'decimal|fraction|mixed number|lowest terms|simplest form|equals?')}\\b|=`,
  'i',
);

/** Whether the text says outright that it wants something worked out. */
export function asksToWorkOut(text: string): boolean {
  return HAS_COMMAND.test(text);
}
