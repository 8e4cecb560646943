import type { Operation } from '@chalkpack/schemas/records/practice';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Key, KeyRow } from '../../components/Key';
import { touch } from '../../theme/measures';

const NAMES = { '+': 'Add', '−': 'Subtract', '×': 'Multiply', '÷': 'Divide' };

interface Props {
  operations: readonly Operation[];
  value: Operation | null;
  onChange: (op: Operation) => void;
}

export function OperationKeys({ operations, value, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Operation" style={{ height: touch.add }}>
      <KeyRow>
        {operations.map((op) => (
          <Key
            key={op}
            role="radio"
            aria-label={NAMES[op]}
            aria-checked={op === value}
            face={op}
            points={32}
            ground="accentTint"
            lit={op === value}
            onPress={() => onChange(op)}
          />
        ))}
      </KeyRow>
    </View>
  );
}
