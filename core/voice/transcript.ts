/** Whisper names what it hears besides words: [BLANK_AUDIO], (door closes), *coughs*, ♪. */
const SOUND_LABEL = /\[[^\]]*\]|\([a-z][a-z ,'-]{3,}\)|\*[a-z][a-z ]{3,}\*|♪[^♪]*♪?|>>/gi;

/** What it makes up for noise, having learned from subtitles. */
const FILLER =
  /^(?:(?:you|thank you|thanks|(?:very|so) much|for watching|please subscribe|bye|okay|yeah|oh|so|the|u[hm]+|h?m+)\b|[^\p{L}\p{N}])*$/iu;

/** The words of a transcript that someone really said. Empty when there are none. */
export function spokenWords(transcript: string): string {
  const words = transcript.replace(SOUND_LABEL, ' ').replace(/\s+/g, ' ').trim();
  return FILLER.test(words) ? '' : words;
}
