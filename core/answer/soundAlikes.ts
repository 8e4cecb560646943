import { once } from '../math/once';

/**
 * Real words that children write for others: the first of each for any of the rest. The commonest
 * are left out, so that "can turtles see" is never about sea turtles.
 */
const WRITTEN_FOR = `
  angel angle; angels angles; bare bear; bares bears; beet beat; beets beats; berry bury
  blew blue; boarder border; brake break; breath breathe; bumps humps; capitol capital
  cereal serial; claws clause; coarse course; collage college; coma comma; comas commas
  cord chord; cords chords; complimentary complementary; currant current; cute acute; dear deer
  dessert desert; desserts deserts; flour flower; flours flowers; forth fourth; grate great
  hart heart; heal heel; hole whole; holes wholes; hoarse horse; knight night
  lightening lightning; lite light; mane main; medal metal; medals metals; miner minor
  morale moral; mussel muscle; mussels muscles; pair pear; pedals petals; pie pi; plain plane
  plains planes; plaits plates; poll pole; pours pores; pray prey; principal principle; reel real
  rein rain reign; rite right write; roll role; route root; routes roots; scents cents; sell cell
  sells cells; signs sines; site cite; son sun; steal steel; strait straight; strips stripes
  tale tail; tales tails; thyme time; tied tide; toe tow; valance valence; vain vein; vains veins
  waist waste; wale whale; wales whales; weak week; wether weather; whole hole; wholes holes
  write right; writes rights`;

const table = once(
  () =>
    new Map(
      WRITTEN_FOR.trim()
        .split(/[;\n]\s*/)
        .map((row) => row.split(' '))
        .map(([typed, ...meant]) => [typed!, meant]),
    ),
);

/** Words that this one may stand for, however well it is spelled. "Gras" and "pur" lack a double letter. */
export function soundAlikes(word: string): string[] {
  const doubled = /^[a-z]{1,3}[aeiou][flrsz]$/.test(word) ? [word + word.at(-1)] : [];
  return [...(table().get(word) ?? []), ...doubled];
}
