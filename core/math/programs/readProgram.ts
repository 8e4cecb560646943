import { asMathError, refused } from '../errors';
import { parseExpression } from '../parse/parse';
import type { Expr } from '../tree';
import { NAME, readLines, splitItems, variableNames, type SourceLine } from './source';
import {
  errorOnLine,
  MAX_PROGRAM_LINES,
  type Comparison,
  type Program,
  type ProgramError,
  type Statement,
} from './statement';

interface Scope {
  readonly lines: readonly SourceLine[];
  readonly variables: readonly string[];
}

const SIGNS = new Map(
  Object.entries({
    '<=': [-1, 0],
    '≤': [-1, 0],
    '>=': [0, 1],
    '≥': [0, 1],
    '<>': [-1, 1],
    '!=': [-1, 1],
    '≠': [-1, 1],
    '==': [0],
    '=': [0],
    '<': [-1],
    '>': [1],
  }),
);
const COMPARISON = new RegExp(`^(.*?)(${[...SIGNS.keys()].join('|')})(.*)$`);
const LONGEST_LINE = 250;
const IS_NAME = new RegExp(`^${NAME}$`);

function readValue(text: string, { variables }: Scope): Expr {
  if (text.trim() === '') throw refused('A number or a name is missing.');
  return parseExpression(text, variables);
}

function readComparison(text: string, scope: Scope): Comparison {
  const [, left = '', sign = '', right = ''] = COMPARISON.exec(text) ?? [];
  const signs = SIGNS.get(sign);
  if (!signs) throw refused('Compare two values after if, as in: if n > 0 goto 3');
  return { left: readValue(left, scope), right: readValue(right, scope), signs };
}

function readInput(rest: string): Statement {
  const [, prompt = null, list = ''] = /^(?:"([^"]*)")?(.*)$/.exec(rest) ?? [];
  const names = splitItems(list);
  if (names.length === 0 || !names.every((name) => IS_NAME.test(name))) {
    throw refused('Put a name after input, as in: input n');
  }
  return { type: 'input', names, prompt };
}

function readLet(rest: string, scope: Scope): Statement {
  const [, name = '', value = ''] = /^(.*?)\s*=(.*)$/.exec(rest) ?? [];
  if (!IS_NAME.test(name)) throw refused('Put a name and = after let, as in: let n = 5');
  return { type: 'let', name, value: readValue(value, scope) };
}

function readIf(rest: string, scope: Scope): Statement {
  const [, test, action] =
    /^(.*?)\b(?:then\b|(?=(?:goto|go to|print|let|input)\b|end$))\s*(.*)$/.exec(rest) ?? [];
  if (test === undefined || !action)
    throw refused('Say what to do after the test, as in: if n > 0 goto 3');
  const condition = test
    .split(/\bor\b/)
    .map((all) => all.split(/\band\b/).map((one) => readComparison(one, scope)));
  return { type: 'if', condition, then: readStatement(action, scope) };
}

function readGoto(target: string, { lines }: Scope): Statement {
  if (target === '') throw refused('Put a line number after goto, as in: goto 3');
  const isNumber = /^\d+$/.test(target);
  const line = isNumber ? Number(target) : lines.findIndex(({ label }) => label === target) + 1;
  if (line < 1 || line > lines.length)
    throw refused(`There is no line ${isNumber ? target : `called “${target}”`} to go to.`);
  return { type: 'goto', line };
}

function readPrint(rest: string, scope: Scope): Statement {
  if (rest.split('"').length % 2 === 0) throw refused('A closing " is missing.');
  // The comma beside a quoted text is easy to forget, and not needed to tell the items apart.
  const items = splitItems(rest.replace(/"[^"]*"/g, ';$&;'));
  return {
    type: 'print',
    items: items.map((item) => (item.startsWith('"') ? item.slice(1, -1) : readValue(item, scope))),
  };
}

function readStatement(code: string, scope: Scope): Statement {
  if (code.length > LONGEST_LINE)
    throw refused(`A line can have up to ${LONGEST_LINE} characters.`);
  if (code === 'end') return { type: 'end' };
  const [, keyword, rest = ''] = /^(go to|[a-z]+)\b\s*(.*)$/.exec(code) ?? [];
  switch (keyword) {
    case 'input':
      return readInput(rest);
    case 'let':
      return readLet(rest, scope);
    case 'if':
      return readIf(rest, scope);
    case 'goto':
    case 'go to':
      return readGoto(rest, scope);
    case 'print':
      return readPrint(rest, scope);
    default:
      throw refused('Start with input, let, if, goto or print.');
  }
}

/** Checks the whole program before any of it runs. */
export function readProgram(source: string): Program | ProgramError {
  const lines = readLines(source);
  if (lines.length > MAX_PROGRAM_LINES) {
    return errorOnLine(
      MAX_PROGRAM_LINES + 1,
      `A program can have up to ${MAX_PROGRAM_LINES} lines.`,
    );
  }
  const scope = { lines, variables: variableNames(lines) };
  const statements: (Statement | null)[] = [];
  for (const [index, { label, code }] of lines.entries()) {
    try {
      if (label && lines.findIndex((line) => line.label === label) < index)
        throw refused(`Another line is already called “${label}”.`);
      statements.push(code === '' ? null : readStatement(code, scope));
    } catch (error) {
      return errorOnLine(index + 1, asMathError(error).message);
    }
  }
  return { kind: 'program', statements };
}
