import type { CaptureServices } from '@chalkpack/frontend/src/services/capture';
import { sitePermission } from './permission';

export const captureServices: CaptureServices = { cameraPermission: sitePermission('camera') };
