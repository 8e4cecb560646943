import { once } from '../once';
import { ALGEBRA } from './topics/algebra';
import { CHEMISTRY } from './topics/chemistry';
import { ENERGY } from './topics/energy';
import { MECHANICS } from './topics/mechanics';
import { MONEY } from './topics/money';
import { SHAPES } from './topics/shapes';
import { SOLIDS } from './topics/solids';
import { FORMULA_TOPICS, type Formula, type FormulaEntry, type FormulaTopic } from './formula';

const ENTRIES: Record<FormulaTopic, readonly FormulaEntry[]> = {
  Geometry: [...SHAPES, ...SOLIDS],
  Algebra: ALGEBRA,
  Physics: [...MECHANICS, ...ENERGY],
  Chemistry: CHEMISTRY,
  Money: MONEY,
};

const FILLER = new Set(['a', 'an', 'the', 'of', 'for', 'to', 'formula', 'equation']);
/** Words that share this many first letters count as one, as Pythagoras and Pythagorean do. */
const STEM_LENGTH = 6;

function wordsOf(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

export const allFormulas = once((): readonly Formula[] =>
  FORMULA_TOPICS.flatMap((topic) =>
    ENTRIES[topic].map(({ name, expression, variables }) => ({
      id: wordsOf(name).join('-'),
      name,
      topic,
      expression,
      variables: Object.entries(variables).map(([symbol, [label, unit, domain]]) => ({
        symbol,
        label,
        unit,
        domain,
      })),
    })),
  ),
);

export function findFormula(id: string): Formula | undefined {
  return allFormulas().find((formula) => formula.id === id);
}

/** Formulas that have every word of the query, those with them all in the name first. */
export function searchFormulas(query: string): Formula[] {
  const stems = wordsOf(query)
    .filter((word) => !FILLER.has(word))
    .map((word) => word.replace(/(...)s$/, '$1').slice(0, STEM_LENGTH));
  const fits = (...texts: string[]): boolean => {
    const words = texts.flatMap(wordsOf);
    return stems.every((stem) => words.some((word) => word.startsWith(stem)));
  };
  const byName = allFormulas().filter(({ name }) => fits(name));
  const byLabel = allFormulas().filter(
    ({ name, topic, variables }) =>
      !fits(name) && fits(name, topic, ...variables.map(({ label }) => label)),
  );
  return [...byName, ...byLabel];
}
