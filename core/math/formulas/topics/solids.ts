import type { FormulaEntry, VariableEntry } from '../formula';

const VOLUME: VariableEntry = ['Volume', 'units³', 'zeroUp'];
const SURFACE: VariableEntry = ['Surface area', 'units²', 'zeroUp'];
const RADIUS: VariableEntry = ['Radius', 'units', 'zeroUp'];
const HEIGHT: VariableEntry = ['Height', 'units', 'zeroUp'];
const LENGTH: VariableEntry = ['Length', 'units', 'zeroUp'];
const WIDTH: VariableEntry = ['Width', 'units', 'zeroUp'];
const EDGE: VariableEntry = ['Edge', 'units', 'zeroUp'];

export const SOLIDS: readonly FormulaEntry[] = [
  { name: 'Volume of a cube', expression: 'V = s³', variables: { V: VOLUME, s: EDGE } },
  {
    name: 'Volume of a box (rectangular prism)',
    expression: 'V = l w h',
    variables: { V: VOLUME, l: LENGTH, w: WIDTH, h: HEIGHT },
  },
  {
    name: 'Volume of a cylinder',
    expression: 'V = π r² h',
    variables: { V: VOLUME, r: RADIUS, h: HEIGHT },
  },
  {
    name: 'Volume of a cone',
    expression: 'V = π r² h / 3',
    variables: { V: VOLUME, r: RADIUS, h: HEIGHT },
  },
  { name: 'Volume of a sphere', expression: 'V = 4π r³ / 3', variables: { V: VOLUME, r: RADIUS } },
  {
    name: 'Volume of a pyramid',
    expression: 'V = B h / 3',
    variables: { V: VOLUME, B: ['Area of the base', 'units²', 'zeroUp'], h: HEIGHT },
  },
  { name: 'Surface area of a cube', expression: 'S = 6s²', variables: { S: SURFACE, s: EDGE } },
  {
    name: 'Surface area of a box (rectangular prism)',
    expression: 'S = 2(l w + l h + w h)',
    variables: { S: SURFACE, l: LENGTH, w: WIDTH, h: HEIGHT },
  },
  {
    name: 'Surface area of a cylinder',
    expression: 'S = 2π r² + 2π r h',
    variables: { S: SURFACE, r: RADIUS, h: HEIGHT },
  },
  {
    name: 'Surface area of a cone',
    expression: 'S = π r² + π r l',
    variables: { S: SURFACE, r: RADIUS, l: ['Slant height', 'units', 'zeroUp'] },
  },
  {
    name: 'Surface area of a sphere',
    expression: 'S = 4π r²',
    variables: { S: SURFACE, r: RADIUS },
  },
];
