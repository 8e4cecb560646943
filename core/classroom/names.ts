import type { SchoolClass, StudentDetails } from '@chalkpack/schemas/records/teacher';

/** The joiners are not among these, because Persian and Indic names are spelled with them. */
const INVISIBLE = /[^\P{Cc}\s]|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/gu;

/** A name or a number as it is stored: NFC, with single spaces and nothing invisible. */
export function tidy(text: string): string {
  if (!/[^!-~]/.test(text)) return text;
  return text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

export function fullName({ firstName, lastName }: StudentDetails): string {
  return `${firstName} ${lastName}`.trim();
}

/** "Abara, Nia". */
export function listedName({ firstName, lastName }: StudentDetails): string {
  return `${lastName}, ${firstName}`;
}

export function byLastName<Named extends StudentDetails>(students: readonly Named[]): Named[] {
  const collator = new Intl.Collator();
  return [...students].sort(
    (a, b) =>
      collator.compare(a.lastName, b.lastName) || collator.compare(a.firstName, b.firstName),
  );
}

/** "Science 7 · B". */
export function classTitle({ name, section }: SchoolClass): string {
  return section ? `${name} · ${section}` : name;
}
