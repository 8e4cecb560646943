import fc from 'fast-check';
import { solveQuestion } from '../../question';
import { resultOf } from '../../solver/result';
import { answerText, solutionText } from '../../solver/text';

const exact = (question) => resultOf(solveQuestion(question).outcome)[0];

test.each([
  ['how many cm in 3 meters', '300 centimeters'],
  ['Can you convert 5 miles to km please?', '8.04672 kilometers'],
  ['5 km to miles', '≈ 3.1069 miles'],
  ['20 inches is how many feet', '1 2/3 ≈ 1.6667 feet'],
  ['4) 12 in. = __ ft', '1 foot'],
  ['12 in in cm', '30.48 centimeters'],
  ['5\'3" in cm', '160.02 centimeters'],
  ['how many miles is a 5k', '≈ 3.1069 miles'],
  ['how many feet in a mile', '5,280 feet'],
  ['5000 km to miles', '≈ 3,106.856 miles'],
  ['1,500 g to kg', '1.5 kilograms'],
  ['2 hours and 30 minutes in minutes', '150 minutes'],
  ['how many minutes are in a quarter of an hour', '15 minutes'],
  ['how many months in two and a half years', '30 months'],
  ['5 ft2 to in²', '720 square inches'],
  ['60 mph in ft/s', '88 feet per second'],
  ['98.6 F in celsius', '37 °C'],
  ['-40 degrees celcius to farenheit', '−40 °F'],
  ['0°F to °C', '−17 7/9 ≈ −17.7778 °C'],
  ['300 K to F', '80.33 °F'],
  ['how many ounces in a pound', '16 ounces'],
  ['how many ounces in a cup', '8 US fluid ounces'],
  ['how many ounces in a UK pint', '20 imperial fluid ounces'],
  ['4000 lb to tons', '2 US tons'],
  ['4000 kg to tons', '4 metric tons'],
  ['730 days in years', '2 years of 365 days'],
])('%s is %s', (question, answer) => {
  expect(answerText(solveQuestion(question))).toBe(answer);
});

test.each([
  ['yard to m', '1143/1250'],
  ['nautical mile to m', '1852'],
  ['pound to mg', '45359237/100'],
  ['stone to lb', '14'],
  ['gallon to cubic inches', '231'],
  ['gallon to tsp', '768'],
  ['quart to tbsp', '64'],
  ['imperial gallon to ml', '454609/100'],
  ['square mile to acres', '640'],
  ['square km to hectares', '100'],
  ['cubic meter to liters', '1000'],
  ['week to seconds', '604800'],
  ['millennium to decades', '100'],
])('1 %s is exactly %s', (units, value) => {
  expect(exact(`1 ${units}`)).toBe(value);
});

test('shows its working, and names the unit that it assumed', () => {
  expect(solutionText(solveQuestion('how many litres in 2 gallons'))).toBe(
    `2 US gallons in liters

1. Compare the two units
    1 US gallon = 3.785411784 liters
2. Multiply to change US gallons to liters
    2 × 3.785411784 = 7.570823568

Answer: 7.570823568 liters`,
  );
});

test.each([
  ['5 kg to metres', 'There is no fixed way to change mass into length.'],
  ['how many grams in a cup', 'There is no fixed way to change volume into mass.'],
  ['-300 C to F', 'Nothing is colder than absolute zero.'],
])('%s gets no number', (question, answer) => {
  const solution = solveQuestion(question);
  expect([answerText(solution), resultOf(solution.outcome)]).toEqual([answer, 'Undefined']);
});

test.each([
  ...['how many days in 3 months', 'how many weeks in a year', 'how many days in a century'],
  ...['celsius to fahrenheit', 'how many hours in a day on mars', 'ounces in a pound of gold'],
  ...['1:30 hours in minutes', '5 Mg to g', '8 oz to fl oz', '3-4 feet in cm', '1,5 kg to g'],
  ...['3 cm 2 m in mm', 'C to G', '2m = s', '3 in a row', '1e2599 miles to nm', '1/0 m to cm'],
])('"%s" is not converted', (question) => {
  expect(solveQuestion(question)).toBeNull();
});

test('converting there and back loses nothing', () => {
  const pairs = ['mile km', 'oz kg', 'tsp liter', 'acre hectare', 'mph m/s', 'K °F', 'week min'];
  fc.assert(
    fc.property(fc.constantFrom(...pairs), fc.nat(1e9), (pair, amount) => {
      const [from, to] = pair.split(' ');
      expect(exact(`${exact(`${amount} ${from} to ${to}`)} ${to} to ${from}`)).toBe(`${amount}`);
    }),
    { seed: 1 },
  );
});

test('no mix of measuring words breaks it', () => {
  const words = 'how many,in,to,is,= ?,a,and,half,-,0,3,1/2,2 1/3,ft,m,²,per,c,K,°F,oz,year'.split(
    ',',
  );
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { maxLength: 7 }), (some) => {
      expect(() => solveQuestion(some.join(' '))).not.toThrow();
    }),
    { seed: 1, numRuns: 1000 },
  );
});
