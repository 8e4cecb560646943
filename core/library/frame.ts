/** Ways of asking that say nothing of the topic. What a pattern captures is kept. */
const FRAMES = [
  /^(what (?:do|does|did) .+ )(?:mean|believe|think|say|stand for)(?: by| about| in|$)/,
  /^(what do(?:es)? it )mean\b/,
  /^((?:in )?what )(?:year|happen(?:s|ed)(?= (?:in|during|at|on)\b))\b/,
  /^(why do )(?:scientists|\w+(?:ists|ers|ians)|people|we) (?:think|believe|say)\b/,
  /^(how do(?:es)? .+ )work$/,
  /^(what (?:is|are|was|were) .+ )(?:known|famous|used) for$/,
  /^((?:what is )?(?:the )?)(?:meaning of|definition of|summary of|summarize|define|list|name(?= the| an? | one| two| three| some))\b/,
  /^(\w+(?: \w+)?) (?:meaning|definition|facts|summary)$/,
  /\b((?:what|which) )(?:(?:kind|type|sort) of|(?:one )?of (?:the following|these)(?: statements)?|statement|(?:term|name|word) (?:is|was) (?:given|used))\b/,
  /\b(what is the )(?:(?:name|term|word) (?:for|given to)|name of)\b/,
  /()\b(?:differences? between|(?:what is the )?difference$(?<=(?:vs|and|or) .*)|do (?:you|we) call|called|(?:known|classified|described) as|an example of|the word(?= \w+(?: mean|$)))\b/g,
  /()\b(?:most likely|mainly|best (?:describes|explains)|would best|(?<=the )main(?! (?:ideas?|characters?|clauses?|sequence|verbs?))|a student|in order(?= to)|according(?= to)|takes? place|during|something|really|vs|versus)\b/g,
];

/** A question's words without its frame, so that "what does sum mean" is about "sum" alone. */
export function withoutFrame(words: string[]): string[] {
  // A small word takes the frame's place, so that the words on either side do not become neighbours.
  return FRAMES.reduce((text, frame) => text.replace(frame, '$1 is '), words.join(' '))
    .split(' ')
    .filter(Boolean);
}
