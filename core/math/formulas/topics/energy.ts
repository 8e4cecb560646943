import type { FormulaEntry, VariableEntry } from '../formula';

const VOLTAGE: VariableEntry = ['Voltage', 'V', 'any'];
const CURRENT: VariableEntry = ['Current', 'A', 'any'];
const FREQUENCY: VariableEntry = ['Frequency', 'Hz', 'positive'];
const CELSIUS: VariableEntry = ['Celsius temperature', '°C', 'celsius'];

export const ENERGY: readonly FormulaEntry[] = [
  {
    name: 'Ohm’s law',
    expression: 'V = I R',
    variables: { V: VOLTAGE, I: CURRENT, R: ['Resistance', 'Ω', 'zeroUp'] },
  },
  {
    name: 'Electric power',
    expression: 'P = V I',
    variables: { P: ['Power', 'W', 'any'], V: VOLTAGE, I: CURRENT },
  },
  {
    name: 'Two resistors in parallel',
    expression: '1 / R = 1 / R₁ + 1 / R₂',
    variables: {
      R: ['Total resistance', 'Ω', 'positive'],
      'R₁': ['First resistance', 'Ω', 'positive'],
      'R₂': ['Second resistance', 'Ω', 'positive'],
    },
  },
  {
    name: 'Wave speed',
    expression: 'v = f λ',
    variables: {
      v: ['Wave speed', 'm/s', 'positive'],
      f: FREQUENCY,
      λ: ['Wavelength', 'm', 'positive'],
    },
  },
  {
    name: 'Period and frequency',
    expression: 'T = 1 / f',
    variables: { T: ['Period', 's', 'positive'], f: FREQUENCY },
  },
  {
    name: 'Snell’s law of refraction',
    expression: 'n₁ sin(θ₁) = n₂ sin(θ₂)',
    variables: {
      'n₁': ['First refractive index', '', 'oneUp'],
      'θ₁': ['Angle of incidence', '°', 'acute'],
      'n₂': ['Second refractive index', '', 'oneUp'],
      'θ₂': ['Angle of refraction', '°', 'acute'],
    },
  },
  {
    name: 'Thin lens or mirror',
    expression: '1 / f = 1 / u + 1 / v',
    variables: {
      f: ['Focal length', 'cm', 'any'],
      u: ['Object distance', 'cm', 'positive'],
      v: ['Image distance (negative if virtual)', 'cm', 'any'],
    },
  },
  {
    name: 'Mass and energy (E = mc²)',
    expression: 'E = m × 299792458²',
    variables: { E: ['Energy', 'J', 'zeroUp'], m: ['Mass', 'kg', 'zeroUp'] },
  },
  {
    name: 'Celsius and Fahrenheit',
    expression: 'F = 9C / 5 + 32',
    variables: { F: ['Fahrenheit temperature', '°F', 'fahrenheit'], C: CELSIUS },
  },
  {
    name: 'Celsius and kelvin',
    expression: 'K = C + 273.15',
    variables: { K: ['Kelvin temperature', 'K', 'zeroUp'], C: CELSIUS },
  },
];
