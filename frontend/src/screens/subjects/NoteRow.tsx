import { noteName } from '@chalkpack/core/notes/parts';
import { excerpt } from '@chalkpack/core/notes/search';
import { dayInWords } from '@chalkpack/core/text/days';
import type { Note } from '@chalkpack/schemas/records/notes';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { SwipeRow } from '../../components/SwipeRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRecord } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { space } from '../../theme/measures';
import type { NoteActions } from './useNoteActions';

const SOURCES: Record<Note['source'], string> = {
  typed: '',
  scan: 'Scanned',
  import: 'Imported',
  qr: 'From a QR code',
  answer: 'Saved answer',
};

interface Props extends Omit<NoteActions, 'dialog'> {
  note: Note;
  /** A row that a search found shows the matching words, and names its subject. */
  query?: string;
}

export const NoteRow = memo(function NoteRow({
  note,
  query = '',
  askToMove,
  deleteWithUndo,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { id, subjectId, title, body } = note;
  const subject = useRecord('subjects', subjectId);
  const name = noteName(note);
  const words = name === body.trim() ? [] : excerpt(body, query);
  const edited = `Edited ${dayInWords(new Date(note.updatedAt), useServices().now())}`;
  return (
    <SwipeRow
      action={{
        label: 'Move',
        icon: 'folder-open-outline',
        onPress: () => askToMove([id], subjectId),
      }}
      onDelete={() => deleteWithUndo([id])}
    >
      <View style={styles.row}>
        <Touchable
          style={styles.main}
          onPress={() => navigation.navigate('Note', { id, subjectId })}
        >
          <Text bold>{name}</Text>
          {words.length > 0 && (
            <Text size="small" tone="soft" numberOfLines={2}>
              {words.map(({ word, matches }, index) =>
                matches ? <Text key={index} bold tone="accent">{`${word} `}</Text> : `${word} `,
              )}
            </Text>
          )}
          <Text size="label" tone="soft">
            {[query && subject?.name, SOURCES[note.source], edited].filter(Boolean).join(' · ')}
          </Text>
        </Touchable>
        <IconButton
          kind="plain"
          icon="qr-code-outline"
          label={`Share as QR: ${name}`}
          onPress={() => navigation.navigate('ShareQr', { title, body })}
        />
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm, gap: space.xs },
  main: { flex: 1, gap: 2, paddingLeft: space.lg, paddingVertical: space.md },
});
