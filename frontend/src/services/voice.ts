export type VoiceServices = object;
