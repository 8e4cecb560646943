import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../hooks/store';
import { selectHistory } from '../../state/ask/history';
import { HistoryRow } from './HistoryRow';

const SHOWN = 5;

export const RecentHistory = memo(function RecentHistory({
  onOpen,
}: {
  onOpen: (entry: AskEntry) => void;
}): ReactNode {
  const navigation = useNavigation();
  const history = useAppSelector(selectHistory);
  if (history.length === 0) return null;
  return (
    <Section title="History">
      <Group>
        {history.slice(0, SHOWN).map((entry) => (
          <HistoryRow key={entry.id} entry={entry} onOpen={onOpen} />
        ))}
        <Row title="All history" tone="accent" onPress={() => navigation.navigate('AskHistory')} />
      </Group>
    </Section>
  );
});
