import type { FormulaVariable } from '@chalkpack/core/math/formulas/formula';
import type { FormulaRoot } from '@chalkpack/core/math/formulas/roots';
import { SIGNIFICANT_DIGITS } from '@chalkpack/core/math/evaluate/rounding';
import { roundToDigits, withRelation } from '@chalkpack/core/math/print/digits';
import type { ReactNode } from 'react';
import { Panel, Section } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { AnswerPanel } from '../AnswerPanel';
import { MathLine } from '../MathLine';

interface Props {
  variable: FormulaVariable;
  roots: readonly FormulaRoot[];
}

export function FormulaAnswer({ variable: { symbol, label, unit }, roots }: Props): ReactNode {
  const suffix = /^(?:$|°$|%)/.test(unit) ? unit : ` ${unit}`;
  return (
    <>
      <AnswerPanel
        label={label}
        lines={roots.map(({ rounded }) => [`${symbol} ${withRelation(rounded)}`, suffix])}
      />
      <Section title="How it was found">
        {roots.map(({ digits, rounded, rearranged }) => (
          <Panel key={digits}>
            {rearranged ? (
              <MathLine line={[symbol, ' = ', rearranged]} />
            ) : (
              <Text>
                {symbol} is in the formula more than once, so {rounded.text} was found by closer and
                closer guesses (Newton’s method).
              </Text>
            )}
            {!rounded.isComplete && (
              <Text selectable size="small" tone="soft">
                More digits: {roundToDigits(digits, SIGNIFICANT_DIGITS).text}
              </Text>
            )}
          </Panel>
        ))}
      </Section>
    </>
  );
}
