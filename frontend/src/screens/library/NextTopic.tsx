import { passageAfter } from '@chalkpack/core/library/browse';
import type { Passage } from '@chalkpack/core/library/passage';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { useSetting } from '../../hooks/store';
import { usePackQuery } from '../../hooks/usePackQuery';

/** Lets a unit be read through. It takes this screen's place, so Back still leads to the list. */
export function NextTopic({ after }: { after: Passage }): ReactNode {
  const navigation = useNavigation();
  const reader = useSetting('gradeBand');
  const next = usePackQuery([after.id, reader], (db) => passageAfter(db, after, reader)).data;
  if (!next) return null;
  return (
    <Section title="Read next">
      <Group>
        <Row
          title={next.title}
          detail={next.questions[0]}
          onPress={() => navigation.dispatch(StackActions.replace('Passage', { id: next.id }))}
        />
      </Group>
    </Section>
  );
}
