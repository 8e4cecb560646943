import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useServices';

/** The time, read again every `everyMs` while the screen is in front. Null stops the ticking. */
export function useNow(everyMs: number | null): Date {
  const services = useServices();
  const [now, setNow] = useState(() => services.now());
  // Reading again as the screen opens would draw it twice.
  const justRead = useRef(useNavigation().isFocused());
  useFocusEffect(
    useCallback(() => {
      const read = (): void => setNow(services.now());
      if (!justRead.current) read();
      justRead.current = false;
      const ticking = everyMs === null ? undefined : setInterval(read, everyMs);
      const watch = AppState.addEventListener('change', read);
      return () => {
        clearInterval(ticking);
        watch.remove();
      };
    }, [services, everyMs]),
  );
  return now;
}
