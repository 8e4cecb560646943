import { useSyncExternalStore } from 'react';
import type { Permission, PermissionState } from '../services/permission';
import { useServices } from './useServices';

export type Input = 'camera' | 'microphone';

interface Actions {
  /** Prompts if need be. True when the input may be used. */
  request: () => Promise<boolean>;
  /** Call on the way to system settings, where the user may choose to be asked again. */
  forgetRefusal: () => void;
}

interface Tracker extends Actions {
  current: () => PermissionState | undefined;
  subscribe: (listener: () => void) => () => void;
}

/** One for each permission, so that every screen learns of an answer at once. */
const trackers = new WeakMap<Permission, Tracker>();

/** `state` is undefined until the system has answered. */
export function usePermission(input: Input): Actions & { state: PermissionState | undefined } {
  const { subscribe, current, ...actions } = trackerOf(useServices()[`${input}Permission`]);
  return { state: useSyncExternalStore(subscribe, current), ...actions };
}

function trackerOf(permission: Permission): Tracker {
  if (!trackers.has(permission)) trackers.set(permission, track(permission));
  return trackers.get(permission)!;
}

function track(permission: Permission): Tracker {
  const listeners = new Set<() => void>();
  let state: PermissionState | undefined;
  // After one "Don't allow", Android is willing to ask again. We take the first answer.
  let refused = false;

  function show(found: PermissionState): void {
    state = found === 'askable' && refused ? 'denied' : found;
    listeners.forEach((listener) => listener());
  }

  return {
    current: () => state,
    subscribe(listener) {
      const check = (): void => void permission.check().then(show, () => show('askable'));
      const unwatch = permission.watch(check);
      listeners.add(listener);
      check();
      return () => {
        listeners.delete(listener);
        unwatch();
      };
    },
    async request() {
      refused = state !== 'granted' && !(await permission.request());
      show(refused ? 'denied' : 'granted');
      return !refused;
    },
    forgetRefusal() {
      refused = false;
    },
  };
}
