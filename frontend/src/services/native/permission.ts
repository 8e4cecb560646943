import type { PermissionResponse } from 'expo';
import { AppState } from 'react-native';
import type { Permission } from '../permission';

type Query = () => Promise<PermissionResponse>;

export function systemPermission(get: Query, request: Query): Permission {
  return {
    async check() {
      // Android reports a lapsed "Only this time" as denied, though it will ask again.
      const { granted, canAskAgain } = await get();
      return granted ? 'granted' : canAskAgain ? 'askable' : 'denied';
    },
    request: async () => (await request()).granted,
    watch(onChange) {
      const watch = AppState.addEventListener('change', (state) => {
        if (state === 'active') onChange();
      });
      return () => watch.remove();
    },
  };
}
