import { MAX_PROGRAM_LINES, MAX_PROGRAM_STEPS } from '@chalkpack/core/math/programs/statement';
import { plural } from '@chalkpack/core/text/amounts';
import type { ReactNode } from 'react';
import { Dialog } from '../../../components/Dialog';
import { Group } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Code } from './Code';

const STATEMENTS = [
  ['input "Your age", n', 'Asks for a number and calls it n. The words are optional.'],
  ['let m = n * 12', 'Works out a value and gives it a name.'],
  ['print "Months:", m', 'Shows words and values.'],
  [
    'if n >= 10 goto 1',
    'Does the rest of the line only when the test is true. Test with =, <>, <, >, <= or >=, and join tests with “and” or “or”.',
  ],
  [
    'goto 2',
    'Jumps to line 2. Or start a line with a name, such as “again:”, and write goto again.',
  ],
  ['end', 'Stops the program.'],
  ['# a note', 'The program skips whatever follows #.'],
];

export function HelpDialog({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Dialog title="Writing a program" closeLabel="Close" onClose={onClose}>
      <Text tone="soft">Put one of these on each line.</Text>
      <Group>
        {STATEMENTS.map(([code, meaning]) => (
          <Row key={code} title={<Code bold>{code}</Code>} detail={meaning} />
        ))}
      </Group>
      <Text size="small" tone="soft">
        All the calculator’s math works, such as sqrt(n), round(n), sin(n) and n mod 2. A program
        can have {MAX_PROGRAM_LINES} lines, and stops after {plural(MAX_PROGRAM_STEPS, 'step')}.
      </Text>
    </Dialog>
  );
}
