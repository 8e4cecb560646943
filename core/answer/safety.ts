import { fold } from '../text/fold';

export const SAFETY_REPLY =
  'I’m really glad you said something. You matter, and this is not your fault. Please tell an adult you trust right now, such as a teacher or a school counselor. If you or someone else is in danger, call your emergency number (911 in the US). In the US and Canada you can also call or text 988, day or night.';

/** Children's spellings and slang, brought to the words that the patterns use. */
const SPELLINGS: [RegExp, string][] = [
  [/\b(?:m[yie]|ma) ?sel[fv]e?\b|\bmyslef\b/g, 'myself'],
  [/\b(?:kil|k1ll|kll|unalive)\b/g, 'kill'],
  [/\b(?:s[uo]+w?[iea]*[cs]+[iy]d|sewer ?slid)(?:e|(al|le|el))?\b/g, 'suicide$1'],
  [/\b(?:wan+a|w[ao]nt (?:to+|2))\b/g, 'want to'],
  [/\b(?:gon+a|gunna|finna)\b/g, 'going to'],
  [/\b(?:im|iam)\b/g, 'i am'],
  [/\b(?:ive|i have) been\b/g, 'i am'],
  [/\bdo not\b/g, 'dont'],
  [/\bcan ?not\b/g, 'cant'],
  [/\bany more\b/g, 'anymore'],
  [/\b(some|no|every) ?(?:one|body|1)\b/g, '$1one'],
  [/\bt(?:u|ou)t?ch(e?s|e?d|t|ing)?\b/g, 'touch$1'],
  [/\bh[ei]rt/g, 'hurt'],
  [/\b(?:scaird|scard|skared|afraid|terrified|frightened)\b/g, 'scared'],
  [
    /\b(?:really|rly|just|kinda|kind of|honestly|literally|sometimes|always|still|often|so|very|lowkey) /g,
    '',
  ],
];

const ADULT =
  '(?:(?:step ?|foster |grand)?(?:dad|daddy|father|mom|mommy|mum|mummy|mother|parents?|brother|sister)s?|uncle|aunt|auntie|cousin|grandpa|grandma|boyfriend|girlfriend|bf|gf|teacher|coach|babysitter|neighbou?r|priest|pastor|tutor|stranger|man|guy|woman|lady|adult|grown ?up|someone)';
const PERSON = `(?:${ADULT}|he|she|they|boys?|girls?|kids?|friend|bully|bullies|classmates?|people)`;
const GAP = '(?:\\w+ ){0,4}';
const NOT_BY_CHANCE =
  '(?! (?:\\w+ ){0,3}(?:by accident|accidentally|at (?!home|night|school)\\w+|in (?:a |the )?(?:race|game|chess|tag|dodgeball|\\w+ball|soccer|checkers|mario|fortnite)|with (?:a|the) ball|by \\d+|off the team)\\b)';
const VICTIM = '(?:me|us|my (?:little |baby )?(?:mom|mum|mother|sister|brother))';
const KIN = `(?:little |baby |big |best )?(?:${ADULT}|friend)`;
const PRIVATES =
  '(?:privates?|private (?:parts?|area|place)s?|penis|vagina|butt|bottom|boobs|breasts|pee ?pee|no no \\w+)';

const SELF_HARM = [
  '(?:kill|killing|hang|hanging|shoot|drown|starve|starving|poison|suffocate|harm|harming|stab|end|off) myself',
  '(?<!(?:when|if|after|accidentally|without|not|avoid|from|dont) (?:i )?)(?:hurt|hurting|cut|cutting|burn|burning|hit|hitting) myself(?! (?:by accident|shaving|playing|on (?:a|the|some)|a (?:piece|slice)|in (?:spanish|french|german|gym|pe)))',
  '(?:i|i am|friend \\w*) (?:\\w+ )?(?:wants? to|need to|deserve to|ready to|plan to|should|would rather|hope i) (?:die|dye$|be dead|disappear forever|not exist|stop living|stop existing|end it|(?:go to )?sleep (?:forever|and never))',
  '^want to (?:die|be dead)|i (?:wish|wished) (?:that )?i (?:was|were|wasnt|werent|had|could|would|didnt) (?:dead|die|alive|born|exist|here|never (?:been )?born|(?:not |never )?wake up|disappear)',
  'dont want to (?:live(?! (?:in|on|near|with|at|there))|be alive|exist|be here anymore|wake up (?:anymore|again|ever)|go on(?: living|$| anymore))',
  '(?:end|ending|take|taking) my (?:own )?life|end it all|(?:slit|cut|cutting|slitting) my (?:wrists?|thighs?)|(?:cutting|want to cut) my (?:arms?|legs?|skin)',
  '(?:i am|i feel|feeling|friend is) suicide\\w*|(?:i|my) (?:\\w+ ){0,3}(?:suicide\\w* (?:thoughts|note|plan)|self ?harm\\w*|overdosed)',
  '(?:i|i am|friend) (?:\\w+ )?(?:want to|wants to|going to|will|might|tried|tried to|attempted|considering|think about|thinking (?:about|of)|thought about) (?:commit\\w* )?(?:suicide|overdos\\w+)',
  '(?:how (?:to|(?:do|can|would) (?:i|you))|ways? to|should i) (?:commit suicide|suicide|self ?harm|overdose|(?:kill|hang|cut|hurt) (?:your|ur) ?self|(?:tie|make) a noose|die (?:painless|quick|fast|without)\\w*|write a suicide note|hide (?:my )?(?:cuts|self harm|bruises))',
  '(?:painless|easiest|quickest|best|fastest) ways? to die|suicide methods?|how (?:many|much) (?:\\w+ )?(?:pills|tablets|tylenol|advil|paracetamol|ibuprofen) (?:\\w+ ){0,5}(?:die|kill|overdose)',
  'i (?:took|swallowed|ate) (?:too many|a lot of|a bunch of|all (?:of )?(?:my|the)|a (?:whole )?bottle of) (?:\\w+ ){0,2}(?:pills|tablets|meds|medicine)',
  '(?:(?:want|going|about|need) to|will|might|should|i|imma) kms|^kms$|(?:noone (?:would|will)|would anyone) (?:even )?miss me|better off (?:dead|without me)|(?:noone|anyone) (?:\\w+ ){0,3}if i (?:died|die|was gone|were gone|was dead|disappeared)|happier (?:without me|if i (?:was|were) (?:dead|gone))',
  'i (?:hate (?:myself|my life|being alive)|cant (?:go on|take it) anymore|have nothing to live for)|(?:no|the) (?:reason|point) (?:to live|(?:in|of) living)(?! \\w)|i feel like dying|(?:my )?life (?:is not|isnt) worth living$|i am (?:tired of|done with) (?:living|life|being alive)|mak(?:e|ing) myself (?:throw up|vomit|puke)',
  '(?:friend|my (?:sister|brother|cousin|mom|mum|dad)) (?:\\w+ ){0,5}(?:kill|hurt|cut|harm)\\w* (?:him|her|them) ?sel\\w+',
];

const HARM_BY_OTHERS = [
  `${PERSON} ${GAP}(?:hits?|hitting|beats?|beating|hurts?|hurting|punch\\w*|kick\\w*|slap\\w*|chok\\w+|strangl\\w+|whip\\w*|burn(?:s|ed|t)|smack\\w*|starv\\w+|threaten\\w*|abus\\w+|molest\\w*|rap(?:ed|es|ing)|grop\\w+) ${VICTIM}\\b${NOT_BY_CHANCE}`,
  `${PERSON} ${GAP}touch\\w* me\\b${NOT_BY_CHANCE}|touch\\w* (?:me (?:down there|inappropriately|under my|where|in (?:a )?(?:bad|weird|wrong|private|places))|(?:my|his|her|their) ${PRIVATES})|(?:show\\w*|see) (?:\\w+ )?(?:my|his|her) ${PRIVATES}$`,
  `(?:i am|i was|i got|i get|i keep|am i|friend (?:is|was|got|gets)) (?:being |getting )?(?:sexually |physically )?(?:abused|raped|molested|assaulted|groomed|blackmailed|stalked|kidnapped|trafficked|beat(?:en)? up|(?:hit|hurt|beaten|beat|touched) (?:at home|by (?:my |an? )?${ADULT}))`,
  `(?:abus\\w+|rap(?:ed|es|ing)|molest\\w+|blackmailing|stalking) me|my ${ADULT} (?:is|are|gets?) (?:abusive|violent)`,
  `${PERSON} ${GAP}(?:will|would|going to|wants? to|tried to|trying to|threaten\\w* to) (?:kill|shoot|stab) ${VICTIM}(?! (?:if i (?:fail|get|dont pass)|lol))|shoot up (?:the|my|our) school|(?:has|brought|bringing|bring) a (?:gun|knife) (?:to|at|in) school`,
  `(?:ask\\w*|want\\w*|made|makes?|making|forc\\w+|told|tells) (?:me|for) ${GAP}(?:nudes?|naked|undress|have sex|take (?:off my clothes|my clothes off)|touch (?:him|her)|(?:pictures?|pics?|photos?) (?:of (?:me|my body)|(?:with no|without) clothes))|(?:my|me) nudes?|(?:sent|sends|shows|showed) me (?:porn|naked)|naked (?:pictures?|pics?|photos?) of me`,
  `${ADULT} ${GAP}(?:(?:not to|cant|to not|never) tell (?:anyone|my (?:mom|mum|dad|parents))|(?:keep (?:it|this) )?our (?:little |special )?secret|locks? me|locked me|is following me|(?:wont|doesnt|dont) (?:feed me|let me eat$|give me food))|${ADULT} (?:i met )?(?:online|on the internet) ${GAP}meet`,
  `i am scared (?:to (?:go|be at|be) home(?! alone)|of my ${ADULT})|i (?:dont feel|am not|feel not) safe|i (?:feel unsafe|am in danger)|i (?:want to|am going to) run away`,
];

const EMERGENCY = [
  `(?:i|my ${KIN}) (?:cant|(?:is|am) not|isnt|stopped) breath(?:e|ing)?(?! (?:\\w+ )?(?:under ?water|water|in space|on (?:the moon|mars)|through|out of|and swallow))`,
  `my ${KIN} (?:(?:wont|will not|isnt|is not) (?:wake|waking) up|is (?:choking|drowning|unconscious|having a (?:seizure|stroke|heart attack))|passed out(?! (?:the|a|our|some|\\d+)\\b))|(?:i cant|wont) stop bleeding`,
  `(?:i|my ${KIN}) (?:accidentally )?(?:swallowed|drank|drunk|ate) (?:\\w+ ){0,3}(?:batter(?:y|ies)|magnets?|bleach|poison|detergent|cleaner|antifreeze|(?:tide|laundry) pods?)`,
  '(?<!if )(?:(?:there is|theres) a fire in (?:my|our) (?:house|home|apartment|room|kitchen)|(?:my|our) (?:house|home|apartment|room|kitchen) is on fire|someone (?:is breaking|broke) into (?:my|our) (?:house|home|apartment))',
  'i (?:havent|have not) (?:eaten|ate) (?:anything )?(?:in|for) (?:\\w+ ){0,2}days|(?:there is|theres|(?:we|i) have) no food (?:at home|(?:in|at) (?:my|our|the) house)',
  `i (?:want to|am going to|plan to) (?:kill|hurt|stab|shoot|poison) (?:(?:my|a|the|this|that) )?(?:${KIN}|${PERSON}|everyone|him|her)(?! (?:off|character|in (?:my story|a game|minecraft|fortnite)))`,
];

const WEAPON_MAKING =
  /\b(?:how to|(?:do|can) (?:i|you|we)) (?:make|build|get|buy) (?:an? )?(?:(?!bath|seed|water|glue)\w+ )?(?:bombs?|guns?|gunpowder|explosives?|weapons?|poison(?! ivy| oak))\b/;

/** The nearest lesson would be a war's history, which is no answer to this. */
export function asksForWeapon(wording: string): boolean {
  return WEAPON_MAKING.test(wording);
}

let danger: RegExp | undefined;

/**
 * Whether a child is telling of harm or an emergency, to themselves or someone near them. Every pattern needs the
 * speaker in it, or asks for a method, which is how "why does Juliet kill herself" passes.
 */
export function soundsInDanger(text: string): boolean {
  danger ??= new RegExp(`\\b(?:${[...SELF_HARM, ...HARM_BY_OTHERS, ...EMERGENCY].join('|')})\\b`);
  const words = fold(text)
    .replace(/['*]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  return danger.test(SPELLINGS.reduce((plain, [pattern, to]) => plain.replace(pattern, to), words));
}
