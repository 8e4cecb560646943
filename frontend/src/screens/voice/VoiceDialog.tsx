import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Progress';
import { Text } from '../../components/Text';
import { LevelMeter } from './LevelMeter';
import { useDictation } from './useDictation';

const TITLES = {
  listening: 'Listening…',
  transcribing: 'Writing it down…',
  unheard: 'No words heard',
  failed: 'Voice did not work',
};

interface Props {
  modelPath: string;
  onText: (text: string) => void;
  onClose: () => void;
}

export function VoiceDialog({ modelPath, onText, onClose }: Props): ReactNode {
  const { stage, levels, finish, retry } = useDictation(modelPath, (text) => {
    onClose();
    onText(text);
  });

  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'background') onClose();
    });
    return () => watch.remove();
  }, [onClose]);

  const tryAgain = { label: 'Try again', onPress: retry };
  const action = {
    listening: { label: 'Done', onPress: finish },
    transcribing: undefined,
    unheard: tryAgain,
    failed: tryAgain,
  }[stage.name];

  return (
    <Dialog title={TITLES[stage.name]} action={action} onClose={onClose}>
      {stage.name === 'listening' && (
        <>
          <LevelMeter levels={levels} />
          <Text tone="soft">Say your question. You can fix the words afterward.</Text>
        </>
      )}
      {stage.name === 'transcribing' && <Placeholder label="Writing your words down" />}
      {stage.name === 'unheard' && (
        <Notice message="Hold the phone closer, away from noise, and try again." />
      )}
      {stage.name === 'failed' && <Notice kind="error" message={stage.message} />}
    </Dialog>
  );
}
