import type { CaptureServices } from '@chalkpack/frontend/src/services/capture';

export const captureServices: CaptureServices = {};
