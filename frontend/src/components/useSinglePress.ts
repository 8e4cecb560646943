import { explain } from '@chalkpack/core/refusal';
import { useRef } from 'react';
import Toast from 'react-native-toast-message';

/**
 * A busy phone can hand over two presses before it draws again, and the second would act on what
 * the first has already changed. So more presses are ignored until then, or until a promise that
 * `onPress` returns has settled. A rejection is shown.
 */
export function useSinglePress<Args extends unknown[]>(
  onPress?: (...args: Args) => unknown,
): (...args: Args) => void {
  const pending = useRef(false);
  return (...args) => {
    if (pending.current) return;
    const result = onPress?.(...args);
    pending.current = true;
    const release = (): void => void (pending.current = false);
    Promise.resolve(result).then(release, (error: unknown) => {
      release();
      Toast.show({ text1: explain(error) });
    });
  };
}
