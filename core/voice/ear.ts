import { createRumbleFilter, decibels, type Sound } from './sound';

const FRAME_MS = 25;
/** A click or a knock is shorter than any syllable. */
const SYLLABLE_MS = 100;
const SHORTEST_SPEECH_MS = 200;
/** Children pause in mid-question for longer than adults do. */
const CLOSING_SILENCE_MS = 1800;
const LONGEST_WAIT_MS = 7000;
/** All that the speech model hears at once. */
const LONGEST_QUESTION_MS = 30_000;

const FAINTEST_VOICE_DB = -64;
const LOUD_VOICE_DB = -18;
const VOICE_OVER_ROOM_DB = 7;

export interface Hearing {
  /** From 0 to 1, for a meter. */
  level: number;
  heardSpeech: boolean;
  /** The speaker has stopped, never started or run out of time. */
  over: boolean;
}

/** Follows a recording as it arrives. Speech is what rises and falls above the room's steady noise. */
export function createEar(): (sound: Sound) => Hearing {
  const withoutRumble = createRumbleFilter();
  const frames: number[] = [];
  let elapsedMs = 0;
  let spare = new Float32Array();

  return ({ samples, rate }) => {
    elapsedMs += (1000 * samples.length) / rate;
    const size = Math.round((rate * FRAME_MS) / 1000);
    const unread = new Float32Array(spare.length + samples.length);
    unread.set(spare);
    unread.set(withoutRumble({ samples, rate }), spare.length);
    for (spare = unread; spare.length >= size; spare = spare.subarray(size)) {
      const frame = decibels(spare.subarray(0, size));
      // A microphone gives zeros while it starts, which say nothing about the room.
      if (frames.length > 0 || frame > -Infinity) frames.push(frame);
    }

    const { speechMs, silenceMs } = findSpeech(frames);
    const heardSpeech = speechMs >= SHORTEST_SPEECH_MS;
    const speaking = speechMs > 0 && silenceMs < CLOSING_SILENCE_MS;
    const level =
      ((frames.at(-1) ?? -Infinity) - FAINTEST_VOICE_DB) / (LOUD_VOICE_DB - FAINTEST_VOICE_DB);
    return {
      level: Math.min(1, Math.max(0, level)),
      heardSpeech,
      // Someone who starts at the last moment is heard out.
      over:
        elapsedMs >= LONGEST_QUESTION_MS ||
        ((heardSpeech || elapsedMs >= LONGEST_WAIT_MS) && !speaking),
    };
  };
}

function findSpeech(frames: readonly number[]): { speechMs: number; silenceMs: number } {
  const room = Float32Array.from(frames).sort()[Math.floor(frames.length / 10)] ?? -Infinity;
  const threshold = Math.max(FAINTEST_VOICE_DB, room + VOICE_OVER_ROOM_DB);
  let [speechMs, silenceMs, burstMs] = [0, 0, 0];
  for (const frame of frames) {
    burstMs = frame > threshold ? burstMs + FRAME_MS : 0;
    if (burstMs < SYLLABLE_MS) {
      silenceMs += FRAME_MS;
    } else {
      speechMs += burstMs === SYLLABLE_MS ? SYLLABLE_MS : FRAME_MS;
      silenceMs = 0;
    }
  }
  return { speechMs, silenceMs };
}
