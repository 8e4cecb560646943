import { stemOf } from '../library/terms';

/** A question asks "which gas", and its lesson says "oxygen" without calling it one. */
const MEMBERS = new Map(
  Object.entries({
    gas: 'oxygen dioxide nitrogen hydrogen helium methane ozone argon neon monoxide vapor',
    metal: 'iron copper gold silver aluminum tin zinc mercury nickel steel bronze tungsten lithium',
    particle: 'proton neutron electron photon quark',
    force: 'gravity friction magnetism buoyancy drag lift thrust tension',
    planet: 'mercury venus earth mars jupiter saturn uranus neptune',
    organ: 'heart lung brain liver kidney stomach skin intestine pancreas bladder eye ear',
    organelle: 'nucleus mitochondria chloroplast ribosome vacuole lysosome golgi reticulum',
    nutrient: 'protein carbohydrate fat vitamin mineral fiber calcium',
    sense: 'sight hearing smell taste touch',
    biome: 'tundra desert taiga grassland savanna rainforest',
    season: 'spring summer fall autumn winter',
    direction: 'north south east west',
    continent: 'africa antarctica asia australia europe america',
    ocean: 'pacific atlantic indian arctic southern',
    color: 'red orange yellow green blue purple violet pink brown black white gray',
    shape:
      'circle square triangle rectangle oval pentagon hexagon octagon sphere cube cone cylinder',
    polygon: 'triangle quadrilateral pentagon hexagon heptagon octagon nonagon decagon',
    coin: 'penny nickel dime quarter',
    tool: 'ruler thermometer balance protractor compass microscope telescope magnifying barometer',
  }),
);

/** The stems of the things of a sort, or none if the word names no sort that is listed. */
export function membersOf(word: string): string[] {
  const members = MEMBERS.get(word) ?? MEMBERS.get(word.replace(/(?:(?<=s)e)?s$/, ''));
  return members?.split(' ').map(stemOf) ?? [];
}
