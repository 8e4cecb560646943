import type { AlertServices } from '@chalkpack/frontend/src/services/alerts';

export function fakeAlertServices(): AlertServices {
  return {};
}
