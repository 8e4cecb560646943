import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraProps } from '../capture';
import { cachedPhoto } from './photos';

export function PhoneCamera({ ref, torch, onCode, onReady, onError }: CameraProps): ReactNode {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () =>
      cachedPhoto((await view.current!.takePictureAsync({ quality: 0.8 })).uri),
  }));
  return (
    <CameraView
      ref={view}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={onCode && (({ data }) => onCode(data))}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
