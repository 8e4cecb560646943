import type { FormulaEntry, VariableEntry } from '../formula';

const MASS: VariableEntry = ['Mass', 'kg', 'positive'];
const TIME: VariableEntry = ['Time', 's', 'zeroUp'];
const DURATION: VariableEntry = ['Time', 's', 'positive'];
const FORCE: VariableEntry = ['Force', 'N', 'any'];
const SPEED: VariableEntry = ['Speed', 'm/s', 'zeroUp'];
const START_VELOCITY: VariableEntry = ['Starting velocity', 'm/s', 'any'];
const END_VELOCITY: VariableEntry = ['Final velocity', 'm/s', 'any'];
const ACCELERATION: VariableEntry = ['Acceleration', 'm/s²', 'any'];
const DISPLACEMENT: VariableEntry = ['Displacement', 'm', 'any'];
const GRAVITY: VariableEntry = ['Gravity (9.8 on Earth)', 'm/s²', 'positive'];
const WORK: VariableEntry = ['Work', 'J', 'any'];

export const MECHANICS: readonly FormulaEntry[] = [
  {
    name: 'Speed, distance and time',
    expression: 'v = d / t',
    variables: { v: SPEED, d: ['Distance', 'm', 'zeroUp'], t: DURATION },
  },
  {
    name: 'Velocity after accelerating',
    expression: 'v = u + a t',
    variables: { v: END_VELOCITY, u: START_VELOCITY, a: ACCELERATION, t: TIME },
  },
  {
    name: 'Displacement while accelerating',
    expression: 's = u t + a t² / 2',
    variables: { s: DISPLACEMENT, u: START_VELOCITY, a: ACCELERATION, t: TIME },
  },
  {
    name: 'Velocity and displacement',
    expression: 'v² = u² + 2a s',
    variables: { v: END_VELOCITY, u: START_VELOCITY, a: ACCELERATION, s: DISPLACEMENT },
  },
  {
    name: 'Newton’s second law',
    expression: 'F = m a',
    variables: { F: FORCE, m: MASS, a: ACCELERATION },
  },
  {
    name: 'Weight',
    expression: 'W = m g',
    variables: { W: ['Weight', 'N', 'positive'], m: MASS, g: GRAVITY },
  },
  {
    name: 'Momentum',
    expression: 'p = m v',
    variables: { p: ['Momentum', 'kg·m/s', 'any'], m: MASS, v: ['Velocity', 'm/s', 'any'] },
  },
  {
    name: 'Work',
    expression: 'W = F d',
    variables: { W: WORK, F: FORCE, d: ['Distance', 'm', 'zeroUp'] },
  },
  {
    name: 'Power',
    expression: 'P = W / t',
    variables: { P: ['Power', 'W', 'any'], W: WORK, t: DURATION },
  },
  {
    name: 'Kinetic energy',
    expression: 'E = m v² / 2',
    variables: { E: ['Kinetic energy', 'J', 'zeroUp'], m: MASS, v: SPEED },
  },
  {
    name: 'Gravitational potential energy',
    expression: 'E = m g h',
    variables: {
      E: ['Potential energy', 'J', 'any'],
      m: MASS,
      g: GRAVITY,
      h: ['Height', 'm', 'any'],
    },
  },
  {
    name: 'Pressure',
    expression: 'P = F / A',
    variables: {
      P: ['Pressure', 'Pa', 'zeroUp'],
      F: ['Force', 'N', 'zeroUp'],
      A: ['Area', 'm²', 'positive'],
    },
  },
  {
    name: 'Hooke’s law for a spring',
    expression: 'F = k x',
    variables: { F: FORCE, k: ['Spring constant', 'N/m', 'positive'], x: ['Stretch', 'm', 'any'] },
  },
  {
    name: 'Period of a pendulum',
    expression: 'T = 2π √(L / g)',
    variables: { T: ['Period', 's', 'positive'], L: ['Length', 'm', 'positive'], g: GRAVITY },
  },
  {
    name: 'Centripetal force',
    expression: 'F = m v² / r',
    variables: { F: ['Force', 'N', 'zeroUp'], m: MASS, v: SPEED, r: ['Radius', 'm', 'positive'] },
  },
  {
    name: 'Range of a projectile',
    expression: 'R = v² sin(2θ) / g',
    variables: {
      R: ['Range', 'm', 'zeroUp'],
      v: ['Launch speed', 'm/s', 'positive'],
      θ: ['Launch angle', '°', 'acute'],
      g: GRAVITY,
    },
  },
  {
    name: 'Newton’s law of gravitation',
    expression: 'F = 6.6743e-11 × (m₁ m₂ / r²)',
    variables: {
      F: ['Force', 'N', 'positive'],
      'm₁': ['First mass', 'kg', 'positive'],
      'm₂': ['Second mass', 'kg', 'positive'],
      r: ['Distance between centers', 'm', 'positive'],
    },
  },
];
