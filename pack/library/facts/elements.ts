import { plural } from '@chalkpack/core/text/amounts';
import elements from 'periodic-table/data.json';
import { npmPackage } from '../authors';
import type { Draft } from '../draft';
import { factEntry } from './entry';

const AUTHOR = npmPackage('periodic-table', 'ISC');

/** Heavier elements have been made only a few atoms at a time, so their kind is a prediction. */
const LAST_SEEN = 99;

function kindOf(groupBlock: string): string {
  const kind = groupBlock.replace(/(lanthan|actin)oid/, '$1ide metal');
  return `${/^[aeiou]/.test(kind) ? 'an' : 'a'} ${kind}`;
}

export function elementEntries(): Draft[] {
  return elements.map(({ name, symbol, atomicNumber, atomicMass, groupBlock, standardState }) => {
    const word = name.toLowerCase();
    // The data's last digits have since been revised, and an unstable element has no fixed mass.
    const mass = typeof atomicMass === 'string' && parseFloat(atomicMass);
    return factEntry(
      AUTHOR,
      {
        subject: 'science',
        grade: '6-8',
        unit: 'The chemical elements',
        title: name === 'Mercury' ? 'Mercury (element)' : name,
        otherNames: [],
        questions: [],
      },
      [
        `**${name}** is the chemical element with the symbol ${symbol} and atomic number ${atomicNumber}.`,
        `Each ${word} atom has ${plural(atomicNumber, 'proton')}, and a neutral one has ${plural(atomicNumber, 'electron')}.`,
        mass !== false && `The atomic mass of ${word} is about ${mass.toFixed(mass < 70 ? 2 : 1)}.`,
        atomicNumber <= LAST_SEEN
          ? `${name} is ${kindOf(groupBlock)}, and a ${standardState} at room temperature.`
          : `${name} is radioactive and is made in laboratories.`,
      ],
    );
  });
}
