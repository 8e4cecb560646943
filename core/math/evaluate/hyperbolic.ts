import { noValue } from '../errors';
import { exponential, naturalLog, power } from './powers';
import { HALF, ONE, TWO } from './rational';
import { absolute, negate, signOf, type Real, type Reals } from './reals';

// Built from exp and ln, whose errors are counted. The series that decimal.js uses for these
// functions take minutes on a large input.

export function sinh(reals: Reals, x: Real): Real {
  const grown = exponential(reals, x);
  return reals.multiply(reals.subtract(grown, reals.divide(ONE, grown)), HALF);
}

export function cosh(reals: Reals, x: Real): Real {
  const grown = exponential(reals, x);
  return reals.multiply(reals.add(grown, reals.divide(ONE, grown)), HALF);
}

export function tanh(reals: Reals, x: Real): Real {
  const grown = exponential(reals, reals.multiply(x, TWO));
  return reals.divide(reals.subtract(grown, ONE), reals.add(grown, ONE));
}

export function asinh(reals: Reals, x: Real): Real {
  if (signOf(x) < 0) return negate(asinh(reals, negate(x)));
  const root = power(reals, reals.add(reals.multiply(x, x), ONE), HALF);
  return naturalLog(reals, reals.add(x, root));
}

export function acosh(reals: Reals, x: Real): Real {
  if (reals.compare(x, ONE) < 0) throw noValue('acosh works only on numbers from 1 up.');
  const root = power(reals, reals.subtract(reals.multiply(x, x), ONE), HALF);
  return naturalLog(reals, reals.add(x, root));
}

export function atanh(reals: Reals, x: Real): Real {
  if (reals.compare(absolute(x), ONE) >= 0)
    throw noValue('atanh works only on numbers between −1 and 1.');
  const ratio = reals.divide(reals.add(ONE, x), reals.subtract(ONE, x));
  return reals.multiply(naturalLog(reals, ratio), HALF);
}
