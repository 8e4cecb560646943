import { isNegative } from '../evaluate/rational';
import type { Line } from '../print/typeset';
import type { Solution, Step } from '../solver/solution';
import { valueOf } from '../solver/value';
import { number, type Expr } from '../tree';
import { unitsNamed, type Unit } from './catalog';
import { readConversion, type Request } from './read';
import { answerLine, exactly, nameAfter, workOut } from './steps';

interface Conversion {
  readonly from: readonly { amount: Expr; unit: Unit }[];
  readonly to: Unit;
}

function likeness(a: Unit, b: Unit): number {
  return 2 * Number(a.quantity === b.quantity) + Number(a.system === b.system);
}

function best<T>(options: readonly T[], merit: (option: T) => number): T {
  return options.reduce((leader, option) => (merit(option) > merit(leader) ? option : leader));
}

/** In "oz to fl oz" neither name settles the other. */
function isUnclear({ from, to }: Request): boolean {
  return from.length === 1 && to.filter((unit) => from[0]!.units.includes(unit)).length > 1;
}

/** Each name is read to suit the other: ounces beside cups are fluid, and tons beside kilograms metric. */
function resolve({ from, to }: Request): Conversion {
  const pairs = from[0]!.units.flatMap((unit) => to.map((target) => [unit, target] as const));
  const [first, target] = best(pairs, ([a, b]) => (a === b ? 1.5 : likeness(a, b)));
  return {
    from: from.map(({ amount, units }, at) => ({
      amount: amount ?? number(1),
      unit: at === 0 ? first : best(units, (unit) => likeness(unit, first)),
    })),
    to: target,
  };
}

/** A lesson says more than a number could: months differ, years leap, and a degree is also a step. */
function needsLesson({ from, to }: Conversion, hasAmount: boolean): boolean {
  const { amount, unit } = from[0]!;
  if (unit.quantity === 'temperature') return !hasAmount || from.length > 1;
  return (
    from.some((part) => (part.unit.system === 'calendar') !== (to.system === 'calendar')) ||
    (unit.one.startsWith('year') && /^(?:day|week)$/.test(to.one) && exactly(amount).equals(1))
  );
}

/** "5 feet 3 inches" is one length. "3 m 2 m" and "−1 hour 5 minutes" could mean several things. */
function isOneMeasure({ from, to }: Conversion): boolean {
  if (from.length === 1) return from[0]!.unit.one !== to.one;
  return from.every(({ amount, unit }, at) => {
    const larger = from[at - 1]?.unit;
    const descends = !larger || (larger.quantity === unit.quantity && larger.size.gt(unit.size));
    return descends && !isNegative(exactly(amount));
  });
}

function topicOf({ from, to }: Conversion): string {
  if (to.quantity === 'temperature') return 'Converting Celsius and Fahrenheit';
  if (to.quantity === 'time') return 'Units of time';
  const isMetric = to.system === 'metric' && from[0]!.unit.system === 'metric';
  return isMetric ? 'The metric system' : 'Converting units';
}

function solution(asked: Conversion, steps: readonly Step[], line: Line, expr?: Expr): Solution {
  const measures = asked.from.flatMap(({ amount, unit }) => [' ', amount, nameAfter(amount, unit)]);
  return {
    kind: 'solved',
    problem: [...measures.slice(1), ` in ${asked.to.many}`],
    steps,
    outcome: { kind: 'measure', line, value: expr ? valueOf(expr, 'DEG') : null },
    angle: null,
    topic: topicOf(asked),
  };
}

function mismatch(asked: Conversion): Solution {
  const [{ unit }, { to }] = [asked.from[0]!, asked];
  const step = {
    reason: 'Both units must measure the same kind of thing',
    line: [`${unit.many}: ${unit.quantity},`, ` ${to.many}: ${to.quantity}`],
  };
  return solution(
    asked,
    [step],
    [`There is no fixed way to change ${unit.quantity} into ${to.quantity}.`],
  );
}

/** Works out "how many cm in 3 meters" or "98.6 F in Celsius". Null for any other text. */
export function convert(text: string): Solution | null {
  const request = readConversion(text);
  if (!request || isUnclear(request)) return null;
  const asked = resolve(request);
  const { from, to } = asked;
  const hasAmount = request.from[0]!.amount !== null;
  if (!isOneMeasure(asked)) return null;
  // With no amount, "C to G" is more likely music.
  if (from[0]!.unit.quantity !== to.quantity)
    return hasAmount || /how|convert/i.test(text) ? mismatch(asked) : null;
  if (needsLesson(asked, hasAmount)) return null;

  const kelvins = to.quantity === 'temperature' && workOut(from, unitsNamed('kelvin')[0]!).expr;
  if (kelvins && isNegative(exactly(kelvins)))
    return solution(asked, [], ['Nothing is colder than absolute zero.']);

  const { expr, steps } = workOut(from, to);
  return solution(asked, steps, answerLine(expr, to), expr);
}
