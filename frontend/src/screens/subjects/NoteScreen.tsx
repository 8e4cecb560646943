import { plural } from '@chalkpack/core/text/amounts';
import { NOTE_BODY_LIMIT, NOTE_TITLE_LIMIT } from '@chalkpack/schemas/records/notes';
import { fitsIn } from '@chalkpack/schemas/text';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Wrap } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAppSelector, useRecord } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { Attachments } from './Attachments';
import { SubjectGone } from './SubjectGone';
import { useNoteActions } from './useNoteActions';
import { useNoteDraft } from './useNoteDraft';

const LONG_TITLE = 'This title is too long, so all of it will be kept at the top of the note.';

type Props = StaticScreenProps<{ subjectId: string; id?: string }>;

/** Edits the note with this id, or starts a new one in the subject. */
export function NoteScreen({ route: { params } }: Props): ReactNode {
  const navigation = useNavigation();
  const services = useServices();
  const [id] = useState(() => params.id ?? services.newId());
  const { note, text, parts, edit, saveNow } = useNoteDraft(id, params.subjectId);
  const { askToMove, deleteWithUndo, dialog } = useNoteActions();
  const subject = useRecord('subjects', note?.subjectId ?? params.subjectId);
  const status = useAppSelector(({ saving }) => (saving.problem ? 'Not saved yet' : 'Saved'));

  function remove(): void {
    deleteWithUndo(saveNow());
    navigation.goBack();
  }

  if (!subject) return <SubjectGone />;
  return (
    <Screen
      title="Note"
      actions={
        <>
          <IconButton
            icon="qr-code-outline"
            label="Share as QR"
            disabled={!note}
            onPress={() => navigation.navigate('ShareQr', text)}
          />
          <IconButton icon="trash-outline" label="Delete note" disabled={!note} onPress={remove} />
        </>
      }
      footer={
        parts > 1 && (
          <Notice
            kind="caution"
            message={`Too long for one note, so it is saved as ${plural(parts, 'note')}.`}
          />
        )
      }
    >
      <Wrap style={styles.facts}>
        <Chip
          label={subject.name}
          aria-label={`Move from ${subject.name}`}
          icon="chevron-down"
          onPress={() => askToMove(saveNow(), subject.id)}
        />
        <Text size="small" tone="soft">
          {note ? status : 'Saves as you type'}
        </Text>
      </Wrap>
      <TextField
        label="Title"
        hideLabel
        placeholder="Title"
        size="heading"
        growTo={3}
        blurOnSubmit
        value={text.title}
        limit={NOTE_TITLE_LIMIT}
        error={fitsIn(text.title, NOTE_TITLE_LIMIT) ? null : LONG_TITLE}
        onChangeText={(title) => edit({ title })}
      />
      <Attachments noteId={id} />
      <View style={styles.body}>
        <TextField
          label="Note"
          hideLabel
          placeholder="Write your note"
          multiline
          fill
          autoFocus={!params.id}
          value={text.body}
          limit={NOTE_BODY_LIMIT}
          onChangeText={(body) => edit({ body })}
          // It scrolls instead of growing, which keeps the cursor and the count in view.
          style={StyleSheet.absoluteFill}
        />
      </View>
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { justifyContent: 'space-between' },
  body: { flexGrow: 1, minHeight: 160 },
});
