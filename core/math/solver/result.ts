import { UNDEFINED } from '../errors';
import { toText } from '../print/typeset';
import type { Outcome, Value } from './solution';

function valueText({ exact, digits }: Value): string {
  return exact?.toFraction() ?? digits;
}

/** The outcome as data to compare: fractions in lowest terms, and 30 digits for an irrational. */
export function resultOf(outcome: Outcome): string | string[] {
  switch (outcome.kind) {
    case 'value':
      return [valueText(outcome.value)];
    case 'roots':
      return outcome.roots.map(valueText);
    case 'identity':
      return 'all';
    case 'check':
      return outcome.holds ? 'all' : [];
    case 'simplified':
      return [toText([outcome.expr])];
    case 'measure':
      return outcome.value ? [valueText(outcome.value)] : UNDEFINED;
    case 'undefined':
      return UNDEFINED;
  }
}
