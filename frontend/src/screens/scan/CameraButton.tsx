import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { usePermission } from '../../hooks/usePermission';
import type { Destination } from './destinations';

/** Opens the camera. The text comes back to `sendTo` in its route's params. */
export function CameraButton({ sendTo }: { sendTo: Destination }): ReactNode {
  const navigation = useNavigation();
  if (usePermission('camera').state === 'denied') return null;
  return (
    <IconButton
      kind="grey"
      icon="camera-outline"
      label="Scan a question"
      onPress={() => navigation.navigate('Scan', { sendTo })}
    />
  );
}
