import { evaluate } from '../../evaluate/evaluate';
import { digitsExpr } from '../../literal';
import { toText } from '../../print/typeset';
import { substitute } from '../../walk';
import { allFormulas, findFormula, searchFormulas } from '../catalog';
import { FORMULA_TOPICS, type Formula, type FormulaVariable } from '../formula';
import { solveFormula, type FormulaResult } from '../solveFormula';

type Values = Record<string, string>;

function solveById(id: string, values: Values): FormulaResult {
  const formula = findFormula(id);
  if (!formula) throw new Error(`No formula ${id}`);
  return solveFormula(formula, values);
}

function rootsOf(result: FormulaResult): number[] | FormulaResult {
  return result.kind === 'solved'
    ? result.roots.map(({ digits }) => Number(Number(digits).toPrecision(9)))
    : result;
}

function isWholeOnly({ domain }: FormulaVariable): boolean {
  return domain === 'count' || domain === 'sides';
}

/** Sets of values that satisfy the formula: all but one are made up, and that one is solved for. */
function consistentValues(formula: Formula): Values[] {
  const made = [7.5, 6.25, 8.125, 5.5, 9.75, 4.625, 10.5];
  return formula.variables
    .filter((blank) => !isWholeOnly(blank))
    .flatMap((blank, shift) => {
      const entries = formula.variables.map((variable, index) => {
        const value = made[(index + shift) % made.length] ?? 1;
        return [
          variable.symbol,
          String(isWholeOnly(variable) ? Math.round(value) : value),
        ] as const;
      });
      const values = { ...Object.fromEntries(entries), [blank.symbol]: '' };
      const result = solveFormula(formula, values);
      const digits = result.kind === 'solved' ? result.roots[0]?.digits : undefined;
      // A rounded value can't lead back to exactly a whole number.
      const isUsable = digits && (digits.length < 28 || !formula.variables.some(isWholeOnly));
      return isUsable ? [{ ...values, [blank.symbol]: digits }] : [];
    });
}

test('the catalog has at least 60 formulas, in every topic, each with its own id', () => {
  expect(new Set(allFormulas().map(({ id }) => id)).size).toBe(allFormulas().length);
  expect(allFormulas().length).toBeGreaterThanOrEqual(60);
  expect([...new Set(allFormulas().map(({ topic }) => topic))]).toEqual(FORMULA_TOPICS);
});

test.each(allFormulas())('every variable of $name comes back by round trip', (formula) => {
  const [values = {}] = consistentValues(formula);
  const known = new Map(
    Object.entries(values).map(([symbol, digits]) => [symbol, digitsExpr(digits)]),
  );
  for (const { symbol } of formula.variables) {
    const result = solveFormula(formula, { ...values, [symbol]: '' });
    const roots = result.kind === 'solved' ? result.roots : [];
    const root = roots.find(
      ({ digits }) => Math.abs(Number(digits) / Number(values[symbol]) - 1) < 1e-7,
    );
    expect({ symbol, values, found: root !== undefined }).toEqual({
      symbol,
      values,
      found: true,
    });
    if (root?.rearranged)
      expect(evaluate(substitute(root.rearranged, known), 'DEG')).toBe(root.digits);
  }
});

test.each<[string, Values, number[]]>([
  ['area-of-a-circle', { A: '50' }, [3.9894228]],
  ['area-of-a-circle', { A: '9π' }, [3]],
  ['quadratic-equation', { a: '1', b: '-5', c: '6' }, [2, 3]],
  ['quadratic-equation', { a: '1', b: '-6', c: '9' }, [3]],
  ['quadratic-equation', { a: '9', b: '-6', c: '1' }, [0.333333333]],
  ['quadratic-equation', { a: '1', b: '-2001', c: '1001000' }, [1000, 1001]],
  ['quadratic-equation', { a: '1', b: '4', c: '0' }, [-4, 0]],
  ['quadratic-equation', { a: '1', b: '0', c: '0' }, [0]],
  ['displacement-while-accelerating', { s: '15', u: '20', a: '-10' }, [1, 3]],
  ['herons-formula-for-a-triangle', { A: '6', a: '3', b: '4' }, [5]],
  ['range-of-a-projectile', { R: '20', v: '20', g: '10' }, [15, 75]],
  ['sum-of-an-arithmetic-series', { S: '5050', a: '1', d: '1' }, [100]],
  ['term-of-a-geometric-sequence', { T: '-24', a: '3', r: '-2' }, [4]],
  ['monthly-loan-payment', { P: '10,000', r: '6%', n: '60' }, [193.328015]],
  ['celsius-and-fahrenheit', { F: '−40' }, [-40]],
])('%s with %j gives %j', (id, values, roots) => {
  expect(rootsOf(solveById(id, values))).toEqual(roots);
});

test.each<[string, Values, string]>([
  ['area-of-a-circle', {}, 'Leave one value blank.'],
  ['area-of-a-circle', { A: '1', r: '1' }, 'Leave one value blank.'],
  ['pythagorean-theorem', { a: '5', c: '3' }, 'No real solution.'],
  ['quadratic-equation', { a: '1', b: '-6', c: '9.000001' }, 'No real solution.'],
  ['perimeter-of-a-rectangle', { P: '10', l: '8' }, 'No real solution.'],
  ['newtons-second-law', { F: '5', a: '0' }, 'No real solution.'],
  ['newtons-second-law', { F: '0', a: '0' }, 'Many values work.'],
])('%s with %j says %s', (id, values, message) => {
  expect(solveById(id, values)).toMatchObject({ kind: 'unsolved', message });
});

test('a value that is no number, or is outside its domain, is named', () => {
  expect(solveById('volume-of-a-cone', { r: '-2', h: '3 +' })).toEqual({
    kind: 'badValues',
    errors: { r: 'Radius must be 0 or more.', h: 'A number is missing after “+”.' },
  });
});

test('the rearranged formula reads as in a textbook', () => {
  const result = solveById('volume-of-a-cone', { V: '10', h: '3' });
  const rearranged = result.kind === 'solved' && result.roots[0]?.rearranged;
  expect(rearranged && toText([rearranged])).toBe('√(3V/(πh))');
});

test.each([
  ['circle area', 'Area of a circle'],
  ['pythagoras', 'Pythagorean theorem'],
  ["ohm's", 'Ohm’s law'],
  ['slant', 'Surface area of a cone'],
])('searching for %s finds %s first', (query, name) => {
  expect(searchFormulas(query)[0]?.name).toBe(name);
});

test('a root from Newton is called exact only when it is', () => {
  const shown = (c: string) => {
    const result = solveById('quadratic-equation', { a: '1', b: '-1', c });
    return result.kind === 'solved' && result.roots[1]?.rounded;
  };
  expect(shown('-2')).toEqual({ text: '2', isComplete: true });
  expect(shown('-2.0000000000001')).toEqual({ text: '2', isComplete: false });
});
