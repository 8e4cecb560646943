import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { useRecord } from '../../hooks/store';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { VoiceDialog } from './VoiceDialog';

/** Listens for a question. `onText` is called only when words were heard. */
export function VoiceButton({ onText }: { onText: (text: string) => void }): ReactNode {
  const navigation = useNavigation();
  const microphone = usePermission('microphone');
  const model = useRecord('packFiles', useServices().speechInput.packFile);
  const [shown, setShown] = useState<'offer' | 'voice' | null>(null);
  const close = (): void => setShown(null);

  async function open(): Promise<void> {
    Keyboard.dismiss();
    if (!model) setShown('offer');
    else if (await microphone.request()) setShown('voice');
  }

  function openPack(): void {
    close();
    navigation.navigate('Pack');
  }

  return (
    <>
      {microphone.state !== 'denied' && (
        <IconButton
          kind="grey"
          icon={model ? 'mic-outline' : 'mic-off-outline'}
          label="Ask by voice"
          onPress={open}
        />
      )}
      {shown === 'voice' && model && (
        <VoiceDialog modelPath={model.path} onText={onText} onClose={close} />
      )}
      {shown === 'offer' && (
        <Dialog
          title="Voice is not installed"
          closeLabel="Not now"
          onClose={close}
          action={{ label: 'Get voice', onPress: openPack }}
        >
          <Text tone="soft">
            It comes with the knowledge pack, so what you say never leaves this phone.
          </Text>
        </Dialog>
      )}
    </>
  );
}
