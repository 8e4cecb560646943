import type { IncomingFile } from '@chalkpack/core/scan/intake';
import type { CameraProps } from '@chalkpack/frontend/src/services/capture';
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';

const SCAN_EVERY_MS = 250;

// Left alone, the QR reader loads itself from a CDN.
prepareZXingModule({ overrides: { locateFile: (name: string) => `/vendor/zxing/${name}` } });

/** expo-camera's web view is mirrored and asks for only 640 by 480, too few dots to read a page. */
export function WebCamera({ ref, onCode, onReady, onError }: CameraProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({ takePhoto: () => photoOf(video.current!) }));

  useEffect(() => {
    const element = video.current!;
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', width: { ideal: 1920 } } })
      .then(
        (stream) => (element.srcObject = stream),
        () => fail(),
      );
    return () =>
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, []);

  useEffect(() => {
    if (!onCode) return;
    const detector = new BarcodeDetector({ formats: ['qr_code'] });
    const timer = setInterval(async () => {
      // It throws until the first frame has arrived.
      const [code] = await detector.detect(video.current!).catch(() => []);
      if (code) onCode(code.rawValue);
    }, SCAN_EVERY_MS);
    return () => clearInterval(timer);
  }, [onCode]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

async function photoOf(video: HTMLVideoElement): Promise<IncomingFile> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')!.drawImage(video, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return {
    name: 'photo.jpg',
    size: jpeg.size,
    read: async () => new Uint8Array(await jpeg.arrayBuffer()),
  };
}
