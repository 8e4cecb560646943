import { SPEECH_RATE } from '@chalkpack/core/voice/sound';
import type { VoiceServices } from '@chalkpack/frontend/src/services/voice';
import { spokenPhrase } from '../controls/phrase';
import { sitePermission } from './permission';

const BEAT_MS = 100;
const VOICE_BEATS = { from: 3, to: 20 };

export const voiceServices: VoiceServices = {
  microphonePermission: sitePermission('microphone'),
  speechInput: {
    // The starter pack has no speech model, and this needs none.
    packFile: 'library.db',
    /** Gives a hum that swells like speech, so that the app's own meter and stop on silence run. */
    async record(onSound) {
      let beat = 0;
      const timer = setInterval(() => {
        beat++;
        const speaking = spokenPhrase() !== '' && beat >= VOICE_BEATS.from && beat < VOICE_BEATS.to;
        const volume = speaking ? 0.01 + 0.15 * Math.sin(beat) ** 4 : 0.001;
        const samples = new Float32Array((SPEECH_RATE * BEAT_MS) / 1000);
        onSound({ samples: samples.map((_, at) => volume * Math.sin(at / 5)), rate: SPEECH_RATE });
      }, BEAT_MS);
      return async () => clearInterval(timer);
    },
    transcribe: async () => spokenPhrase(),
  },
};
