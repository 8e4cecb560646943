import type { SharedNote } from '@chalkpack/schemas/qr';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Panel, Wrap } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SaveToSubject } from '../shared/SaveToSubject';

export function ScannedNote({
  note,
  onRescan,
}: {
  note: SharedNote;
  onRescan: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  return (
    <Screen
      title="Scanned note"
      footer={
        <Wrap>
          <Button grow kind="grey" label="Scan again" onPress={onRescan} />
          <Button grow label="Save note" onPress={() => setChoosing(true)} />
        </Wrap>
      }
    >
      <Panel>
        <Text size="heading">{note.title || 'Untitled note'}</Text>
        <Text>{note.body}</Text>
      </Panel>
      {choosing && (
        <SaveToSubject
          draft={{ ...note, source: 'qr' }}
          onClose={() => setChoosing(false)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
