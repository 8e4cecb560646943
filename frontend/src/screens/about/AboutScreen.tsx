import { librarySources } from '@chalkpack/core/cite/credit';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Group, Panel, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRecords } from '../../hooks/store';
import { usePackQuery } from '../../hooks/usePackQuery';
import { useServices } from '../../hooks/useServices';
import { PARTS } from '../setup/PackParts';
import libraries from './libraries.json';

export function AboutScreen(): ReactNode {
  const navigation = useNavigation();
  const { appVersion } = useServices().device;
  const { data: sources } = usePackQuery([], librarySources);
  const models = useRecords('packFiles').filter(({ credit }) => credit);
  return (
    <Screen title="About">
      <EmptyState
        emoji="🎒"
        title={`Chalkpack ${appVersion}`}
        detail="Pack once. Study anywhere."
      />
      <Section title="Your privacy">
        <Panel>
          <Text>
            Chalkpack has no accounts, ads or tracking. Your notes, pictures and voice stay on this
            phone unless you share them. A question leaves it only when you turn on online answers.
          </Text>
        </Panel>
      </Section>
      <Section title="The lessons">
        <Panel>
          <Text>
            Our lessons are model-written: an AI wrote them and checked them. They can still hold a
            mistake, so if your teacher or your book says something else, ask about it.
          </Text>
        </Panel>
      </Section>
      {sources && (
        <Section title="In your pack">
          <Group>
            {sources.map(({ name, licence }) => (
              <Row key={name} title={name} detail={licence} />
            ))}
            {models.map(({ id, credit }) => (
              <Row key={id} title={PARTS[id].title} detail={credit} />
            ))}
            <Row
              title="Dictionary"
              detail="Sources and licenses"
              onPress={() => navigation.navigate('WordCredits')}
            />
          </Group>
        </Section>
      )}
      <Section title="Open-source licenses">
        <Group>
          {[...new Set(Object.values(libraries))].map((licence) => (
            <Row
              key={licence}
              title={licence}
              detail={Object.entries(libraries)
                .flatMap(([name, its]) => (its === licence ? name : []))
                .join(', ')}
            />
          ))}
        </Group>
      </Section>
    </Screen>
  );
}
