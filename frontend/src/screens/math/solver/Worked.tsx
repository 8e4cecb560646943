import type { Solution } from '@chalkpack/core/math/solver/solution';
import { answerLines, problemText, solutionText } from '@chalkpack/core/math/solver/text';
import { memo, useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Section, Wrap } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { SaveToSubject } from '../../shared/SaveToSubject';
import { AngleSwitch } from '../AngleSwitch';
import { AnswerPanel } from '../AnswerPanel';
import { SolutionSteps } from '../SolutionSteps';
import { LessonButton } from './LessonButton';

export const Worked = memo(function Worked({ solution }: { solution: Solution }): ReactNode {
  const [saving, setSaving] = useState(false);
  const hasPiAngle = solution.angle !== null && problemText(solution).includes('π');
  return (
    <>
      {solution.angle && <AngleSwitch />}
      {hasPiAngle && solution.angle !== 'RAD' && (
        <Notice message="An angle with π is usually in radians. Try RAD." />
      )}
      <AnswerPanel lines={answerLines(solution.outcome)} />
      {solution.steps.length > 0 && (
        <Section title="Steps">
          <SolutionSteps solution={solution} />
        </Section>
      )}
      <Wrap>
        <Button
          grow
          kind="tonal"
          icon="bookmark-outline"
          label="Save as a note"
          onPress={() => setSaving(true)}
        />
        <LessonButton topic={solution.topic} />
      </Wrap>
      {saving && (
        <SaveToSubject
          draft={{ title: problemText(solution), body: solutionText(solution), source: 'answer' }}
          onClose={() => setSaving(false)}
        />
      )}
    </>
  );
});
