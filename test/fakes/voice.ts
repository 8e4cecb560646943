import type { SpeechInput } from '@chalkpack/core/voice/dictate';
import { SPEECH_RATE, type Sound } from '@chalkpack/core/voice/sound';
import { FakePermission } from './permission';

class FakeSpeechInput implements SpeechInput {
  readonly packFile = 'voice.bin';
  /** What the model makes of any sound. */
  transcript = '';
  readonly transcribed: Int16Array[] = [];
  private onSound?: (sound: Sound) => void;

  get recording(): boolean {
    return this.onSound !== undefined;
  }

  /** Plays a steady tone to the microphone. A voice is about 0.1, and a quiet room 0.001. */
  hear(volume: number, seconds: number): void {
    const samples = new Float32Array(SPEECH_RATE * seconds).map((_, at) => volume * Math.sin(at));
    this.onSound?.({ samples, rate: SPEECH_RATE });
  }

  /** Speaks, then falls silent. */
  say(words: string): void {
    this.transcript = words;
    this.hear(0.1, 1);
    this.hear(0.001, 2);
  }

  async record(onSound: (sound: Sound) => void): Promise<() => Promise<void>> {
    this.onSound = onSound;
    return async () => (this.onSound = undefined);
  }

  async transcribe(pcm: Int16Array): Promise<string> {
    this.transcribed.push(pcm);
    return this.transcript;
  }
}

export function fakeVoiceServices(): {
  microphonePermission: FakePermission;
  speechInput: FakeSpeechInput;
} {
  return { microphonePermission: new FakePermission(), speechInput: new FakeSpeechInput() };
}
