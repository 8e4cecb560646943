import { NOT_A_STUDY_CODE } from '@chalkpack/core/share/code';
import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { usePermission } from '../../hooks/usePermission';
import { ScannedCard } from '../cards/ScannedCard';
import { ScannedNote } from '../share/ScannedNote';
import { useCodeReader } from '../share/useCodeReader';
import type { Destination } from './destinations';
import { DraftList } from './DraftList';
import { ImportRows } from './ImportRows';
import { PermissionNotice } from './PermissionNotice';
import { useIntake } from './useIntake';
import { Viewfinder } from './Viewfinder';

const MODES = [
  { value: 'text', label: 'Text' },
  { value: 'code', label: 'QR code' },
] as const;

type Props = StaticScreenProps<{ sendTo?: Destination; mode?: 'text' | 'code' } | undefined>;

export function ScanScreen({ route: { params } }: Props): ReactNode {
  const sendTo = params?.sendTo;
  const [mode, setMode] = useState(params?.mode ?? 'text');
  const { state: camera, request } = usePermission('camera');
  const focused = useIsFocused();
  const intake = useIntake(sendTo);
  const reader = useCodeReader();

  useEffect(() => {
    if (focused && camera === 'askable') void request();
  }, [focused, camera, request]);

  if (reader.found?.t === 'card')
    return <ScannedCard card={reader.found.d} onRescan={reader.reset} />;
  if (reader.found?.t === 'note')
    return <ScannedNote note={reader.found.d} onRescan={reader.reset} />;

  return (
    <Screen title={sendTo ? 'Scan a question' : 'Scan and import'}>
      {!sendTo && <Segments label="What to scan" options={MODES} value={mode} onChange={setMode} />}
      <PermissionNotice inputs={['camera']} />
      {mode === 'code' && reader.sawOther && (
        <Notice
          kind="error"
          message={NOT_A_STUDY_CODE}
          detail="Ask your friend to show a note or a card in Chalkpack."
        />
      )}
      {camera !== 'denied' && (
        <Viewfinder
          on={focused && camera === 'granted'}
          onCode={mode === 'code' ? reader.read : undefined}
          onPhoto={(photo) => intake.take(photo, 'scan')}
        />
      )}
      {mode === 'text' && (
        <>
          <ImportRows busy={intake.busy} onPick={(file) => intake.take(file, 'import')} />
          <DraftList sendTo={sendTo} adding={intake.busy} />
        </>
      )}
      {intake.refusal}
    </Screen>
  );
}
