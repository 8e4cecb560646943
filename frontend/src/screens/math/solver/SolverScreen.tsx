import { entryOf, insert } from '@chalkpack/core/math/calculator/entry';
import { solve } from '@chalkpack/core/math/solver/solve';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { IconButton } from '../../../components/Button';
import { Group, Section } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useAppSelector } from '../../../hooks/store';
import { selectMathSettings } from '../../../state/math';
import { space } from '../../../theme/measures';
import { CameraButton } from '../../scan/CameraButton';
import { PermissionNotice } from '../../scan/PermissionNotice';
import { useKeyedField } from '../typing';
import { Mistake } from './Mistake';
import { SignKeys } from './SignKeys';
import { Worked } from './Worked';

const TYPING_PAUSE_MS = 400;

const EXAMPLES = [
  { title: '30 − 18 ÷ (1 + 2)', detail: 'Order of operations' },
  { title: '1/2 + 2/3 × 2', detail: 'Fractions' },
  { title: '15% of 80', detail: 'Percent' },
  { title: '3(x − 2) = x + 4', detail: 'An equation' },
  { title: 'x² − 5x + 6 = 0', detail: 'A quadratic' },
];

export function SolverScreen({
  route: { params },
}: StaticScreenProps<{ input?: string } | undefined>): ReactNode {
  const { angle } = useAppSelector(selectMathSettings);
  const { entry, setEntry, inputProps } = useKeyedField(params?.input ?? '');
  const [settled, pause] = useDebounce(entry.text, TYPING_PAUSE_MS);
  // An example arrives whole, so there is no typing to wait for.
  const problem = EXAMPLES.some(({ title }) => title === entry.text) ? entry.text : settled;
  const result = useMemo(
    () => (problem.trim() === '' ? null : solve(problem, angle)),
    [problem, angle],
  );

  // Scan hands its text back to a Solver that is already open.
  const [taken, setTaken] = useState(params);
  if (params !== taken) {
    setTaken(params);
    if (params?.input) setEntry(entryOf(params.input));
  }

  return (
    <Screen title="Solver">
      <TextField
        {...inputProps}
        hideLabel
        label="Problem"
        placeholder="Type a problem"
        size="large"
        returnKeyType="go"
        onSubmitEditing={() => pause.flush()}
        trailing={
          entry.text === '' ? (
            <CameraButton sendTo="Solver" />
          ) : (
            <IconButton icon="close" label="Clear" onPress={() => setEntry(entryOf(''))} />
          )
        }
        below={<SignKeys onKey={(key) => setEntry((latest) => insert(latest, key))} />}
      />
      {entry.text === '' && <PermissionNotice inputs={['camera']} />}
      <View style={[styles.result, result && problem !== entry.text && styles.outOfDate]}>
        {result?.kind === 'solved' && <Worked solution={result} />}
        {result?.kind === 'refused' && <Mistake text={problem} refused={result} />}
        {!result && (
          <Section title="Try one">
            <Group>
              {EXAMPLES.map((example) => (
                <Row
                  key={example.title}
                  {...example}
                  onPress={() => setEntry(entryOf(example.title))}
                />
              ))}
            </Group>
          </Section>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { gap: space.md },
  outOfDate: { opacity: 0.4 },
});
