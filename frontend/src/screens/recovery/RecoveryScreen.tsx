import { explain, isStorageFull, Refusal } from '@chalkpack/core/refusal';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import type { StoreOpening } from '../../hooks/useStoreOpening';
import { exportRecords } from './exportRecords';

/** Stands in for the app until the records are read: blank at first, then a way out. */
export function RecoveryScreen({ error, slow, retry }: StoreOpening): ReactNode {
  const services = useServices();
  if (error === undefined && !slow) return <Screen kind="alone">{null}</Screen>;
  return (
    <Screen
      kind="alone"
      footer={
        <>
          <Button label="Retry" onPress={retry} />
          <Button
            kind="tonal"
            icon="share-outline"
            label="Export what is saved"
            onPress={() => exportRecords(services)}
          />
        </>
      }
    >
      <EmptyState
        isScreenTitle
        emoji={slow ? '⏳' : '🧰'}
        title={slow ? 'Your work is slow to open' : 'We could not open your work'}
        detail={
          slow
            ? 'Nothing is lost. You can keep waiting, or try again.'
            : 'Nothing was changed or deleted. Try again, or export a copy for someone who can help.'
        }
      />
      {(error instanceof Refusal || isStorageFull(error)) && (
        <Notice kind="caution" message={explain(error)} />
      )}
    </Screen>
  );
}
