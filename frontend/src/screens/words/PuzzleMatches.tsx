import { plural } from '@chalkpack/core/text/amounts';
import { solvePuzzle } from '@chalkpack/core/words/puzzle';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/layout';
import { usePackQuery } from '../../hooks/usePackQuery';
import { Pending } from './NeedsWords';
import { WordChips } from './WordChips';

const PAGE = 40;

export function PuzzleMatches(puzzle: { pattern: string; letters: string }): ReactNode {
  const name = JSON.stringify(puzzle);
  const [opened, setOpened] = useState({ name, limit: PAGE });
  const limit = opened.name === name ? opened.limit : PAGE;
  const { data, error } = usePackQuery([name, limit], (db) => solvePuzzle(db, puzzle, limit));
  if (!data) return <Pending error={error} />;

  const lists = [
    { ...data, noun: data.kind === 'anagram' ? 'anagram' : 'word' },
    { ...data.shorter, noun: 'shorter word' },
  ].filter(({ count }) => count > 0);
  if (lists.length === 0) {
    return (
      <EmptyState emoji="🧩" title="No words fit" detail="Check each letter, or change one to ?." />
    );
  }
  return lists.map(({ noun, words, count }) => (
    <Section key={noun} title={plural(count, noun)}>
      <WordChips words={words} />
      {count > words.length && (
        <Button
          kind="grey"
          icon="chevron-down"
          label={`More ${noun}s`}
          onPress={() => setOpened({ name, limit: limit + PAGE })}
        />
      )}
    </Section>
  ));
}
