import Fraction from 'fraction.js';

import { once } from '../once';

export type Quantity = 'length' | 'area' | 'volume' | 'mass' | 'time' | 'speed' | 'temperature';

export interface Unit {
  readonly quantity: Quantity;
  /** A calendar's months and years have no fixed number of days. */
  readonly system: 'metric' | 'customary' | 'imperial' | 'clock' | 'calendar';
  readonly one: string;
  readonly many: string;
  /** Exact by definition: in meters, grams, seconds and what is made of those, or in months. */
  readonly size: Fraction;
}

type Named = readonly [names: readonly string[], unit: Unit];

/** Each is `size: one, many, other names`. Where two share a name, the first is the usual one. */
const TABLES: readonly (readonly [Quantity, Unit['system'], scale: string, rows: string])[] = [
  [
    'length',
    'metric',
    '1',
    `1: meter, meters, m; 1000: kilometer, kilometers, km, kms, k; 0.01: centimeter, centimeters, cm, cms
    0.001: millimeter, millimeters, mm; 0.1: decimeter, decimeters, dm; 100: hectometer, hectometers
    10: dekameter, dekameters, decameter, decameters; 0.000000001: nanometer, nanometers, nm
    0.000001: micrometer, micrometers, micron, microns, μm; 1852: nautical mile, nautical miles`,
  ],
  [
    'length',
    'customary',
    '0.0254',
    `1: inch, inches, in, inchs; 12: foot, feet, ft; 36: yard, yards, yd, yds; 63360: mile, miles, mi`,
  ],
  ['area', 'metric', '1', '10000: hectare, hectares, ha'],
  ['area', 'customary', '0.09290304', '43560: acre, acres'],
  [
    'mass',
    'customary',
    '453.59237',
    `1/16: ounce, ounces, oz; 1: pound, pounds, lb, lbs
    2000: US ton, US tons, ton, tons, short ton, short tons`,
  ],
  ['mass', 'imperial', '453.59237', '14: stone, stone, stones'],
  [
    'mass',
    'metric',
    '1',
    `1: gram, grams, g; 1000: kilogram, kilograms, kg, kgs, kilo, kilos; 0.001: milligram, milligrams, mg
    0.01: centigram, centigrams, cg; 0.000001: microgram, micrograms, mcg, μg
    1000000: metric ton, metric tons, tonne, tonnes, ton, tons`,
  ],
  [
    'volume',
    'metric',
    '0.001',
    `1: liter, liters, l; 0.001: milliliter, milliliters, ml, mls; 0.01: centiliter, centiliters, cl
    0.1: deciliter, deciliters, dl; 1000: kiloliter, kiloliters, kl`,
  ],
  [
    'volume',
    'customary',
    '0.003785411784',
    `1: US gallon, US gallons, gallon, gallons, gal; 1/4: US quart, US quarts, quart, quarts, qt, qts
    1/8: US pint, US pints, pint, pints, pt; 1/16: US cup, US cups, cup, cups, c
    1/128: US fluid ounce, US fluid ounces, fluid ounce, fluid ounces, fl oz, fluid oz, ounce, ounces, oz
    1/256: US tablespoon, US tablespoons, tablespoon, tablespoons, tbsp
    1/768: US teaspoon, US teaspoons, teaspoon, teaspoons, tsp`,
  ],
  [
    'volume',
    'imperial',
    '0.00454609',
    `1: imperial gallon, imperial gallons, gallon, gallons; 1/4: imperial quart, imperial quarts, quart, quarts
    1/8: imperial pint, imperial pints, pint, pints
    1/160: imperial fluid ounce, imperial fluid ounces, fluid ounce, fluid ounces, fl oz, ounce, ounces, oz`,
  ],
  [
    'time',
    'calendar',
    '1',
    `1: month, months; 12: year, years, yr, yrs; 120: decade, decades; 1200: century, centuries
    12000: millennium, millennia`,
  ],
  [
    'time',
    'clock',
    '1',
    `0.001: millisecond, milliseconds, ms; 1: second, seconds, sec, secs, s; 60: minute, minutes, min, mins
    3600: hour, hours, hr, hrs, h; 86400: day, days; 604800: week, weeks, wk, wks
    31536000: year of 365 days, years of 365 days, year, years, yr, yrs`,
  ],
  ['temperature', 'metric', '1', '1: °C, °C, c, celsius, centigrade; 1: K, K, kelvin, kelvins'],
  ['temperature', 'customary', '1', '5/9: °F, °F, f, fahrenheit'],
];

function listed(): Named[] {
  return TABLES.flatMap(([quantity, system, scale, rows]) =>
    rows.split(/[;\n]\s*/).map((row): Named => {
      const [size = '', ...names] = row.split(/[:,] /);
      const [one = '', many = ''] = names;
      return [
        names.map((name) => name.toLowerCase()),
        { quantity, system, one, many, size: new Fraction(size).mul(scale) },
      ];
    }),
  );
}

const simple = once(listed);

function simpleUnits(name = '', quantity?: Quantity): Unit[] {
  return simple().flatMap(([names, unit]) =>
    names.includes(name) && unit.quantity === (quantity ?? unit.quantity) ? unit : [],
  );
}

function raised({ system, one, many, size }: Unit, word: string): Unit {
  const [quantity, power] = word === 'square' ? (['area', 2] as const) : (['volume', 3] as const);
  return {
    quantity,
    system,
    one: `${word} ${one}`,
    many: `${word} ${many}`,
    size: size.pow(power),
  };
}

function speed({ system, one, many, size }: Unit, time: Unit): Unit {
  const per = ` per ${time.one}`;
  return { quantity: 'speed', system, one: one + per, many: many + per, size: size.div(time.size) };
}

/** Every unit that a name can mean: "ounces" are of weight or of fluid. */
export function unitsNamed(name: string): Unit[] {
  const [, word, side] = /^(square|cubic) (.+)$/.exec(name) ?? [];
  if (word) return simpleUnits(side, 'length').map((unit) => raised(unit, word));
  const [, length, time] = /^(.+) per (.+)$/.exec(name) ?? [];
  if (!length) return simpleUnits(name);
  return simpleUnits(time, 'time')
    .filter(({ system }) => system === 'clock')
    .flatMap((per) => simpleUnits(length, 'length').map((unit) => speed(unit, per)));
}
