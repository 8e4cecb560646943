import { plural } from '@chalkpack/core/text/amounts';
import { focusMinutes, hoursAndMinutes, loggedIn } from '@chalkpack/core/timer/log';
import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { ReactNode } from 'react';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { WeekChart } from '../../components/WeekChart';
import { useAppSelector, useRecords } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectSubjects } from '../../state/subjects';
import { SubjectGlyph } from '../shared/SubjectGlyph';

const NO_SUBJECT = { id: null, name: 'No subject', libraryKey: null };

/** This week's focus time, by day and by subject. */
export function FocusWeek(): ReactNode {
  const monday = startOfISOWeek(useNow(60_000));
  const week = loggedIn(useRecords('timerSessions'), monday, 7);
  const days = Array.from({ length: 7 }, (_, index) => {
    const date = addDays(monday, index);
    return { date, value: focusMinutes(loggedIn(week, date, 1)) };
  });
  const subjects = [...useAppSelector(selectSubjects), NO_SUBJECT]
    .map((subject) => ({ ...subject, logged: week.filter((one) => one.subjectId === subject.id) }))
    .filter(({ logged }) => logged.length > 0);

  return (
    <Section title={`This week · ${hoursAndMinutes(focusMinutes(week))}`}>
      <WeekChart days={days} describe={hoursAndMinutes} />
      {subjects.length === 0 ? (
        <Text size="small" tone="soft" center>
          Finish a focus period and it will show here.
        </Text>
      ) : (
        <Group>
          {subjects.map(({ id, name, libraryKey, logged }) => (
            <Row
              key={id}
              title={name}
              detail={`${plural(logged.length, 'focus period')} · ${hoursAndMinutes(focusMinutes(logged))}`}
              leading={<SubjectGlyph subject={libraryKey} />}
            />
          ))}
        </Group>
      )}
    </Section>
  );
}
