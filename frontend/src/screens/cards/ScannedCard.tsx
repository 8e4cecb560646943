import type { SharedCard } from '@chalkpack/schemas/qr';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Wrap } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { useAppDispatch, useRecord } from '../../hooks/store';
import { importCard, OWN_CARD } from '../../state/cards';
import { CardFace } from './CardFace';

export function ScannedCard({
  card,
  onRescan,
}: {
  card: SharedCard;
  onRescan: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  // As it was at the scan, so that the wording holds while the screen slides away.
  const [known] = useState(useRecord('shareCards', card.id));

  function save(): void {
    dispatch(importCard(card));
    showToast(`${known ? 'Updated' : 'Added'} ${card.nickname}`);
    navigation.dispatch(StackActions.popTo('Cards'));
  }

  return (
    <Screen
      title="Scanned card"
      footer={
        <Wrap>
          <Button grow kind="grey" label="Scan again" onPress={onRescan} />
          {!known?.isMine && (
            <Button grow label={known ? 'Update card' : 'Add to friends'} onPress={save} />
          )}
        </Wrap>
      }
    >
      {known && (
        <Notice
          message={
            known.isMine ? OWN_CARD : `This replaces the card you have for ${known.nickname}.`
          }
        />
      )}
      <CardFace card={card} />
    </Screen>
  );
}
