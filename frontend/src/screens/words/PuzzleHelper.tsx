import type { ReactNode } from 'react';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { PuzzleMatches } from './PuzzleMatches';

const EXAMPLES = [
  { pattern: 'c??t', letters: '', title: 'c??t', detail: 'Each ? is one missing letter.' },
  {
    pattern: 's???e',
    letters: 'aptoc',
    title: 's???e with a, p, t, o, c',
    detail: 'Your letters fill the blanks, once each.',
  },
  { pattern: '', letters: 'listen', title: 'listen', detail: 'Letters alone make anagrams.' },
];

interface Props {
  pattern: string;
  letters: string;
  onPattern: (pattern: string) => void;
  onLetters: (letters: string) => void;
}

export function PuzzleHelper({ pattern, letters, onPattern, onLetters }: Props): ReactNode {
  return (
    <>
      <TextField
        label="Letters you have (optional)"
        value={letters}
        onChangeText={onLetters}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {(pattern + letters).trim() === '' ? (
        <Section title="Try one">
          <Group>
            {EXAMPLES.map((example) => (
              <Row
                key={example.title}
                title={example.title}
                detail={example.detail}
                onPress={() => {
                  onLetters(example.letters);
                  onPattern(example.pattern);
                }}
              />
            ))}
          </Group>
        </Section>
      ) : (
        <PuzzleMatches pattern={pattern} letters={letters} />
      )}
    </>
  );
}
