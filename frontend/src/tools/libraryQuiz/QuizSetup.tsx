import { LIBRARY_SUBJECTS, SUBJECT_NAMES, type LibrarySubject } from '@chalkpack/schemas/school';
import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { Section, Wrap } from '../../components/layout';
import type { SetupProps } from '../activity';

export function QuizSetup({ options, onChange }: SetupProps<LibrarySubject>): ReactNode {
  return (
    <Section title="Subject">
      <Wrap role="radiogroup" aria-label="Subject">
        {LIBRARY_SUBJECTS.map((subject) => (
          <Chip
            key={subject}
            role="radio"
            label={SUBJECT_NAMES[subject]}
            selected={subject === options}
            onPress={() => onChange(subject)}
          />
        ))}
      </Wrap>
    </Section>
  );
}
