import { usesAngles } from '@chalkpack/core/math/angle';
import { roundToDigits, withRelation } from '@chalkpack/core/math/print/digits';
import { plural } from '@chalkpack/core/text/amounts';
import type { PastCalculation } from '@chalkpack/schemas/records/math';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { Group } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useAppDispatch, useRecords } from '../../../hooks/store';
import { clearCalculations } from '../../../state/math';

interface Props {
  onRecall: (past: PastCalculation) => void;
  onClose: () => void;
}

function describe({ expression, angle }: PastCalculation): string {
  return usesAngles(expression) ? `${expression}, in ${angle}` : expression;
}

export function HistoryDialog({ onRecall, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const history = useRecords('calculations');
  const [clearing, setClearing] = useState(false);

  if (history.length === 0) {
    return (
      <Dialog title="History" closeLabel="Close" onClose={onClose}>
        <EmptyState
          emoji="🧮"
          title="Nothing yet"
          detail="Each time you press =, the answer is kept here."
        />
      </Dialog>
    );
  }
  // The question takes the list's place in the same dialog, since iOS cannot swap one for another.
  if (clearing) {
    return (
      <Dialog
        title="Clear the history?"
        action={{
          label: 'Clear history',
          danger: true,
          onPress: () => dispatch(clearCalculations()),
        }}
        onClose={() => setClearing(false)}
      >
        <Text tone="soft">This removes {plural(history.length, 'calculation')}.</Text>
      </Dialog>
    );
  }
  return (
    <Dialog title="History" closeLabel="Close" onClose={onClose}>
      <Group>
        {history.toReversed().map((past) => (
          <Row
            key={past.id}
            title={describe(past)}
            detail={withRelation(roundToDigits(past.digits, 12))}
            mark={null}
            onPress={() => {
              onClose();
              onRecall(past);
            }}
          />
        ))}
        <Row title="Clear history" tone="bad" mark={null} onPress={() => setClearing(true)} />
      </Group>
    </Dialog>
  );
}
