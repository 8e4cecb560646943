/** The spellings that English's regular endings could give a word. Not all of them exist. */
export function regularForms(word: string, part: string): string[] {
  if (part === 'noun') return [...withS(word), ...(word.endsWith('man') ? [men(word)] : [])];
  if (part === 'verb') return [...withS(word), ...withEnding(word, 'ed'), ...withIng(word)];
  if (part === 'adjective') return [...withEnding(word, 'er'), ...withEnding(word, 'est')];
  return [];
}

function men(word: string): string {
  return `${word.slice(0, -3)}men`;
}

function withS(word: string): string[] {
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}ies`];
  if (/(s|x|z|sh)$/.test(word)) return [`${word}es`];
  return /(o|ch)$/.test(word) ? [`${word}s`, `${word}es`] : [`${word}s`];
}

function withIng(word: string): string[] {
  if (word.endsWith('ie')) return [`${word.slice(0, -2)}ying`];
  if (/(y|[eoy]e|^be|inge)$/.test(word)) return [`${word}ing`];
  return withEnding(word, 'ing');
}

function withEnding(word: string, ending: string): string[] {
  if (word.endsWith('e')) return [word.slice(0, -1) + ending];
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}i${ending}`];
  const doubled = word + word.slice(-1) + ending;
  // One syllable always doubles (hopped); longer words go by their stress (visited, admitted).
  if (/^[^aeiou]*[aeiou][^aeiouwxy]$/.test(word)) return [doubled];
  return /[aeiou][^aeiouwxy]$/.test(word) ? [word + ending, doubled] : [word + ending];
}
