import { solveQuestion } from '../math/question';

/** Whisper names what it hears besides words: [BLANK_AUDIO], (door closes), *coughs*, ♪. */
const SOUND_LABEL = /\[[^\]]*\]|\([a-z][a-z ,'-]{3,}\)|\*[a-z][a-z ]{3,}\*|♪[^♪]*♪?|>>/gi;

/** What it makes up for noise, having learned from subtitles. */
const FILLER =
  /^(?:(?:you|thank you|thanks|(?:very|so) much|for watching|please subscribe|bye|okay|yeah|oh|so|the|u[hm]+|h?m+)\b|[^\p{L}\p{N}])*$/iu;

const OPERATION =
  /\b(?:plus|add|minus|subtract|take ?away|times|multiplied|divided|over|squared|cubed|root|power|percent)\b|[-+*×÷%^]/gi;

/** The words of a transcript that someone really said. Empty when there are none. */
export function spokenWords(transcript: string): string {
  const words = transcript.replace(SOUND_LABEL, ' ').replace(/\s+/g, ' ').trim();
  return FILLER.test(words) ? '' : withSumJoined(words);
}

/**
 * Whisper ends a sentence wherever the speaker stops to think: "What's 9? Take away 4." With two
 * operations the mark stays, since it may stand for a bracket.
 */
function withSumJoined(words: string): string {
  if (words.match(OPERATION)?.length !== 1) return words;
  const joined = words.replace(/[.,?!…]+( \S)/g, (_, next: string) => next.toLowerCase());
  return solveQuestion(joined) ? joined : words;
}
