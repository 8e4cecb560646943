import { Camera } from 'expo-camera';
import { recognizeText } from 'expo-mlkit-ocr';
import type { ReactNode } from 'react';
import type { CaptureServices } from '../capture';
import { MicrophoneHost } from './microphone';
import { openPdf, PdfHost } from './pdf';
import { systemPermission } from './permission';
import { PhoneCamera } from './PhoneCamera';
import { pickPhoto } from './photos';

export const captureServices: CaptureServices = {
  cameraPermission: systemPermission(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  Camera: PhoneCamera,
  pickPhoto,
  openPdf,
  textRecognizer: {
    async recognize(uri) {
      const { blocks } = await recognizeText(uri);
      return blocks
        .flatMap(({ lines }) => lines)
        .map(({ elements }) => elements.map(({ text, boundingBox }) => ({ text, ...boundingBox })));
    },
  },
};

/** Mounts the parts of the services that only exist as components. */
export function CaptureHost({ children }: { children?: ReactNode }): ReactNode {
  return (
    <>
      <MicrophoneHost />
      <PdfHost />
      {children}
    </>
  );
}
