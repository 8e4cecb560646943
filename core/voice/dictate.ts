import type { PackFileName } from '@chalkpack/schemas/manifest';
import { Refusal } from '../refusal';
import { createEar } from './ear';
import { toSpeechPcm, type Sound } from './sound';
import { spokenWords } from './transcript';

export interface SpeechInput {
  /** The pack file without which it cannot transcribe. */
  packFile: PackFileName;
  /** Turns the microphone on, and gives the way to turn it off. */
  record(onSound: (sound: Sound) => void): Promise<() => Promise<void>>;
  transcribe(pcm: Int16Array<ArrayBuffer>, modelPath: string, signal: AbortSignal): Promise<string>;
}

interface Dictation {
  modelPath: string;
  /** Stops listening early, and keeps what was said. */
  finish: AbortSignal;
  /** Stops everything. */
  cancel: AbortSignal;
  onLevel: (level: number) => void;
  onTranscribing: () => void;
}

/** Listens until the speaker stops, and gives their words. Silence and noise give "". */
export async function dictate(speech: SpeechInput, dictation: Dictation): Promise<string> {
  const sounds = await recordSpeech(speech, dictation);
  if (sounds.length === 0 || dictation.cancel.aborted) return '';
  dictation.onTranscribing();
  const transcript = await speech
    .transcribe(toSpeechPcm(sounds), dictation.modelPath, dictation.cancel)
    .catch(() => {
      throw new Refusal(
        'Try again. If it still fails, open Knowledge pack in Settings, remove voice and get it again.',
      );
    });
  return spokenWords(transcript);
}

async function recordSpeech(
  speech: SpeechInput,
  { finish, cancel, onLevel }: Dictation,
): Promise<Sound[]> {
  const hear = createEar();
  const sounds: Sound[] = [];
  let heardSpeech = false;
  let end = (): void => {};
  const ended = new Promise<void>((resolve) => (end = resolve));
  for (const signal of [finish, cancel]) signal.addEventListener('abort', () => end());

  const stop = await speech
    .record((sound) => {
      const hearing = hear(sound);
      sounds.push(sound);
      heardSpeech = hearing.heardSpeech;
      onLevel(hearing.level);
      if (hearing.over) end();
    })
    .catch(() => {
      throw new Refusal(
        'The microphone did not start. Close other apps that use it, then try again.',
      );
    });
  await ended;
  await stop();
  return heardSpeech ? sounds : [];
}
