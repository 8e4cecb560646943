import type { SpeechInput } from '@chalkpack/core/voice/dictate';
import { SPEECH_RATE } from '@chalkpack/core/voice/sound';
import { setAudioModeAsync, useAudioStream, type AudioStream } from 'expo-audio';
import { useEffect } from 'react';

let hosted: AudioStream | undefined;

/** expo-audio hands out its stream only through a hook. The microphone stays off until `record`. */
export function MicrophoneHost(): null {
  const { stream } = useAudioStream({ sampleRate: SPEECH_RATE, channels: 1, encoding: 'float32' });
  useEffect(() => {
    hosted = stream;
  }, [stream]);
  return null;
}

export const record: SpeechInput['record'] = async (onSound) => {
  const stream = hosted;
  if (!stream) throw new Error('Recording needs MicrophoneHost to be mounted.');
  await stream.start();
  const listener = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
    onSound({ samples: new Float32Array(data), rate: sampleRate }),
  );
  return async () => {
    listener.remove();
    stream.stop();
    // The stream leaves iOS in a record-only session, in which Listen would be silent.
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  };
};
