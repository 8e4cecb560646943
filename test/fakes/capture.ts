import type { IncomingFile } from '@chalkpack/core/scan/intake';
import type { PdfPages } from '@chalkpack/core/scan/pdf';
import type { CameraProps, CaptureServices } from '@chalkpack/frontend/src/services/capture';
import { createElement, useEffect, useImperativeHandle, type ReactNode } from 'react';
import { FakePermission } from './permission';
import { printed } from './printed';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const PHOTO: IncomingFile = { name: 'photo.jpg', size: JPEG.length, read: async () => JPEG };

/** What lies before the phone. Assign to its members. */
interface Scene {
  /** The text in any picture. */
  text: string;
  /** The text layer of each page of any PDF. */
  pdfPages: string[];
}

/** Show it a QR code with `fireEvent(screen.getByTestId('camera'), 'code', code)`. */
function Camera({ ref, onReady, ...rest }: CameraProps): ReactNode {
  useImperativeHandle(ref, () => ({ takePhoto: async () => PHOTO }));
  useEffect(() => onReady(), [onReady]);
  return createElement('View', { testID: 'camera', ...rest });
}

export function fakePdf(layers: readonly string[]): PdfPages {
  return {
    count: layers.length,
    textOf: async (page) => printed(layers[page - 1]!).flat(),
    pictureOf: async () => JPEG,
  };
}

export function fakeCaptureServices(): CaptureServices & {
  cameraPermission: FakePermission;
  scene: Scene;
} {
  const scene: Scene = { text: '', pdfPages: [] };
  return {
    scene,
    cameraPermission: new FakePermission(),
    Camera,
    pickPhoto: async () => PHOTO,
    textRecognizer: { recognize: async () => printed(scene.text) },
    openPdf: async () => fakePdf(scene.pdfPages),
  };
}
