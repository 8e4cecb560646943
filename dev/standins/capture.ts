import type { CaptureServices } from '@chalkpack/frontend/src/services/capture';
import { openPdf } from './pdf';
import { sitePermission } from './permission';
import { textRecognizer } from './recognizer/tesseract';
import { chooseFile } from './system';
import { WebCamera } from './WebCamera';

export const captureServices: CaptureServices = {
  cameraPermission: sitePermission('camera'),
  Camera: WebCamera,
  pickPhoto: () => chooseFile('image/*'),
  textRecognizer,
  openPdf,
};
