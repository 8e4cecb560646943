import { plural } from '@chalkpack/core/text/amounts';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useRecords } from '../../hooks/store';
import { StarredRow } from './StarredRow';

export function StarredWordsScreen(): ReactNode {
  const stars = useRecords('starredWords');
  return (
    <Screen title="Starred words" subtitle={plural(stars.length, 'word')} scroll={false}>
      <List
        items={stars.toReversed()}
        keyOf={({ id }) => id}
        row={(star) => <StarredRow star={star} />}
        empty={
          <EmptyState
            emoji="⭐"
            title="No starred words"
            detail="Tap a word’s star to keep it here."
          />
        }
      />
    </Screen>
  );
}
