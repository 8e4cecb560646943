import type { ScanDraft } from '@chalkpack/schemas/records/scan';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { draftPath } from '../../state/scanDrafts';
import { corner, space } from '../../theme/measures';
import { useLook } from '../../theme/theme';

/** The top of a draft's photo, which opens out at a tap. Other kinds of file show nothing. */
export function DraftPicture({ draft }: { draft: ScanDraft }): ReactNode {
  return draft.kind === 'image' && <Picture path={draftPath(draft)} />;
}

function Picture({ path }: { path: string }): ReactNode {
  const { files } = useServices();
  const { colors } = useLook();
  const [uri, setUri] = useState<string>();
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const [whole, setWhole] = useState(false);

  // Reading the same file reports any failure.
  useEffect(() => void files.uri(path).then(setUri, () => {}), [files, path]);

  return (
    <Touchable
      aria-label={whole ? 'Shrink the picture' : 'Show the whole picture'}
      onPress={() => setWhole(!whole)}
      style={[
        styles.frame,
        { backgroundColor: colors.card, borderColor: colors.line },
        whole && { aspectRatio },
      ]}
    >
      <Image
        source={uri}
        accessibilityLabel="Your picture"
        cachePolicy="none"
        contentFit={whole ? 'contain' : 'cover'}
        contentPosition="top"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.corner}>
        <Glyph icon={whole ? 'contract-outline' : 'expand-outline'} ground="card" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    minHeight: 140,
    borderWidth: 1,
    borderRadius: corner.lg,
    overflow: 'hidden',
  },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
});
