import { focusMinutes, hoursAndMinutes, loggedIn } from '@chalkpack/core/timer/log';
import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { ReactNode } from 'react';
import { Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { WeekChart } from '../shared/WeekChart';
import { useRecords } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { FocusBySubject } from '../shared/FocusBySubject';

/** This week's focus time, by day and by subject. */
export function FocusWeek(): ReactNode {
  const monday = startOfISOWeek(useNow(60_000));
  const week = loggedIn(useRecords('timerSessions'), monday, 7);
  const days = Array.from({ length: 7 }, (_, index) => {
    const date = addDays(monday, index);
    return { date, value: focusMinutes(loggedIn(week, date, 1)) };
  });

  return (
    <Section title={`This week · ${hoursAndMinutes(focusMinutes(week))}`}>
      <WeekChart days={days} describe={hoursAndMinutes} />
      {week.length === 0 ? (
        <Text size="small" tone="soft" center>
          Finish a focus period and it will show here.
        </Text>
      ) : (
        <FocusBySubject sessions={week} />
      )}
    </Section>
  );
}
