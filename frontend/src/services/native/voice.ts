import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { initWhisper } from 'whisper.rn/index';
import type { VoiceServices } from '../voice';
import { fileAt } from './files';
import { record } from './microphone';
import { systemPermission } from './permission';

/** The model is loaded for each question, so that it never holds memory that an answer needs. */
async function transcribe(
  pcm: Int16Array<ArrayBuffer>,
  modelPath: string,
  signal: AbortSignal,
): Promise<string> {
  const whisper = await initWhisper({ filePath: decodeURI(fileAt(modelPath).uri) });
  try {
    if (signal.aborted) return '';
    const { promise, stop } = whisper.transcribeData(pcm.buffer, { language: 'en' });
    signal.addEventListener('abort', stop);
    return (await promise.finally(() => signal.removeEventListener('abort', stop))).result;
  } finally {
    await whisper.release();
  }
}

export const voiceServices: VoiceServices = {
  microphonePermission: systemPermission(
    getRecordingPermissionsAsync,
    requestRecordingPermissionsAsync,
  ),
  speechInput: { packFile: 'voice.bin', record, transcribe },
};
