import { Camera } from 'expo-camera';
import type { ReactNode } from 'react';
import type { CaptureServices } from '../capture';
import { MicrophoneHost } from './microphone';
import { systemPermission } from './permission';

export const captureServices: CaptureServices = {
  cameraPermission: systemPermission(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
};

export function CaptureHost({ children }: { children?: ReactNode }): ReactNode {
  return (
    <>
      <MicrophoneHost />
      {children}
    </>
  );
}
