import type { FormulaEntry, VariableEntry } from '../formula';

const AREA: VariableEntry = ['Area', 'units²', 'zeroUp'];
const RADIUS: VariableEntry = ['Radius', 'units', 'zeroUp'];
const BASE: VariableEntry = ['Base', 'units', 'zeroUp'];
const HEIGHT: VariableEntry = ['Height', 'units', 'zeroUp'];
const LENGTH: VariableEntry = ['Length', 'units', 'zeroUp'];
const WIDTH: VariableEntry = ['Width', 'units', 'zeroUp'];
const ANGLE: VariableEntry = ['Angle', '°', 'acute'];
const CENTRAL_ANGLE: VariableEntry = ['Angle at the center', '°', 'turn'];
const OPPOSITE: VariableEntry = ['Opposite side', 'units', 'zeroUp'];
const HYPOTENUSE: VariableEntry = ['Hypotenuse', 'units', 'positive'];
const SIDE_A: VariableEntry = ['Side a', 'units', 'positive'];
const SIDE_B: VariableEntry = ['Side b', 'units', 'positive'];
const SIDE_C: VariableEntry = ['Side c', 'units', 'positive'];

export const SHAPES: readonly FormulaEntry[] = [
  { name: 'Area of a circle', expression: 'A = π r²', variables: { A: AREA, r: RADIUS } },
  {
    name: 'Circumference of a circle',
    expression: 'C = 2π r',
    variables: { C: ['Circumference', 'units', 'zeroUp'], r: RADIUS },
  },
  {
    name: 'Area of a square',
    expression: 'A = s²',
    variables: { A: AREA, s: ['Side', 'units', 'zeroUp'] },
  },
  {
    name: 'Area of a rectangle',
    expression: 'A = l w',
    variables: { A: AREA, l: LENGTH, w: WIDTH },
  },
  {
    name: 'Perimeter of a rectangle',
    expression: 'P = 2(l + w)',
    variables: { P: ['Perimeter', 'units', 'zeroUp'], l: LENGTH, w: WIDTH },
  },
  {
    name: 'Area of a triangle',
    expression: 'A = b h / 2',
    variables: { A: AREA, b: BASE, h: HEIGHT },
  },
  {
    name: 'Area of a parallelogram',
    expression: 'A = b h',
    variables: { A: AREA, b: BASE, h: HEIGHT },
  },
  {
    name: 'Area of a trapezoid',
    expression: 'A = h(a + b) / 2',
    variables: {
      A: AREA,
      a: ['First parallel side', 'units', 'zeroUp'],
      b: ['Second parallel side', 'units', 'zeroUp'],
      h: HEIGHT,
    },
  },
  {
    name: 'Pythagorean theorem',
    expression: 'a² + b² = c²',
    variables: { a: SIDE_A, b: SIDE_B, c: HYPOTENUSE },
  },
  {
    name: 'Arc length',
    expression: 's = π r θ / 180',
    variables: { s: ['Arc length', 'units', 'zeroUp'], r: RADIUS, θ: CENTRAL_ANGLE },
  },
  {
    name: 'Area of a sector',
    expression: 'A = π r² θ / 360',
    variables: { A: AREA, r: RADIUS, θ: CENTRAL_ANGLE },
  },
  {
    name: 'Angle sum of a polygon',
    expression: 'S = 180(n - 2)',
    variables: {
      S: ['Sum of the inside angles', '°', 'positive'],
      n: ['Number of sides', '', 'sides'],
    },
  },
  {
    name: 'Sine in a right triangle',
    expression: 'sin(θ) = o / h',
    variables: { θ: ANGLE, o: OPPOSITE, h: HYPOTENUSE },
  },
  {
    name: 'Cosine in a right triangle',
    expression: 'cos(θ) = a / h',
    variables: { θ: ANGLE, a: ['Adjacent side', 'units', 'zeroUp'], h: HYPOTENUSE },
  },
  {
    name: 'Tangent in a right triangle',
    expression: 'tan(θ) = o / a',
    variables: { θ: ANGLE, o: OPPOSITE, a: ['Adjacent side', 'units', 'positive'] },
  },
  {
    name: 'Law of cosines',
    expression: 'c² = a² + b² - 2a b cos(C)',
    variables: { a: SIDE_A, b: SIDE_B, c: SIDE_C, C: ['Angle opposite side c', '°', 'corner'] },
  },
  {
    name: 'Heron’s formula for a triangle',
    expression: 'A = √((a + b + c)(b + c - a)(a + c - b)(a + b - c)) / 4',
    variables: { A: ['Area', 'units²', 'positive'], a: SIDE_A, b: SIDE_B, c: SIDE_C },
  },
];
