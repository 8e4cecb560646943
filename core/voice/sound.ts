/** Samples a second, as the speech model needs them. */
export const SPEECH_RATE = 16_000;

/** A stretch of mono sound, with samples from −1 to 1. */
export interface Sound {
  samples: Float32Array;
  rate: number;
}

/** 0 is the loudest that a microphone can give; a quiet room is near −60. */
export function decibels(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return 10 * Math.log10(energy / samples.length);
}

/** Engines, wind and mains hum are mostly below this pitch, and the sounds of words above it. */
const RUMBLE_HZ = 300;

/** A Butterworth high-pass filter, which carries on from one stretch of sound to the next. */
export function createRumbleFilter(): (sound: Sound) => Float32Array {
  let [low, band] = [0, 0];
  return ({ samples, rate }) => {
    const pace = 2 * Math.sin((Math.PI * RUMBLE_HZ) / rate);
    return samples.map((sample) => {
      low += pace * band;
      const high = sample - low - Math.SQRT2 * band;
      band += pace * high;
      return high;
    });
  };
}

/** Joins a recording into 16-bit samples at `SPEECH_RATE`, turned up to full volume. */
export function toSpeechPcm(sounds: readonly Sound[]): Int16Array<ArrayBuffer> {
  const joined = new Float32Array(sounds.reduce((sum, { samples }) => sum + samples.length, 0));
  let offset = 0;
  for (const { samples } of sounds) {
    joined.set(samples, offset);
    offset += samples.length;
  }
  const gain = 0x7fff / joined.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0.01);
  const step = (sounds[0]?.rate ?? SPEECH_RATE) / SPEECH_RATE;

  // Averaging, not picking, keeps high pitches from folding down into the speech.
  return new Int16Array(Math.floor(joined.length / step)).map((_, index) => {
    const start = index * step;
    const end = Math.min(start + step, joined.length);
    let sum = 0;
    for (let at = Math.floor(start); at < end; at++)
      sum += joined[at]! * (Math.min(at + 1, end) - Math.max(at, start));
    return Math.round((gain * sum) / (end - start));
  });
}
