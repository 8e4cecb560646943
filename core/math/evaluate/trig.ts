import Fraction from 'fraction.js';

import type { AngleMode } from '../angle';
import { noValue, outOfRange } from '../errors';
import { power } from './powers';
import { HALF, ONE, TWO, ZERO } from './rational';
import { absolute, isExact, MAX_PRECISION, negate, signOf, type Real, type Reals } from './reals';

const RIGHT_ANGLE = { DEG: new Fraction(90n), GRAD: new Fraction(100n) };
const THIRD = new Fraction(1n, 3n);

function rightAngle(reals: Reals, mode: AngleMode): Real {
  return mode === 'RAD' ? reals.multiply(reals.constant('π'), HALF) : RIGHT_ANGLE[mode];
}

export function convertAngle(reals: Reals, angle: Real, from: AngleMode, to: AngleMode): Real {
  if (from === to) return angle;
  return reals.multiply(reals.divide(angle, rightAngle(reals, from)), rightAngle(reals, to));
}

function sineOfRadians(reals: Reals, angle: Real): Real {
  if (signOf(angle) === 0) return ZERO;
  if (reals.estimate(angle).value.e > MAX_PRECISION) throw outOfRange();
  return reals.through(
    angle,
    (value) => value.sin(),
    () => 0,
  );
}

/** Folds the angle into the first quadrant exactly, so even 10²² degrees loses nothing. */
function sineOfRightAngles(reals: Reals, count: Fraction): Real {
  if (signOf(count) < 0) return negate(sineOfRightAngles(reals, count.neg()));
  const turn = count.mod(4n);
  if (turn.gte(TWO)) return negate(sineOfRightAngles(reals, turn.sub(TWO)));
  const acute = turn.gt(ONE) ? TWO.sub(turn) : turn;
  if (acute.equals(ONE)) return ONE;
  if (acute.equals(THIRD)) return HALF;
  return sineOfRadians(reals, reals.multiply(acute, rightAngle(reals, 'RAD')));
}

export function sine(reals: Reals, angle: Real, mode: AngleMode): Real {
  if (mode !== 'RAD' && isExact(angle))
    return sineOfRightAngles(reals, angle.div(RIGHT_ANGLE[mode]));
  return sineOfRadians(reals, convertAngle(reals, angle, mode, 'RAD'));
}

/** By way of the sine, since the cosine and tangent of decimal.js lose digits near a right angle. */
export function cosine(reals: Reals, angle: Real, mode: AngleMode): Real {
  if (signOf(angle) === 0) return ONE;
  return sine(reals, reals.subtract(rightAngle(reals, mode), angle), mode);
}

export function trigRatio(reals: Reals, name: string, top: Real, bottom: Real): Real {
  if (signOf(bottom) === 0) throw noValue(`There is no ${name} of that angle.`);
  return reals.divide(top, bottom);
}

export function arctangent(reals: Reals, x: Real, mode: AngleMode): Real {
  if (signOf(x) === 0) return ZERO;
  if (isExact(x) && x.abs().equals(ONE))
    return reals.multiply(rightAngle(reals, mode), x.mul(HALF));
  const radians = reals.through(
    x,
    (value) => value.atan(),
    (input) => -2 * Math.max(input, 0),
  );
  return convertAngle(reals, radians, 'RAD', mode);
}

/** The other side of a right triangle with a hypotenuse of 1. */
function otherLeg(reals: Reals, leg: Real): Real {
  if (reals.compare(absolute(leg), ONE) > 0)
    throw noValue('A sine or cosine is always between −1 and 1.');
  return power(reals, reals.multiply(reals.subtract(ONE, leg), reals.add(ONE, leg)), HALF);
}

export function arcsine(reals: Reals, x: Real, mode: AngleMode): Real {
  if (signOf(x) < 0) return negate(arcsine(reals, negate(x), mode));
  if (isExact(x) && x.equals(HALF)) return reals.multiply(rightAngle(reals, mode), THIRD);
  const adjacent = otherLeg(reals, x);
  if (signOf(adjacent) === 0) return rightAngle(reals, mode);
  return arctangent(reals, reals.divide(x, adjacent), mode);
}

export function arccosine(reals: Reals, x: Real, mode: AngleMode): Real {
  if (reals.compare(x, ONE) === 0) return ZERO;
  return reals.subtract(rightAngle(reals, mode), arcsine(reals, x, mode));
}
