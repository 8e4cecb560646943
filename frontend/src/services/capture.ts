import type { Permission } from './permission';

export interface CaptureServices {
  cameraPermission: Permission;
}
