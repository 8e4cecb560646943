import type { Permission } from '@chalkpack/frontend/src/services/permission';

export function sitePermission(name: 'camera' | 'microphone'): Permission {
  const query = (): Promise<PermissionStatus> => navigator.permissions.query({ name });
  return {
    async check() {
      const { state } = await query();
      return state === 'prompt' ? 'askable' : state;
    },
    request: () =>
      navigator.mediaDevices
        .getUserMedia(name === 'camera' ? { video: true } : { audio: true })
        .then(
          (stream) => {
            stream.getTracks().forEach((track) => track.stop());
            return true;
          },
          // A computer that lacks the device has not refused it.
          (error: DOMException) => error.name !== 'NotAllowedError',
        ),
    watch(onChange) {
      const watched = query().then((status) => Object.assign(status, { onchange: onChange }));
      return () => void watched.then((status) => Object.assign(status, { onchange: null }));
    },
  };
}
