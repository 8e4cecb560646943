import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Wrap } from '../../components/layout';
import { TextField } from '../../components/TextField';
import { space } from '../../theme/measures';
import { CameraButton } from '../scan/CameraButton';
import { SubjectChip } from '../shared/SubjectChip';
import { VoiceButton } from '../voice/VoiceButton';

interface Props {
  text: string;
  /** The answer to this very text is showing, so the box makes room for it. */
  answered: boolean;
  subjectId: string | null;
  onChangeText: (text: string) => void;
  onChangeSubject: (subjectId: string | null) => void;
  onAsk: () => void;
}

export function QuestionBox({
  text,
  answered,
  subjectId,
  onChangeText,
  onChangeSubject,
  onAsk,
}: Props): ReactNode {
  const isEmpty = text.trim() === '';
  return (
    <TextField
      label="Your question"
      hideLabel
      placeholder="What do you want to understand?"
      growTo={answered ? 3 : 6}
      blurOnSubmit
      returnKeyType="send"
      value={text}
      onChangeText={onChangeText}
      onSubmitEditing={() => !isEmpty && onAsk()}
      trailing={
        text !== '' && (
          <IconButton icon="close" label="New question" onPress={() => onChangeText('')} />
        )
      }
      below={
        !answered && (
          <Wrap style={styles.tools}>
            <SubjectChip none="Any subject" subjectId={subjectId} onChange={onChangeSubject} />
            <Wrap style={styles.buttons}>
              <CameraButton sendTo="Ask" />
              <VoiceButton
                onText={(heard) => onChangeText(isEmpty ? heard : `${text.trimEnd()} ${heard}`)}
              />
              <IconButton
                kind="primary"
                icon="arrow-up"
                label="Send question"
                disabled={isEmpty}
                onPress={onAsk}
              />
            </Wrap>
          </Wrap>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  tools: { padding: space.md, paddingTop: space.xs },
  buttons: { flexGrow: 1, justifyContent: 'flex-end' },
});
