import { plural } from '@chalkpack/core/text/amounts';
import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from '../../components/Button';
import { DeleteDialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { forgetAnswers, selectHistory } from '../../state/ask/history';
import { HistoryRow } from './HistoryRow';

export function HistoryScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const history = useAppSelector(selectHistory);
  const [clearing, setClearing] = useState(false);
  const reopen = useLatestCallback((kept: AskEntry) => navigation.navigate('Ask', { kept }));
  return (
    <Screen
      title="History"
      scroll={false}
      actions={
        history.length > 0 && (
          <IconButton icon="trash-outline" label="Delete all" onPress={() => setClearing(true)} />
        )
      }
    >
      <List
        items={history}
        keyOf={({ id }) => id}
        row={(entry) => <HistoryRow entry={entry} onOpen={reopen} />}
        empty={
          <EmptyState
            emoji="💭"
            title="No questions yet"
            detail="What you ask is kept here, on this phone only."
            action={{ label: 'Ask a question', onPress: () => navigation.goBack() }}
          />
        }
      />
      {clearing && (
        <DeleteDialog
          title="Delete all history?"
          message={`${plural(history.length, 'question')} will go. Answers that you saved as notes stay.`}
          onClose={() => setClearing(false)}
          onDelete={() => dispatch(forgetAnswers(history))}
        />
      )}
    </Screen>
  );
}
