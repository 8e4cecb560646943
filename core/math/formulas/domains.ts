import Decimal from 'decimal.js';

interface Domain {
  /** Finishes the sentence "Radius must be …". */
  readonly rule: string;
  readonly allows: (value: Decimal) => boolean;
}

const DOMAINS = {
  any: { rule: 'a number', allows: () => true },
  zeroUp: { rule: '0 or more', allows: (value) => value.gte(0) },
  positive: { rule: 'more than 0', allows: (value) => value.gt(0) },
  oneUp: { rule: '1 or more', allows: (value) => value.gte(1) },
  count: { rule: 'a whole number from 1 up', allows: (value) => value.isInteger() && value.gte(1) },
  sides: { rule: 'a whole number from 3 up', allows: (value) => value.isInteger() && value.gte(3) },
  share: { rule: 'from 0 to 100', allows: (value) => value.gte(0) && value.lte(100) },
  growth: { rule: 'more than −100', allows: (value) => value.gt(-100) },
  acute: { rule: 'from 0° to 90°', allows: (value) => value.gte(0) && value.lte(90) },
  corner: { rule: 'between 0° and 180°', allows: (value) => value.gt(0) && value.lt(180) },
  turn: { rule: 'from 0° to 360°', allows: (value) => value.gte(0) && value.lte(360) },
  celsius: { rule: '−273.15 or more', allows: (value) => value.gte('-273.15') },
  fahrenheit: { rule: '−459.67 or more', allows: (value) => value.gte('-459.67') },
} satisfies Record<string, Domain>;

export type DomainName = keyof typeof DOMAINS;

export function isInDomain(domain: DomainName, digits: string): boolean {
  return DOMAINS[domain].allows(new Decimal(digits));
}

export function domainRule(label: string, domain: DomainName): string {
  return `${label} must be ${DOMAINS[domain].rule}.`;
}
