import type { Attachment } from '@chalkpack/schemas/records/notes';
import type { StaticScreenProps } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useAttachmentFile } from './useAttachmentFile';

const ZOOMS = [
  { value: 1, label: 'Fit' },
  { value: 2, label: '2×' },
  { value: 3, label: '3×' },
];

/** A note's picture, large enough to read. */
export function PictureScreen({ route }: StaticScreenProps<Attachment>): ReactNode {
  const file = useAttachmentFile(route.params);
  const [zoom, setZoom] = useState(1);
  const [fitWidth, setFitWidth] = useState(0);
  const [aspect, setAspect] = useState(1);
  const width = fitWidth * zoom;
  return (
    <Screen
      title="Picture"
      actions={file && <IconButton icon="share-outline" label="Share" onPress={file.share} />}
      footer={<Segments label="Zoom" options={ZOOMS} value={zoom} onChange={setZoom} />}
    >
      <ScrollView
        horizontal
        tabIndex={0}
        onLayout={({ nativeEvent }) => setFitWidth(nativeEvent.layout.width)}
      >
        <Image
          accessible
          accessibilityLabel="The picture saved with this note"
          source={file?.uri}
          contentFit="contain"
          // A cached copy would outlive the note.
          cachePolicy="none"
          onLoad={({ source }) => setAspect(source.width / source.height)}
          style={{ width, height: width / aspect }}
        />
      </ScrollView>
    </Screen>
  );
}
