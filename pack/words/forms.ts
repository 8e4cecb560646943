import { isName, rarityOf, timesUsed, type Headwords } from './headwords';
import { regularForms } from './inflect';
import type { Sources } from './sources';

/** How much more used a word must be than a regular form with its own entry, to be shown for it. */
const LEAD = 4;

/** A base this much rarer than its form is not what anyone meant: "physics" is not "physic". */
const UNLIKELY_BASE = 20;

export interface Base {
  key: string;
  leads: boolean;
  /** The form's own rarity; null when it is never offered. */
  rarity: number | null;
  weight: number;
}

/** Each inflected form, with the words it comes from, likeliest first. */
export type Forms = Map<string, Base[]>;

export function gatherForms(headwords: Headwords, sources: Sources): Forms {
  const forms: Forms = new Map();

  // A form from our own list has no part of speech, and always leads.
  const add = (form: string, key: string, part: string | null): void => {
    const base = headwords.get(key);
    const senses = base?.senses.filter((sense) => part === null || sense.part === part) ?? [];
    if (!base || senses.length === 0 || form === key) return;

    const own = headwords.get(form);
    const used = timesUsed(senses) + 1;
    const lead = /(s|ed|ing|er|est)$/.test(form) ? LEAD : 1;
    const leads =
      !own || part === null || (!own.senses[0]!.own && used >= lead * (timesUsed(own.senses) + 1));
    if (!leads && (base.rarity ?? Infinity) > (own.rarity ?? 0) + UNLIKELY_BASE) return;
    const offered =
      base.rarity !== null && own?.rarity !== null && !sources.screening.unoffered.has(form);
    const rarity = offered ? Math.max(base.rarity! + 3, rarityOf(form, [], sources)) : null;

    const bases = forms.get(form) ?? [];
    bases.push({ key, leads, rarity, weight: part === null ? Infinity : used });
    bases.sort((a, b) => Number(b.leads) - Number(a.leads) || b.weight - a.weight);
    forms.set(
      form,
      bases.filter((one, at) => bases.findIndex((other) => other.key === one.key) === at),
    );
  };

  for (const line of sources.forms) for (const form of line.forms) add(form, line.base, null);
  for (const { form, base, part } of sources.irregulars) add(form, base, part);

  // WordNet lists a word as its own base when it only looks inflected: "seed" is not from "see".
  const uninflected = new Set(
    sources.irregulars.filter(({ form, base }) => form === base).map((one) => one.part + one.form),
  );
  const plainWords = [...headwords].filter(([key]) => /^[a-z]{3,}$/.test(key));
  for (const [key, { senses }] of plainWords) {
    for (const part of new Set(senses.filter((sense) => !isName(sense)).map((one) => one.part))) {
      for (const form of regularForms(key, part)) {
        if (sources.levels.has(form) && !uninflected.has(part + form)) add(form, key, part);
      }
    }
  }

  // Some nouns are used as verbs that WordNet lacks: "bookmarked", "showcasing".
  const isUnclaimed = (form: string): boolean =>
    sources.levels.has(form) && !headwords.has(form) && !forms.has(form);
  for (const [key, { senses }] of plainWords) {
    if (senses.every(isName)) continue;
    for (const form of regularForms(key, 'verb').filter(isUnclaimed)) add(form, key, 'noun');
  }
  return forms;
}
