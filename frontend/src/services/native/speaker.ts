import * as Speech from 'expo-speech';
import type { Speaker } from '../services';

export const speaker: Speaker = {
  async speak(text) {
    // Android's engine ends the names of voices that need no network with "-local".
    const local = (await Speech.getAvailableVoicesAsync()).filter(({ identifier }) =>
      identifier.endsWith('-local'),
    );
    const voice =
      local.find(({ language }) => language === 'en-US') ??
      local.find(({ language }) => language.startsWith('en'));
    await new Promise<void>((resolve, reject) =>
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        language: 'en-US',
        voice: voice?.identifier,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      }),
    );
  },
  stop: () => void Speech.stop(),
};
