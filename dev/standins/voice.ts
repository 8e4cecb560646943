import type { VoiceServices } from '@chalkpack/frontend/src/services/voice';

export const voiceServices: VoiceServices = {};
