import { accuracyOf, totalOf } from '@chalkpack/core/practice/progress';
import { focusMinutes, hoursAndMinutes } from '@chalkpack/core/timer/log';
import type { PracticeDay } from '@chalkpack/schemas/records/practice';
import type { TimerSession } from '@chalkpack/schemas/records/study';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Glyph } from '../../components/Icon';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../hooks/store';
import { selectSubjects } from '../../state/subjects';
import { ACTIVITIES, ACTIVITY_IDS } from '../../tools/registry';
import { SubjectGlyph } from '../shared/SubjectGlyph';

const NO_SUBJECT = { id: null, name: 'No subject', libraryKey: null };

export function AccuracyByActivity({ days }: { days: readonly PracticeDay[] }): ReactNode {
  if (days.length === 0) return null;
  return (
    <Section title="Accuracy">
      <Group>
        {ACTIVITY_IDS.map((id) => {
          const { title, emoji, ground } = ACTIVITIES[id];
          const tally = totalOf(days.filter(({ activity }) => activity === id));
          return (
            tally.attempts > 0 && (
              <Row
                key={id}
                title={title}
                detail={`${tally.correct} of ${tally.attempts} right`}
                badge={accuracyOf(tally)}
                leading={<Glyph emoji={emoji} ground={ground} />}
              />
            )
          );
        })}
      </Group>
    </Section>
  );
}

export function FocusBySubject({ sessions }: { sessions: readonly TimerSession[] }): ReactNode {
  const { navigate } = useNavigation();
  const totals = [...useAppSelector(selectSubjects), NO_SUBJECT]
    .map((subject) => ({
      ...subject,
      minutes: focusMinutes(sessions.filter(({ subjectId }) => subjectId === subject.id)),
    }))
    .filter(({ minutes }) => minutes > 0)
    .sort((a, b) => b.minutes - a.minutes);
  return (
    <Section title="Focus by subject">
      <Group>
        {totals.map(({ id, name, libraryKey, minutes }) => (
          <Row
            key={id ?? name}
            title={name}
            badge={hoursAndMinutes(minutes)}
            leading={<SubjectGlyph subject={libraryKey} />}
          />
        ))}
        {totals.length === 0 && (
          <Row
            title="Start the timer"
            detail="Finished focus sessions add up here."
            leading={<Glyph icon="timer-outline" ground="lilac" />}
            onPress={() => navigate('Timer')}
          />
        )}
      </Group>
    </Section>
  );
}
