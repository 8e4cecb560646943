import {
  findQuestions,
  offersChoice,
  textToSend,
  withCorrection,
} from '@chalkpack/core/scan/questions';
import { plural } from '@chalkpack/core/text/amounts';
import type { ScanDraft } from '@chalkpack/schemas/records/scan';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Group, Wrap } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Stepper } from '../../components/Stepper';
import { TextField } from '../../components/TextField';
import { useAppDispatch } from '../../hooks/store';
import { discardDraft, editPart } from '../../state/scanDrafts';
import { DESTINATION_NAMES, DESTINATIONS, useSend, type Destination } from './destinations';
import { DraftPicture } from './DraftPicture';
import { NoTextFound } from './NoTextFound';
import { QuestionList } from './QuestionList';
import { SaveDraftButton } from './SaveDraftButton';

export function DraftEditor({
  draft,
  sendTo,
}: {
  draft: ScanDraft;
  sendTo?: Destination;
}): ReactNode {
  const dispatch = useAppDispatch();
  const send = useSend(sendTo);
  const [part, setPart] = useState(0);
  const text = draft.parts[part] ?? '';
  const questions = useMemo(() => findQuestions(text), [text]);
  const isWorksheet = offersChoice(text, questions);
  const [view, setView] = useState(
    text.trim() === '' ? 'none' : sendTo && questions.length > 1 ? 'questions' : 'text',
  );

  if (view === 'none') return <NoTextFound draft={draft} onType={() => setView('text')} />;

  const edit = (edited: string): void => dispatch(editPart(draft.id, part, edited));

  function sendText(to: Destination): void {
    send(to, textToSend(text));
    // A worksheet stays under "Not saved yet", ready for its next question.
    if (sendTo && questions.length <= 1 && draft.parts.length === 1)
      void dispatch(discardDraft(draft.id));
  }

  const sendButton = (to: Destination): ReactNode => (
    <Button
      key={to}
      grow
      kind={sendTo ? 'primary' : 'tonal'}
      label={DESTINATIONS[to].label}
      disabled={text.trim() === ''}
      onPress={() => sendText(to)}
    />
  );
  const saveButton = (
    <SaveDraftButton draft={draft} kind={sendTo ? 'tonal' : 'primary'} label="Save as a note" />
  );

  return (
    <Screen
      title="Check the text"
      footer={sendTo ? view === 'text' && sendButton(sendTo) : saveButton}
    >
      <DraftPicture draft={draft} />
      {draft.parts.length > 1 && (
        <Group>
          <Stepper
            label="Part"
            value={part}
            min={0}
            max={draft.parts.length - 1}
            format={(index) => `${index + 1} of ${draft.parts.length}`}
            onChange={(index) => {
              setPart(index);
              setView('text');
            }}
          />
        </Group>
      )}
      {(isWorksheet || view === 'questions') && (
        <Segments
          label="Show"
          value={view}
          onChange={setView}
          options={[
            { value: 'text', label: 'All the text' },
            { value: 'questions', label: plural(questions.length, 'question') },
          ]}
        />
      )}
      {view === 'questions' ? (
        <QuestionList
          questions={questions}
          destinations={sendTo ? [sendTo] : DESTINATION_NAMES}
          onSend={send}
          onCorrect={(question, corrected) => edit(withCorrection(text, question, corrected))}
        />
      ) : (
        <TextField
          key={part}
          multiline
          fill
          label="Text"
          autoFocus={text === ''}
          value={text}
          onChangeText={edit}
          style={styles.text}
        />
      )}
      {sendTo ? saveButton : view === 'text' && <Wrap>{DESTINATION_NAMES.map(sendButton)}</Wrap>}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { height: 280 } });
