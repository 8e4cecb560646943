import { noteCode } from '@chalkpack/core/share/code';
import type { SharedNote } from '@chalkpack/schemas/qr';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { CutWarning } from './CutWarning';
import { QrPanel } from './QrPanel';

export function ShareQrScreen({
  route: { params: note },
}: StaticScreenProps<SharedNote>): ReactNode {
  const { code, kept } = useMemo(() => noteCode(note), [note]);
  const [accepted, setAccepted] = useState<string>();
  const isCut = kept !== note.body;
  const waiting = isCut && accepted !== code;
  return (
    <Screen
      title="Share as QR"
      subtitle={note.title}
      footer={waiting && <Button label="Share the first part" onPress={() => setAccepted(code)} />}
    >
      {!waiting && (
        <>
          <QrPanel code={code} label="QR code of this note" />
          <Text size="small" tone="soft" center>
            A friend opens More, then Scan and import, and chooses QR code.
          </Text>
        </>
      )}
      {isCut && <CutWarning body={note.body} kept={kept} />}
    </Screen>
  );
}
