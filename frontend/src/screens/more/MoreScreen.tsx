import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Glyph } from '../../components/Icon';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector, useSetting } from '../../hooks/store';
import { changeSettings } from '../../state/settings';
import { usePlannerBadge } from '../planner/usePlannerBadge';
import { useReviewBadge } from '../practice/useReviewBadge';

export function MoreScreen(): ReactNode {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const teaching = useSetting('teacherMode');
  const needsLook = useAppSelector((state) => state.saving.setAside > 0);
  return (
    <Screen kind="tab" title="More">
      <Section title="Study">
        <Group>
          <Row
            title="Library"
            leading={<Glyph icon="library-outline" ground="sky" />}
            onPress={() => navigate('Library')}
          />
          <PlannerLink />
          <Row
            title="Timer"
            leading={<Glyph icon="timer-outline" ground="lilac" />}
            onPress={() => navigate('Timer')}
          />
          <PracticeLink />
        </Group>
      </Section>
      <Section title="Share">
        <Group>
          <Row
            title="Scan and import"
            leading={<Glyph icon="scan-outline" ground="sky" />}
            onPress={() => navigate('Scan')}
          />
          <Row
            title="Cards"
            leading={<Glyph icon="id-card-outline" ground="peach" />}
            onPress={() => navigate('Cards')}
          />
        </Group>
      </Section>
      <Section title="App">
        <Group>
          <SwitchRow
            title="I’m a teacher"
            leading={<Glyph icon="school-outline" ground="lilac" />}
            value={teaching}
            onChange={(teacherMode) => dispatch(changeSettings({ teacherMode }))}
          />
          {teaching && (
            <Row
              title="Teacher Tools"
              leading={<Glyph icon="people-outline" ground="mint" />}
              onPress={() => navigate('TeacherHome')}
            />
          )}
          <Row
            title="Settings"
            badge={needsLook ? 'Needs a look' : undefined}
            leading={<Glyph icon="settings-outline" ground="sky" />}
            onPress={() => navigate('Settings')}
          />
          <Row
            title="About"
            leading={<Glyph icon="information-circle-outline" ground="peach" />}
            onPress={() => navigate('About')}
          />
        </Group>
      </Section>
    </Screen>
  );
}

// These two follow the clock and the records, which need not redraw the whole screen.

function PlannerLink(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Row
      title="Planner"
      badge={usePlannerBadge()}
      leading={<Glyph icon="calendar-outline" ground="peach" />}
      onPress={() => navigate('Planner')}
    />
  );
}

function PracticeLink(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Row
      title="Practice"
      badge={useReviewBadge()}
      leading={<Glyph icon="game-controller-outline" ground="mint" />}
      onPress={() => navigate('Practice')}
    />
  );
}
