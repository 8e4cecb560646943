import { plural } from '@chalkpack/core/text/amounts';
import { focusMinutes, hoursAndMinutes } from '@chalkpack/core/timer/log';
import type { TimerSession } from '@chalkpack/schemas/records/study';
import type { ReactNode } from 'react';
import { Group } from '../../components/layout';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../hooks/store';
import { selectSubjects } from '../../state/subjects';
import { SubjectGlyph } from './SubjectGlyph';

const NO_SUBJECT = { id: null, name: 'No subject', libraryKey: null };

/** The time that finished focus periods gave to each subject, most first. */
export function FocusBySubject({ sessions }: { sessions: readonly TimerSession[] }): ReactNode {
  const totals = [...useAppSelector(selectSubjects), NO_SUBJECT]
    .map((subject) => {
      const logged = sessions.filter(({ subjectId }) => subjectId === subject.id);
      return { ...subject, count: logged.length, minutes: focusMinutes(logged) };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.minutes - a.minutes);
  return (
    <Group>
      {totals.map(({ id, name, libraryKey, count, minutes }) => (
        <Row
          key={id ?? name}
          title={name}
          detail={`${plural(count, 'focus period')} · ${hoursAndMinutes(minutes)}`}
          leading={<SubjectGlyph subject={libraryKey} />}
        />
      ))}
    </Group>
  );
}
