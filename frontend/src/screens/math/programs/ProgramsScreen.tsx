import { PROGRAM_EXAMPLES } from '@chalkpack/core/math/programs/examples';
import { plural } from '@chalkpack/core/text/amounts';
import type { CalcProgram } from '@chalkpack/schemas/records/math';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Group, Section } from '../../../components/layout';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useRecords } from '../../../hooks/store';

function summary({ body, inputs }: CalcProgram): string {
  const lines = plural(body.trimEnd().split('\n').length, 'line');
  return inputs.length > 0 ? `${lines} · asks for ${inputs.join(', ')}` : lines;
}

export function ProgramsScreen(): ReactNode {
  const navigation = useNavigation();
  const programs = useRecords('calcPrograms');
  const add = { label: 'New program', onPress: () => navigation.navigate('Program', {}) };
  return (
    <Screen title="Programs" scroll={false} add={programs.length > 0 ? add : undefined}>
      <List
        items={programs.toReversed()}
        keyOf={({ id }) => id}
        row={(program) => (
          <Row
            title={program.name}
            detail={summary(program)}
            detailLines={2}
            onPress={() => navigation.navigate('Program', { id: program.id })}
            after={
              <IconButton
                kind="tonal"
                icon="play"
                label={`Run ${program.name}`}
                onPress={() =>
                  navigation.navigate('ProgramRun', { name: program.name, body: program.body })
                }
              />
            }
          />
        )}
        empty={
          <EmptyState
            emoji="⌨️"
            title="No programs yet"
            detail="Write steps once, then run them with any numbers."
            action={add}
          />
        }
        footer={
          <Section title="Start from an example">
            <Group>
              {PROGRAM_EXAMPLES.map(({ name, about, body }) => (
                <Row
                  key={name}
                  title={name}
                  detail={about}
                  onPress={() => navigation.navigate('Program', { start: { name, body } })}
                />
              ))}
            </Group>
          </Section>
        }
      />
    </Screen>
  );
}
