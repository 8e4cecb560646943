import type { SpeechInput } from '@chalkpack/core/voice/dictate';
import type { Permission } from './permission';

export interface VoiceServices {
  microphonePermission: Permission;
  speechInput: SpeechInput;
}
