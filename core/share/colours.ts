export const CARD_COLOURS = {
  Purple: '#6D28D9',
  Blue: '#1D4ED8',
  Teal: '#0F766E',
  Green: '#15803D',
  Red: '#BE123C',
  Slate: '#334155',
  Orange: '#FB923C',
  Yellow: '#FACC15',
  Pink: '#F9A8D4',
  Sky: '#7DD3FC',
} as const;

export interface Inks {
  text: string;
  /** The ground of a label. It moves away from the text's colour, so it only adds contrast. */
  label: string;
}

/** Here black and white stand out equally, at 4.58 to 1. */
const TIPPING_LUMINANCE = 0.179;

/** What reads on a card of any colour: a friend's card may have one that we do not offer. */
export function inksFor(colour: string): Inks {
  return luminance(colour) > TIPPING_LUMINANCE
    ? { text: '#000000', label: '#FFFFFF73' }
    : { text: '#FFFFFF', label: '#00000040' };
}

/** Relative luminance, as WCAG defines it. */
export function luminance(colour: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const level = parseInt(colour.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0);
}
