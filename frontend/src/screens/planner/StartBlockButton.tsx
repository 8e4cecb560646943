import { isMidFocus } from '@chalkpack/core/timer/session';
import type { PlannerItem } from '@chalkpack/schemas/records/study';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { DeleteDialog } from '../../components/Dialog';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectTimer, startBlock } from '../../state/timer';

export function StartBlockButton({ block }: { block: PlannerItem }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const busy = useAppSelector((state) => isMidFocus(selectTimer(state)));
  const [asking, setAsking] = useState(false);

  function start(): void {
    dispatch(startBlock(block));
    navigation.navigate('Timer');
  }

  return (
    <>
      <IconButton
        kind="tonal"
        icon="play"
        label={`Start timer for ${block.title}`}
        onPress={busy ? () => setAsking(true) : start}
      />
      {asking && (
        <DeleteDialog
          title="Start the timer over?"
          message="You are in the middle of a focus period. It will not be counted."
          label="Start over"
          onClose={() => setAsking(false)}
          onDelete={start}
        />
      )}
    </>
  );
}
