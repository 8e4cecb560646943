import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { usePermission } from '../../hooks/usePermission';

/** Opens the camera. The text comes back to `sendTo` in its route's params. */
export function CameraButton({ sendTo }: { sendTo: 'Ask' | 'Solver' }): ReactNode {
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
