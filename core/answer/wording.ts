import { wordsOf } from '../library/terms';
import { anyOf } from '../text/patterns';

/** A question in a longer text is nearly always at its end. */
const LONGEST = 600;

const CHAT = new Map(
  `u you; r are; ur your; ya you; wat what; wut what; wht what; waht what; wot what; whats what is;
  wats what is; wuts what is; whatre what are; whos who is; hows how is; wheres where is; whens when is;
  whys why is; wen when; wer where; wy why; wich which; hw how; dose does; duz does; dus does; iz is;
  wuz was; teh the; da the; im i am; ive i have; abt about; bc because; cuz because; btwn between;
  diff difference; def definition; ppl people; idk i do not know; wanna want to; gonna going to;
  gimme give me; pls please; plz please; thx thanks`
    .split(/;\s*/)
    .map((pair) => [pair.slice(0, pair.indexOf(' ')), pair.slice(pair.indexOf(' ') + 1)]),
);

const SCHOOLWORK =
  '(?:\\w+ )?(?:homework|test|quiz|exam|project|essay|report|class|assignment|worksheet)';
const DUE = '(?: (?:is )?due)?(?: (?:tomorrow|today|tonight|next week|on \\w+day))?';

const OPENING = anyOf(
  /^(?:hi|hey|hello|yo|ok|okay|um+|uh+|so|wait|but|and|also|bro|omg|please|sorry|chalkpack|(?:quick |i have a )?question)\b(?! (?:in|vs|or|marks?|words?)\b)/,
  /^(?:can|could|will|would) (?:you|someone) (?:please )?(?=tell|explain|show|help|teach|give|describe|define|list|name|remind|summar|walk|go over)/,
  /^(?:(?:tell|teach|show|give|remind) (?:me|us)(?: (?:some |a few )?(?:more|facts|info|information|all|everything))?(?: about| on)?|explain(?: to me)?|describe|walk me through|go over|(?:i (?:need|want) )?(?:some |fun )?(?:facts|info|information) (?:about|on))\b/,
  /^(?:i need )?help(?: me)?(?: (?:with|on|understand|learn))?\b/,
  /^i (?:still |really |just )?(?:(?:(?:do|can) not|never) (?:really )?(?:get|understand|know|remember)|forgo?e?t|wonder|was wondering|am (?:so )?(?:confused|stuck) (?:about|on|by|with)|(?:want|need|would like) to (?:know|learn|understand)(?: about)?)\b/,
  /^(?:do you know|does any(?:one|body) know|true or false|what is the deal with|(?:my|our) teacher (?:asked(?: us| me)?|wants to know))\b/,
  new RegExp(
    `^(?:(?:i|we) (?:have|got) an?|(?:this is )?for (?:my|our|an?)) ${SCHOOLWORK}${DUE}(?: on| about)?\\b`,
  ),
);

const CLOSING = anyOf(
  /(?<!\b(?:(?:spanish|french|german|word) for|say|spell|meaning of|define) )\b(?:please|thanks|thank you|lol|again|anyways?|or what|asap|(?:to|for) me|for (?:kids|dummies|school)|help(?: me)?(?= please)|please help(?: me)?)$/,
  /\b(?:in (?:simple|easy|plain) (?:words|terms|english)|simply|like i am (?:\d+|five)|step by step|i (?:(?:do not|never) (?:get|understand) (?:it|them|this)|forgot|am confused))$/,
  new RegExp(
    `\\b(?:(?:its |it is )?for (?:my |our )${SCHOOLWORK}|for homework|(?:i|we) have an? ${SCHOOLWORK})${DUE}$`,
  ),
);

const SMALL_TALK =
  /^(?:hi|hey|hello|(?:good)?bye|thanks|thank you|please|help|yes|no|ok|how are you|what is up|good (?:morning|night))$/;

const PADDING =
  /\b(?:exactly|actually|basically|the heck|the hell)\b ?|\b(?:even|really) (?=(?:is|are|mean|work|do)\b)/g;

/** No lesson has the minutes in 6 hours, and one that has a 6 is about something else. */
const CONVERSION = /^(how many \w+ (?:(?:is|are) (?:there )?)?in)(?: \d+)+ ([a-z]+)$/;

/** Everyday ways to ask, each with the way that a lesson would. */
const REWORDINGS: [RegExp, string][] = [
  [/^(what|who|where) ((?:\w+ ){1,4})(is|are|was|were)$/, '$1 $3 $2'],
  [/^what ((?:\w+ ){1,4})means$/, 'what does $1mean'],
  [/^(?:were|wear) (?=do|does|did|is|are)/, 'where '],
  [/(?<=\b(?:do|does|is|are|in|of) )youre (?!mean|and|or|vs)(?=\w{3})/, 'your '],
  [/^what (do \w+s|does an? \w+) say$/, 'what sound $1 make'],
  [/^what noise\b/, 'what sound'],
  [/^who (?:came up with|thought up|thought of)\b/, 'who invented'],
  [/(?<=^how (?:to|\w+ (?:i|you|we)) )(?:figure|work) out(?= the| an?\b)/, 'find'],
  [/\bmade (?:up|out) of\b/, 'made of'],
  [/\bwhat do \w+(?:ists|ians|ers) call\b/, 'what do we call'],
  [/\bsaid to be$/, 'called'],
  [/(?<= or \w+) which (?:one )?(?:do i use|is (?:right|correct))$/, ''],
];

function strip(text: string, filler: RegExp): string {
  const shorter = text.replace(filler, '').trim();
  return shorter === text || shorter === '' ? text : strip(shorter, filler);
}

/** Lower-case words with chat spellings written out: "whats ur" gives "what is your". */
function spelledOut(question: string): string {
  const text = question
    .slice(-LONGEST)
    .toLowerCase()
    .replace(/\b(what|who|how|where|when|why)['’]s\b/g, '$1 is')
    .replace(/^\s*y (?=(?:do|does|did|is|are|r)\b)/, 'why ')
    .replace(
      /(^|\b(?:the|a|first|many|which|what|in|of|\d+(?:st|nd|rd|th)?|\w+est) )us\b/g,
      '$1usa',
    );
  return wordsOf(text)
    .map((word) => CHAT.get(word) ?? word)
    .join(' ');
}

/** A question's words without greetings and filler. "What a noun is" becomes "what is a noun". */
export function plainWording(question: string): string {
  const bare = strip(strip(spelledOut(question), OPENING), CLOSING)
    .replace(SMALL_TALK, '')
    .replace(PADDING, '')
    .replace(CONVERSION, '$1 a $2');
  return REWORDINGS.reduce((text, [pattern, to]) => text.replace(pattern, to), bare).trim();
}

const POINTS_BACK =
  /\b(?:its?|they|them|their|he|she|his|her|this|that|these|those|such|which)\b|^what \w+ the \w+$/i;

/** The first of two joined questions, or one that follows other talk and can stand alone. */
export function mainQuestion(text: string): string | undefined {
  const first = /^(.{8,200}?)(?:\?| and) (?:wh(?:at|o|y|en|ere)|how)\b/i.exec(text)?.[1];
  if (first) return first;
  const questions = text
    .slice(-LONGEST)
    .matchAll(/(?:[.!?,:\n]|\b(?:so|but))\s*((?:wh(?:at|o|y|en|ere|ich)|how)[^.!?\n]+)/gi);
  const last = [...questions].at(-1)?.[1];
  return last && !POINTS_BACK.test(last) ? last : undefined;
}
