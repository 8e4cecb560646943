import type { IncomingFile } from '@chalkpack/core/scan/intake';
import type { OpenPdf } from '@chalkpack/core/scan/pdf';
import type { TextRecognizer } from '@chalkpack/core/scan/picture';
import type { ComponentType, Ref } from 'react';
import type { Permission } from './permission';

export interface CameraHandle {
  /** Call it only after `onReady`. */
  takePhoto(): Promise<IncomingFile>;
}

/** A live picture from the back camera, which fills its parent. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  torch: boolean;
  /** Turns QR scanning on. It is called over and over while a code is in view. */
  onCode?: (code: string) => void;
  onReady: () => void;
  onError: () => void;
}

export interface CaptureServices {
  cameraPermission: Permission;
  Camera: ComponentType<CameraProps>;
  /** Opens the photo library. Null when the user backs out. */
  pickPhoto(): Promise<IncomingFile | null>;
  textRecognizer: TextRecognizer;
  openPdf: OpenPdf;
}
