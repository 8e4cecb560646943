import type { IncomingFile } from '@chalkpack/core/scan/intake';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Badge } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import type { CameraHandle } from '../../services/capture';
import { corner, space } from '../../theme/measures';
import { darkPalette } from '../../theme/palettes';

interface LensProps {
  /** Given, it looks for QR codes. Otherwise it has a shutter. */
  onCode?: (code: string) => void;
  onPhoto: (photo: IncomingFile) => Promise<void>;
}

/** Holds the camera's place, and runs the camera only while `on`. */
export function Viewfinder({ on, ...lens }: LensProps & { on: boolean }): ReactNode {
  const { openSystemSettings } = useServices();
  const [failed, setFailed] = useState(false);
  if (!failed)
    return (
      <View style={styles.frame}>{on && <Lens {...lens} onError={() => setFailed(true)} />}</View>
    );
  return (
    <Notice
      kind="caution"
      message="The camera did not start."
      detail="Close other apps that use it, and check that it is allowed."
      actions={[
        { label: 'Try again', onPress: () => setFailed(false) },
        { label: 'Open settings', onPress: openSystemSettings },
      ]}
    />
  );
}

function Lens({ onPhoto, ...events }: LensProps & { onError: () => void }): ReactNode {
  const { Camera } = useServices();
  const camera = useRef<CameraHandle>(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  return (
    <>
      <Camera ref={camera} torch={torch} onReady={() => setReady(true)} {...events} />
      <Badge
        ground="raised"
        tone="text"
        label={events.onCode ? 'Point at a QR code' : 'Point at printed text'}
      />
      {events.onCode ? (
        <View style={styles.middle}>
          <View style={styles.target} />
        </View>
      ) : (
        <IconButton
          kind="primary"
          icon="camera"
          label="Take photo"
          disabled={!ready}
          onPress={() => camera.current?.takePhoto().then(onPhoto)}
          style={styles.shutter}
        />
      )}
      <IconButton
        kind="raised"
        icon={torch ? 'flashlight' : 'flashlight-outline'}
        label={torch ? 'Turn the light off' : 'Turn the light on'}
        onPress={() => setTorch(!torch)}
        style={styles.torch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 340,
    padding: space.md,
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: corner.xl,
    overflow: 'hidden',
    backgroundColor: darkPalette.card,
  },
  middle: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.xl },
  target: {
    width: 240,
    height: 240,
    borderWidth: 4,
    borderRadius: corner.xl,
    borderColor: darkPalette.accent,
  },
  shutter: { width: 68, height: 68, borderWidth: 4, borderColor: darkPalette.onFill },
  torch: { position: 'absolute', right: space.md, bottom: space.md },
});
