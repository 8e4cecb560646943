import type { VoiceServices } from '@chalkpack/frontend/src/services/voice';

export function fakeVoiceServices(): VoiceServices {
  return {};
}
