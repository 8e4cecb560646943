import { byteSize } from '@chalkpack/core/text/amounts';
import type { Attachment } from '@chalkpack/schemas/records/notes';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph, Icon } from '../../components/Icon';
import { Group } from '../../components/layout';
import { Row } from '../../components/Row';
import { useRecords } from '../../hooks/store';
import { corner } from '../../theme/measures';
import { ATTACHMENT_KINDS, useAttachmentFile } from './useAttachmentFile';

/** The files that a note was made from. */
export function Attachments({ noteId }: { noteId: string }): ReactNode {
  const attachments = useRecords('attachments').filter((one) => one.noteId === noteId);
  if (attachments.length === 0) return null;
  return (
    <Group>
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
    </Group>
  );
}

function AttachmentRow({ attachment }: { attachment: Attachment }): ReactNode {
  const navigation = useNavigation();
  const file = useAttachmentFile(attachment);
  const { name, icon } = ATTACHMENT_KINDS[attachment.kind];
  const glyph = <Glyph icon={icon} ground="peach" />;
  if (!file) {
    const detail = file === null ? 'This file is no longer on the phone.' : 'Opening…';
    return <Row title={name} detail={detail} leading={glyph} />;
  }
  const row = { title: name, detail: byteSize(file.size) };
  return attachment.kind === 'image' ? (
    <Row
      {...row}
      leading={
        <Image
          accessibilityLabel=""
          source={file.uri}
          cachePolicy="none"
          style={styles.thumbnail}
        />
      }
      onPress={() => navigation.navigate('Picture', attachment)}
    />
  ) : (
    <Row
      {...row}
      leading={glyph}
      mark={<Icon name="share-outline" tone="accent" />}
      onPress={file.share}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, height: 72, borderRadius: corner.md } });
