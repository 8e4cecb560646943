export const lightPalette = {
  page: '#FFFFFF',
  card: '#F3F4F6',
  raised: '#FFFFFF',
  line: '#E5E7EB',
  /** The edge of a field or a switch, which must stand out more than a divider. */
  edge: '#8B93A1',
  text: '#111827',
  soft: '#4B5563',
  accentFill: '#0066FF',
  accent: '#0052CC',
  accentTint: '#E6F0FF',
  good: '#047857',
  bad: '#B91C1C',
  caution: '#92400E',
  goodFill: '#047857',
  badFill: '#B91C1C',
  cautionFill: '#92400E',
  /** Text and icons on any fill. */
  onFill: '#FFFFFF',
  sky: '#E3F2FF',
  peach: '#FFE8D6',
  lilac: '#E8E3FF',
  mint: '#E7F7EF',
  rose: '#FEECEC',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...lightPalette,
  page: '#09090B',
  card: '#18181B',
  raised: '#27272A',
  line: '#27272A',
  edge: '#62626C',
  text: '#F4F4F5',
  soft: '#A1A1AA',
  accentFill: '#4F46E5',
  accent: '#A5B4FC',
  accentTint: '#1E1B4B',
  good: '#4ADE80',
  bad: '#F87171',
  caution: '#FBBF24',
  sky: '#172554',
  peach: '#431407',
  lilac: '#3B0764',
  mint: '#052E16',
  rose: '#3B0D0D',
};

/** The colours of text and icons. */
export type Tone = 'text' | 'soft' | 'accent' | 'good' | 'bad' | 'caution' | 'onFill';

const PASTELS = ['sky', 'peach', 'lilac', 'mint'] as const;
export type Pastel = (typeof PASTELS)[number];

/** The grounds that keep ordinary text readable. */
export type Ground = Pastel | 'rose' | 'card' | 'raised' | 'accentTint';

export function pastelAt(index: number): Pastel {
  return PASTELS[index % PASTELS.length]!;
}
