import type { VoiceServices } from '../voice';

export const voiceServices: VoiceServices = {};
