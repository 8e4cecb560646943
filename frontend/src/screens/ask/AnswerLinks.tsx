import type { Lead } from '@chalkpack/core/answer/answer';
import type { Solution } from '@chalkpack/core/math/solver/solution';
import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Chip, NumberDot } from '../../components/Chip';
import { Glyph } from '../../components/Icon';
import { Group, Section, Wrap } from '../../components/layout';
import { Row } from '../../components/Row';
import { shelfName } from '../library/shelfName';
import { SolutionSteps } from '../math/SolutionSteps';

/** The solver's steps, or the way to the whole dictionary entry. */
export function Lookup({
  entry,
  solution,
}: {
  entry: AskEntry;
  solution: Solution | null;
}): ReactNode {
  const navigation = useNavigation();
  const word = entry.kind === 'word' && entry.lookup;
  if (word) {
    return (
      <Group>
        <Row title={`More about “${word}”`} onPress={() => navigation.navigate('Word', { word })} />
      </Group>
    );
  }
  if (!solution?.steps.length) return null;
  return (
    <Section title="Steps">
      <SolutionSteps solution={solution} />
    </Section>
  );
}

export function Sources({ entry }: { entry: AskEntry }): ReactNode {
  const navigation = useNavigation();
  if (entry.sources.length === 0) return null;
  return (
    <Section title="Sources">
      <Group>
        {entry.sources.map((source, index) => (
          <Row
            key={source.id}
            aria-label={`Source ${index + 1}: ${source.title}, ${shelfName(source)}`}
            leading={<NumberDot value={index + 1} />}
            title={source.title}
            detail={shelfName(source)}
            onPress={() => navigation.navigate('Passage', { id: source.id, kept: source })}
          />
        ))}
      </Group>
    </Section>
  );
}

export function BrowseLibrary(): ReactNode {
  const navigation = useNavigation();
  return (
    <Group>
      <Row
        title="Browse the library"
        leading={<Glyph icon="library-outline" ground="sky" />}
        onPress={() => navigation.navigate('Library')}
      />
    </Group>
  );
}

interface LeadsProps {
  title: string;
  leads: Lead[];
  onFollow: (lead: Lead) => void;
}

export function Leads({ title, leads, onFollow }: LeadsProps): ReactNode {
  if (leads.length === 0) return null;
  return (
    <Section title={title}>
      <Wrap>
        {leads.map((lead) => (
          <Chip key={lead.id} label={lead.question} onPress={() => onFollow(lead)} />
        ))}
      </Wrap>
    </Section>
  );
}
