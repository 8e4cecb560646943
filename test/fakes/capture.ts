import type { CaptureServices } from '@chalkpack/frontend/src/services/capture';
import { FakePermission } from './permission';

export function fakeCaptureServices(): CaptureServices & { cameraPermission: FakePermission } {
  return { cameraPermission: new FakePermission() };
}
