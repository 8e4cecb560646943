import { asMathError } from '../errors';
import { evaluateExactly } from '../evaluate/evaluate';
import { digitCount } from '../evaluate/rational';
import { literalOf } from '../literal';
import { stripFrame } from '../parse/frame';
import { parseCalculation } from '../parse/parse';
import type { Expr } from '../tree';
import { unitsNamed, type Unit } from './catalog';

const LONGEST = 120;
const MOST_DIGITS = 100;
const MOST_PARTS = 4;

/** "3 feet". The amount is null where none was given, as in "a foot". */
export interface Measure {
  readonly amount: Expr | null;
  readonly units: readonly Unit[];
}

export interface Request {
  /** "5 feet 3 inches" is two. */
  readonly from: readonly Measure[];
  readonly to: readonly Unit[];
}

const MAY_CONVERT = /\b(?:to|in|into|as|how)\b|=\s*[?_□☐▢]/i;

/** 1:30 hours is no ratio, and Mg and Mm are a billion times mg and mm. */
const MISLEADING = /\d:\d|(?<![a-zA-Z])M[gm]\b/;

const SPELLINGS: readonly (readonly [RegExp, string])[] = [
  [
    /(\d)\s*(?:['’] ?|(?:foot|feet|ft) )(\d\d?)(?:["”]|(?= (?:in|to) (?!in |to |into |is )\w|$))/,
    '$1 ft $2 inches',
  ],
  [/\s*(?:°|\b(?:degrees?|deg)\b)\s*(?=[cfk])/g, ' °'],
  [/°(?=k|[cf][a-z])/g, ''],
  [/\bcel[cs]i?o?us\b/g, 'celsius'],
  [/\bf[ae]h?r[aei]nh?(?:eit|iet|eight|ite)\b/g, 'fahrenheit'],
  [/(met|lit)re/g, '$1er'],
  [/\bmili/g, 'milli'],
  [/\b(?:uk|british)\b/g, 'imperial'],
  [/([a-z])[.,]/g, '$1'],
  [/([\d½¼¾])(?=[a-df-zμ])/g, '$1 '],
  [/\b([a-z]+)(?:\^?2\b|²| squared)|\bsq ([a-z]+)/g, 'square $1$2'],
  [/\b([a-z]+)(?:\^?3\b|³| cubed)|\bcu ([a-z]+)/g, 'cubic $1$2'],
  [/\bcc\b/g, 'cubic cm'],
  [/\bmph\b/g, 'mi/h'],
  [/\bkm?ph\b/g, 'km/h'],
  [/([a-z])\/(?=[a-z])/g, '$1 per '],
  [/=\s*[?_□☐▢]+/, ' equals '],
];

const AMOUNT_FIRST =
  /^(?:to|in|into|in to|as|equals|(?:is|are|equals?|is equal to) (?:how many|what in))$/;
const UNIT_FIRST =
  /^(?:(?:(?:is|are|r) )?(?:(?:there )?in|equal to)|is|are|equals?|makes?(?: up)?|go into|per)$/;

function readAmount(text: string): Expr | undefined {
  try {
    const expr = parseCalculation(text.replace(/^an? (?=\d)|(?: of)?(?: an?)?$/g, ''));
    const value = expr.type === 'mixed' ? evaluateExactly(expr, 'DEG') : literalOf(expr)?.value;
    return value && digitCount(value) <= MOST_DIGITS ? expr : undefined;
  } catch (error) {
    asMathError(error);
    return undefined;
  }
}

/** Each way to cut the words in two, with the shortest start first. */
function cuts(text: string): [string, string][] {
  return [...text.matchAll(/ /g)].map(({ index }) => [text.slice(0, index), text.slice(index + 1)]);
}

function readMeasures(text: string, most = MOST_PARTS): Measure[] | null {
  if (most === 0) return null;
  for (const [written, rest] of cuts(text)) {
    for (const [name, more] of [[rest, ''] as const, ...cuts(rest)]) {
      const units = unitsNamed(name);
      const amount = units.length > 0 && readAmount(written);
      const others = amount && (more ? readMeasures(more.replace(/^and /, ''), most - 1) : []);
      if (amount && others) return [{ amount, units }, ...others];
    }
  }
  return null;
}

function request(measures: string, target: string): Request | null {
  const to = unitsNamed(target);
  if (to.length === 0) return null;
  const units = unitsNamed(measures.replace(/^an? /, ''));
  const from = units.length > 0 ? [{ amount: null, units }] : readMeasures(measures);
  return from && { from, to };
}

/** Null unless every word is accounted for: "a pound of gold" and "a day on Mars" are other units. */
export function readConversion(typed: string): Request | null {
  if (typed.length > LONGEST || !MAY_CONVERT.test(typed) || MISLEADING.test(typed)) return null;
  const text = SPELLINGS.reduce(
    (spelled, [pattern, to]) => spelled.replace(pattern, to),
    stripFrame(typed).toLowerCase().replace(/µ/g, 'μ').replace(/[º˚]/g, '°'),
  )
    .replace(/\s+/g, ' ')
    .replace(/^ ?(?:(?:change|turn) )?/, '');
  const asked = /^how (?:many|much) (.+)/.exec(text)?.[1];
  for (const [first, rest] of cuts(asked ?? text)) {
    for (const [link, last] of cuts(rest)) {
      const found = asked
        ? UNIT_FIRST.test(link) && request(last, first)
        : AMOUNT_FIRST.test(link) && request(first, last);
      if (found) return found;
    }
  }
  return null;
}
