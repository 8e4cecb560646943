import { usesAngles, type AngleMode } from '@chalkpack/core/math/angle';
import type { RunStatus } from '@chalkpack/core/math/programs/session';
import { MAX_PROGRAM_STEPS, STEP_LIMIT_REACHED } from '@chalkpack/core/math/programs/statement';
import { plural } from '@chalkpack/core/text/amounts';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { Panel } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useAppSelector } from '../../../hooks/store';
import { selectMathSettings } from '../../../state/math';
import { AngleSwitch } from '../AngleSwitch';
import { Code } from './Code';
import { InputField } from './InputField';
import { useRun } from './useRun';

type Params = { name: string; body: string };

/** Thousands of lines are drawn as a few dozen texts. */
const LINES_PER_TEXT = 100;

export function RunScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { angle } = useAppSelector(selectMathSettings);
  const [turn, setTurn] = useState(0);
  return (
    <Console
      key={`${turn} ${angle}`}
      {...route.params}
      angle={angle}
      onAgain={() => setTurn(turn + 1)}
    />
  );
}

function Console({
  name,
  body,
  angle,
  onAgain,
}: Params & { angle: AngleMode; onAgain: () => void }): ReactNode {
  const { lines, status, answer, stop } = useRun(body, angle);
  const scroll = useRef<ScrollView>(null);
  const blocks = Array.from({ length: Math.ceil(lines.length / LINES_PER_TEXT) }, (_, index) =>
    lines.slice(index * LINES_PER_TEXT, (index + 1) * LINES_PER_TEXT).join('\n'),
  );

  useEffect(() => {
    const frame = requestAnimationFrame(() => scroll.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [lines.length, status.kind]);

  function footer(): ReactNode {
    if (status.kind === 'asking')
      return <InputField key={lines.length} prompt={status.prompt} onAnswer={answer} />;
    if (status.kind === 'running')
      return <Button kind="grey" icon="stop" label="Stop" onPress={stop} />;
    return <Button icon="refresh" label="Run again" onPress={onAgain} />;
  }

  return (
    <Screen title={name} scrollRef={scroll} footer={footer()}>
      {usesAngles(body) && <AngleSwitch />}
      {blocks.length > 0 && (
        <Panel role="log" aria-label="Output">
          <View>
            {blocks.map((text, index) => (
              <Code key={index} selectable>
                {text}
              </Code>
            ))}
          </View>
        </Panel>
      )}
      <StatusNotice status={status} printed={lines.length > 0} />
    </Screen>
  );
}

function StatusNotice({ status, printed }: { status: RunStatus; printed: boolean }): ReactNode {
  switch (status.kind) {
    case 'running':
      return <Notice message="Running…" />;
    case 'asking':
      return !printed && <Notice message="The program is waiting for a number." />;
    case 'stopped':
      return <Notice message="Stopped." />;
    case 'done':
      return (
        <Notice
          kind="good"
          message="Finished."
          detail={printed ? undefined : 'Add a print line to see a result.'}
        />
      );
    case 'error':
      return <Notice kind="error" message={status.message} />;
    case 'stepLimit': {
      const detail = `It stopped at line ${status.line} after ${plural(MAX_PROGRAM_STEPS, 'step')}. Look for a loop that never ends.`;
      return <Notice kind="caution" message={STEP_LIMIT_REACHED} detail={detail} />;
    }
  }
}
