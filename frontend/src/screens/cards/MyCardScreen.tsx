import { cardCode } from '@chalkpack/core/share/code';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Wrap } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/store';
import { selectMyCard } from '../../state/cards';
import { QrPanel } from '../share/QrPanel';
import { CardFace } from './CardFace';

export function MyCardScreen(): ReactNode {
  const { navigate, goBack } = useNavigation();
  const card = useAppSelector(selectMyCard);
  const code = useMemo(() => card && cardCode(card), [card]);
  return (
    <Screen
      title="My Card"
      actions={<Button kind="plain" label="Edit" onPress={() => navigate('CardEditor')} />}
    >
      {card && <CardFace card={card} />}
      {!!code && <QrPanel code={code} label="QR code of your card" />}
      <Text size="small" tone="soft" center>
        A friend scans this to add your card.
      </Text>
      <Wrap>
        <Button
          grow
          kind="tonal"
          icon="scan-outline"
          label="Scan a friend"
          onPress={() => navigate('Scan', { mode: 'code' })}
        />
        <Button grow kind="tonal" icon="people-outline" label="Friends" onPress={goBack} />
      </Wrap>
    </Screen>
  );
}
