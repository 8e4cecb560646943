import * as Speech from 'expo-speech';
import type { Speaker } from '../services';

/** Android refuses over 4,000 characters at once, so a long text is cut between words. */
const PIECES = /.{1,3900}(?:\s|$)|.{3900}/gs;

let stops = 0;

async function localVoice(): Promise<string | undefined> {
  // Android's engine ends the names of voices that need no network with "-local".
  const local = (await Speech.getAvailableVoicesAsync()).filter(({ identifier }) =>
    identifier.endsWith('-local'),
  );
  const voice =
    local.find(({ language }) => language === 'en-US') ??
    local.find(({ language }) => language.startsWith('en'));
  return voice?.identifier;
}

export const speaker: Speaker = {
  async speak(text) {
    const stopsBefore = stops;
    const voice = await localVoice();
    for (const piece of text.match(PIECES) ?? []) {
      // The engine can take seconds to start, and hears no stop until it has.
      if (stops !== stopsBefore) return;
      await new Promise<void>((resolve, reject) =>
        Speech.speak(piece, {
          language: 'en-US',
          voice,
          // The app's own session is muted by an iPhone's silent switch.
          useApplicationAudioSession: false,
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: reject,
        }),
      );
    }
  },
  stop() {
    stops++;
    void Speech.stop();
  },
};
