import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { showToast } from '../components/toast';
import { useServices } from './useServices';

/** The name of any Listen control while it speaks. */
export const STOP_READING = 'Stop reading';

/** Reads `text` aloud on demand, and falls silent when the text or the screen changes. */
export function useListen(text: string): { speaking: boolean; toggle: () => void } {
  const { speaker } = useServices();
  const [spoken, setSpoken] = useState<string | null>(null);
  const speaking = spoken === text;

  useFocusEffect(
    useCallback(() => {
      if (!speaking) return;
      speaker
        .speak(text)
        .catch(() => showToast('This phone could not read aloud. Check its speech settings.'))
        .finally(() => setSpoken(null));
      return () => speaker.stop();
    }, [speaker, speaking, text]),
  );

  return { speaking, toggle: () => setSpoken(speaking ? null : text) };
}
