import type { Note } from '@chalkpack/schemas/records/notes';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { STOP_READING, useListen } from '../../hooks/useListen';
import { SaveToSubject } from './SaveToSubject';

interface Props extends Pick<Note, 'title' | 'body' | 'source'> {
  /** What Listen reads aloud. */
  spoken: string;
}

/** Save, Listen and Share for a text from the library, to go in a `Wrap`. */
export function KeepActions({ spoken, ...draft }: Props): ReactNode {
  const navigation = useNavigation();
  const [saving, setSaving] = useState(false);
  const { speaking, toggle } = useListen(spoken);
  return (
    <>
      <Button
        grow
        kind="tonal"
        icon="bookmark-outline"
        label="Save"
        onPress={() => setSaving(true)}
      />
      <Button
        grow
        kind="tonal"
        icon={speaking ? 'stop' : 'volume-high-outline'}
        // The whole name would wrap the row, and move the button from under the finger.
        label={speaking ? 'Stop' : 'Listen'}
        aria-label={speaking ? STOP_READING : undefined}
        onPress={toggle}
      />
      <Button
        grow
        kind="tonal"
        icon="qr-code-outline"
        label="Share"
        aria-label="Share as QR"
        onPress={() => navigation.navigate('ShareQr', { title: draft.title, body: draft.body })}
      />
      {saving && <SaveToSubject draft={draft} onClose={() => setSaving(false)} />}
    </>
  );
}
