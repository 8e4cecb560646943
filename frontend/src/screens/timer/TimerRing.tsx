import { clockFace, msLeft, periodMs } from '@chalkpack/core/timer/session';
import type { TimerSession } from '@chalkpack/schemas/records/study';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useLook, useTextZoom } from '../../theme/theme';

const SIZE = 248;
const STROKE = 14;
const CENTRE = SIZE / 2;
const RING = { cx: CENTRE, cy: CENTRE, r: CENTRE - STROKE / 2, strokeWidth: STROKE, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;
/** The digits fill the ring at any text size. */
const DIGITS = 60;

const STATES = { idle: 'Ready', running: 'Focus', paused: 'Paused', break: 'Break', done: 'Done' };

export function TimerRing({ session }: { session: TimerSession }): ReactNode {
  const { colors } = useLook();
  const zoom = useTextZoom();
  // The tick only redraws: on Resume, its own time would be as old as the pause.
  useNow(session.endsAt === null ? null : 250);
  const left = msLeft(session, useServices().now());
  const spent = session.state === 'done' ? 0 : 1 - left / periodMs(session);
  const focusColor = session.state === 'paused' ? colors.edge : colors.accent;
  return (
    <View
      accessible
      role="timer"
      aria-label={`${STATES[session.state]}, ${clockFace(left)} left`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} stroke={colors.line} />
        <Circle
          {...RING}
          stroke={session.completedAt === null ? focusColor : colors.good}
          strokeLinecap="round"
          strokeDasharray={[AROUND, AROUND]}
          strokeDashoffset={AROUND * spent}
        />
      </Svg>
      <Text size={DIGITS / zoom} style={styles.digits}>
        {clockFace(left)}
      </Text>
      <Text tone="soft">{STATES[session.state]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    marginVertical: STROKE / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
});
