import type { Operation } from '@chalkpack/schemas/records/practice';
import Fraction from 'fraction.js';

export const TARGET = 24;

/** The four places on the table. One is empty once its number has been used. */
export type Table = readonly (Fraction | null)[];

/** Joins the numbers at two places. The result takes the second place. */
export interface Move {
  from: number;
  op: Operation;
  to: number;
}

const METHODS = { '+': 'add', '−': 'sub', '×': 'mul', '÷': 'div' } as const;

export function tableOf(numbers: readonly number[]): Table {
  return numbers.map((number) => new Fraction(number));
}

export function numberText(number: Fraction): string {
  return number.toFraction().replace('-', '−');
}

/** Null for a division by zero. */
export function play(table: Table, { from, op, to }: Move): Table | null {
  if (op === '÷' && table[to]!.equals(0)) return null;
  const result = table[from]![METHODS[op]](table[to]!);
  return table.map((number, place) => (place === to ? result : place === from ? null : number));
}

/** Such as "8 ÷ (1/3) = 24". */
export function moveText(table: Table, move: Move): string {
  const operand = (place: number): string =>
    numberText(table[place]!).replace(/^.*[/−].*$/, '($&)');
  const result = numberText(play(table, move)![move.to]!);
  return `${operand(move.from)} ${move.op} ${operand(move.to)} = ${result}`;
}

/** The result, once all four numbers have been joined. */
export function lastNumber(table: Table): Fraction | null {
  const left = table.filter((number) => number !== null);
  return left.length === 1 ? left[0]! : null;
}

/** The steps from here to 24 with no fraction and nothing below zero, or null if there are none. */
export function wholeWay(table: Table, operations: readonly Operation[]): string[] | null {
  return solve(table, operations, (result) => Number(result.d) === 1 && result.s >= 0);
}

/** Any way from here to 24, and a whole one where there is one. */
export function easiestWay(table: Table, operations: readonly Operation[]): string[] | null {
  return wholeWay(table, operations) ?? solve(table, operations, () => true);
}

function solve(
  table: Table,
  operations: readonly Operation[],
  allows: (result: Fraction) => boolean,
): string[] | null {
  const last = lastNumber(table);
  if (last) return last.equals(TARGET) ? [] : null;
  for (const move of movesOn(table, operations)) {
    const next = play(table, move);
    const rest = next && allows(next[move.to]!) && solve(next, operations, allows);
    if (rest) return [moveText(table, move), ...rest];
  }
  return null;
}

function movesOn(table: Table, operations: readonly Operation[]): Move[] {
  const places = table.flatMap((number, place) => (number ? [place] : []));
  return operations.flatMap((op) => {
    const orderMatters = op === '−' || op === '÷';
    return places.flatMap((from) =>
      places
        .filter((to) => (orderMatters ? to !== from : to > from))
        .map((to) => ({ from, op, to })),
    );
  });
}
