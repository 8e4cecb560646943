import Fraction from 'fraction.js';

import type { AngleMode } from '../angle';
import type { BinaryOp, UnaryOp } from '../tree';
import { acosh, asinh, atanh, cosh, sinh, tanh } from './hyperbolic';
import { exponential, logarithm, naturalLog, power } from './powers';
import { HALF, HUNDRED, ONE } from './rational';
import { absolute, negate, type Real, type Reals } from './reals';
import { arccosine, arcsine, arctangent, convertAngle, cosine, sine, trigRatio } from './trig';
import {
  ceiling,
  combinations,
  common,
  factorial,
  floor,
  modulo,
  permutations,
  round,
} from './wholes';

export const UNARY_OPERATIONS: Record<UnaryOp, (reals: Reals, x: Real, mode: AngleMode) => Real> = {
  negate: (_, x) => negate(x),
  abs: (_, x) => absolute(x),
  '%': (reals, x) => reals.divide(x, HUNDRED),
  '°': (reals, x, mode) => convertAngle(reals, x, 'DEG', mode),
  '!': factorial,
  floor,
  ceil: ceiling,
  round,
  sqrt: (reals, x) => power(reals, x, HALF),
  cbrt: (reals, x) => power(reals, x, new Fraction(1n, 3n)),
  exp: exponential,
  ln: naturalLog,
  log: (reals, x) => logarithm(reals, x, new Fraction(10n)),
  sin: sine,
  cos: cosine,
  tan: (reals, x, mode) =>
    trigRatio(reals, 'tangent', sine(reals, x, mode), cosine(reals, x, mode)),
  cot: (reals, x, mode) =>
    trigRatio(reals, 'cotangent', cosine(reals, x, mode), sine(reals, x, mode)),
  sec: (reals, x, mode) => trigRatio(reals, 'secant', ONE, cosine(reals, x, mode)),
  csc: (reals, x, mode) => trigRatio(reals, 'cosecant', ONE, sine(reals, x, mode)),
  asin: arcsine,
  acos: arccosine,
  atan: arctangent,
  sinh,
  cosh,
  tanh,
  asinh,
  acosh,
  atanh,
};

export const BINARY_OPERATIONS: Record<BinaryOp, (reals: Reals, a: Real, b: Real) => Real> = {
  '+': (reals, a, b) => reals.add(a, b),
  '-': (reals, a, b) => reals.subtract(a, b),
  '*': (reals, a, b) => reals.multiply(a, b),
  '/': (reals, a, b) => reals.divide(a, b),
  '÷': (reals, a, b) => reals.divide(a, b),
  '^': power,
  root: (reals, a, b) => power(reals, a, reals.divide(ONE, b)),
  logBase: logarithm,
  mod: modulo,
  nCr: combinations,
  nPr: permutations,
  gcd: (reals, a, b) => common(reals, 'gcd', a, b),
  lcm: (reals, a, b) => common(reals, 'lcm', a, b),
  min: (reals, a, b) => (reals.compare(a, b) <= 0 ? a : b),
  max: (reals, a, b) => (reals.compare(a, b) >= 0 ? a : b),
};
