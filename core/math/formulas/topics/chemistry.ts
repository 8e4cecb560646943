import type { FormulaEntry, VariableEntry } from '../formula';

const MASS: VariableEntry = ['Mass', 'g', 'positive'];
const MOLES: VariableEntry = ['Amount', 'mol', 'positive'];
const VOLUME: VariableEntry = ['Volume', 'L', 'positive'];
const PRESSURE_1: VariableEntry = ['First pressure', 'atm', 'positive'];
const PRESSURE_2: VariableEntry = ['Second pressure', 'atm', 'positive'];
const VOLUME_1: VariableEntry = ['First volume', 'L', 'positive'];
const VOLUME_2: VariableEntry = ['Second volume', 'L', 'positive'];
const KELVIN_1: VariableEntry = ['First temperature', 'K', 'positive'];
const KELVIN_2: VariableEntry = ['Second temperature', 'K', 'positive'];

export const CHEMISTRY: readonly FormulaEntry[] = [
  {
    name: 'Density',
    expression: 'ρ = m / V',
    variables: { ρ: ['Density', 'g/cm³', 'positive'], m: MASS, V: ['Volume', 'cm³', 'positive'] },
  },
  {
    name: 'Moles from mass',
    expression: 'n = m / M',
    variables: { n: MOLES, m: MASS, M: ['Molar mass', 'g/mol', 'positive'] },
  },
  {
    name: 'Particles in a sample (Avogadro’s number)',
    expression: 'N = 6.02214076e23 × n',
    variables: { N: ['Number of particles', '', 'positive'], n: MOLES },
  },
  {
    name: 'Molarity (concentration)',
    expression: 'M = n / V',
    variables: { M: ['Molarity', 'mol/L', 'positive'], n: MOLES, V: VOLUME },
  },
  {
    name: 'Dilution',
    expression: 'M₁ V₁ = M₂ V₂',
    variables: {
      'M₁': ['First molarity', 'mol/L', 'positive'],
      'V₁': VOLUME_1,
      'M₂': ['Second molarity', 'mol/L', 'positive'],
      'V₂': VOLUME_2,
    },
  },
  {
    name: 'Ideal gas law (PV = nRT)',
    expression: 'P V = 0.082057366 n T',
    variables: {
      P: ['Pressure', 'atm', 'positive'],
      V: VOLUME,
      n: MOLES,
      T: ['Temperature', 'K', 'positive'],
    },
  },
  {
    name: 'Boyle’s gas law',
    expression: 'P₁ V₁ = P₂ V₂',
    variables: { 'P₁': PRESSURE_1, 'V₁': VOLUME_1, 'P₂': PRESSURE_2, 'V₂': VOLUME_2 },
  },
  {
    name: 'Charles’s gas law',
    expression: 'V₁ / T₁ = V₂ / T₂',
    variables: { 'V₁': VOLUME_1, 'T₁': KELVIN_1, 'V₂': VOLUME_2, 'T₂': KELVIN_2 },
  },
  {
    name: 'Combined gas law',
    expression: 'P₁ V₁ / T₁ = P₂ V₂ / T₂',
    variables: {
      'P₁': PRESSURE_1,
      'V₁': VOLUME_1,
      'T₁': KELVIN_1,
      'P₂': PRESSURE_2,
      'V₂': VOLUME_2,
      'T₂': KELVIN_2,
    },
  },
  {
    name: 'pH of an acid or base',
    expression: 'pH = -log(H)',
    variables: { pH: ['pH', '', 'any'], H: ['Hydrogen ion concentration', 'mol/L', 'positive'] },
  },
  {
    name: 'Heat and temperature change',
    expression: 'Q = m c × ΔT',
    variables: {
      Q: ['Heat', 'J', 'any'],
      m: MASS,
      c: ['Specific heat', 'J/(g·°C)', 'positive'],
      ΔT: ['Temperature change', '°C', 'any'],
    },
  },
  {
    name: 'Percent yield',
    expression: 'Y = 100a / t',
    variables: {
      Y: ['Percent yield', '%', 'zeroUp'],
      a: ['Actual yield', 'g', 'zeroUp'],
      t: ['Theoretical yield', 'g', 'positive'],
    },
  },
  {
    name: 'Half-life',
    expression: 'N = N₀ × 0.5^(t / T)',
    variables: {
      N: ['Amount left', '', 'positive'],
      'N₀': ['Starting amount', '', 'positive'],
      t: ['Time passed', '', 'zeroUp'],
      T: ['Half-life (same unit as the time)', '', 'positive'],
    },
  },
];
