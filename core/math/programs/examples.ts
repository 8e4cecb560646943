export interface ProgramExample {
  readonly name: string;
  readonly about: string;
  readonly body: string;
}

export const PROGRAM_EXAMPLES: readonly ProgramExample[] = [
  {
    name: 'Celsius to Fahrenheit',
    about: 'Ask for a number and use a formula',
    body: `input "Celsius", c
let f = c * 9/5 + 32
print c, "°C is", f, "°F"`,
  },
  {
    name: 'Times table',
    about: 'Repeat with if and goto',
    body: `input "Which table?", n
let k = 1
print k, "×", n, "=", k * n
let k = k + 1
if k <= 12 goto 3`,
  },
  {
    name: 'Is it prime?',
    about: 'Jump to lines by name',
    body: `input "Whole number", n
if n < 2 goto no
if n mod 1 > 0 goto no
let d = 2
try:
if d * d > n goto yes
if n mod d = 0 goto no
let d = d + 1
goto try
yes:
print n, "is prime"
end
no:
print n, "is not prime"`,
  },
  {
    name: 'Quadratic roots',
    about: 'Choose what to do with if',
    body: `# Solves ax² + bx + c = 0
input a, b, c
let d = b^2 - 4*a*c
if d < 0 print "No real roots"
if d < 0 then end
let r = sqrt(d)
print "x =", (-b - r) / (2*a)
if d = 0 then end
print "x =", (-b + r) / (2*a)`,
  },
];
