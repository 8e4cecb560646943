import type { CaptureServices } from '@chalkpack/frontend/src/services/capture';

export function fakeCaptureServices(): CaptureServices {
  return {};
}
