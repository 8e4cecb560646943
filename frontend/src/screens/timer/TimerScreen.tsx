import { FIRST_CHOICES, idleSession } from '@chalkpack/core/timer/session';
import { BREAK_MINUTES, FOCUS_MINUTES } from '@chalkpack/schemas/records/study';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Group, Wrap } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { pauseTimer, resetTimer, selectTimer, setUpTimer, startTimer } from '../../state/timer';
import { AlertPermission } from '../shared/AlertPermission';
import { SubjectChip } from '../shared/SubjectChip';
import { FocusWeek } from './FocusWeek';
import { TimerRing } from './TimerRing';

const MAIN_BUTTON = {
  idle: { label: 'Start', icon: 'play', action: startTimer },
  running: { label: 'Pause', icon: 'pause', action: pauseTimer },
  paused: { label: 'Resume', icon: 'play', action: startTimer },
  break: null,
  done: { label: 'Start again', icon: 'play', action: startTimer },
} as const;

const inMinutes = (value: number): string => `${value} min`;

export function TimerScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const services = useServices();
  const session = useAppSelector(selectTimer) ?? idleSession('', FIRST_CHOICES, services.now());
  const { state } = session;
  const main = MAIN_BUTTON[state];
  return (
    <Screen title="Timer">
      <View style={styles.subject}>
        <SubjectChip
          subjectId={session.subjectId}
          none="No subject"
          onChange={(subjectId) => dispatch(setUpTimer({ subjectId }))}
        />
      </View>
      <TimerRing session={session} />
      <Wrap>
        {state !== 'idle' && (
          <Button
            grow
            kind="tonal"
            icon="refresh"
            label="Reset"
            onPress={() => dispatch(resetTimer())}
          />
        )}
        {main && (
          <Button
            grow
            icon={main.icon}
            label={main.label}
            onPress={() => dispatch(main.action())}
          />
        )}
      </Wrap>
      {state === 'idle' || state === 'done' ? (
        <Group>
          <Stepper
            label="Focus"
            {...FOCUS_MINUTES}
            step={5}
            value={session.focusMin}
            format={inMinutes}
            onChange={(focusMin) => dispatch(setUpTimer({ focusMin }))}
          />
          <Stepper
            label="Break"
            {...BREAK_MINUTES}
            value={session.breakMin}
            format={inMinutes}
            onChange={(breakMin) => dispatch(setUpTimer({ breakMin }))}
          />
        </Group>
      ) : (
        <AlertPermission without="The timer still counts, but it cannot ring when time is up." />
      )}
      <FocusWeek />
    </Screen>
  );
}

const styles = StyleSheet.create({ subject: { alignItems: 'center' } });
