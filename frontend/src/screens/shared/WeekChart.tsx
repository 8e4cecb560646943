import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { corner, space } from '../../theme/measures';
import { useLook } from '../../theme/theme';
import { Panel } from '../../components/layout';
import { Text } from '../../components/Text';

const TALLEST = 72;
const SHORTEST = 4;

interface Props {
  days: readonly { date: Date; value: number }[];
  /** A day's value in words, for screen readers. */
  describe: (value: number) => string;
}

/** A bar for each day. */
export function WeekChart({ days, describe }: Props): ReactNode {
  const { colors } = useLook();
  const today = useServices().now();
  const most = Math.max(1, ...days.map(({ value }) => value));
  return (
    <Panel style={styles.chart}>
      {days.map(({ date, value }) => {
        const height = Math.max(SHORTEST, (value / most) * TALLEST);
        const backgroundColor = value > 0 ? colors.accent : colors.line;
        const isToday = isSameDay(date, today);
        return (
          <View
            key={date.getTime()}
            accessible
            role="img"
            aria-label={`${format(date, 'EEEE')}: ${describe(value)}`}
            style={styles.day}
          >
            {value > 0 && (
              <Text size="label" tone="soft" numberOfLines={1} adjustsFontSizeToFit>
                {value}
              </Text>
            )}
            <View style={[styles.bar, { height, backgroundColor }]} />
            <Text size="small" bold={isToday} tone={isToday ? 'accent' : 'soft'}>
              {format(date, 'EEEEE')}
            </Text>
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 0, paddingHorizontal: space.sm },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: { width: space.xl, borderRadius: corner.sm },
});
