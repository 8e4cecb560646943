import { accuracyOf, totalOf } from '@chalkpack/core/practice/progress';
import type { PracticeDay } from '@chalkpack/schemas/records/practice';
import type { TimerSession } from '@chalkpack/schemas/records/study';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Glyph } from '../../components/Icon';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { ACTIVITIES, ACTIVITY_IDS } from '../../tools/registry';
import { FocusBySubject } from '../shared/FocusBySubject';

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

export function FocusTime({ sessions }: { sessions: readonly TimerSession[] }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Section title="Focus by subject">
      {sessions.length > 0 ? (
        <FocusBySubject sessions={sessions} />
      ) : (
        <Group>
          <Row
            title="Start the timer"
            detail="Finished focus periods add up here."
            leading={<Glyph icon="timer-outline" ground="lilac" />}
            onPress={() => navigate('Timer')}
          />
        </Group>
      )}
    </Section>
  );
}
