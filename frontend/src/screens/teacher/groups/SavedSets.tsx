import { describeSizes } from '@chalkpack/core/classroom/groups';
import { momentLabel } from '@chalkpack/core/text/days';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Group, Section } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { useAppSelector } from '../../../hooks/store';
import { selectGroupSets } from '../../../state/teacher/selectors';

const PAGE = 10;

export function SavedSets({ classId }: { classId: string }): ReactNode {
  const { navigate } = useNavigation();
  const sets = useAppSelector((state) => selectGroupSets(state, classId));
  const [shown, setShown] = useState(PAGE);
  if (sets.length === 0) return null;
  return (
    <Section title="Saved groups">
      <Group>
        {sets.slice(0, shown).map(({ id, createdAt, groups }) => (
          <Row
            key={id}
            title={momentLabel(createdAt)}
            detail={describeSizes(groups.map(({ length }) => length))}
            onPress={() => navigate('SavedGroups', { classId, id })}
          />
        ))}
      </Group>
      {sets.length > shown && (
        <Button kind="plain" label="Show older" onPress={() => setShown(shown + PAGE)} />
      )}
    </Section>
  );
}
