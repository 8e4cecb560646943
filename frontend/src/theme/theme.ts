import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { lightPalette, type Palette } from './palettes';

export interface Look {
  colors: Palette;
  dark: boolean;
  /** The in-app text size, from 0.85 to 1.5. */
  textScale: number;
}

export const LookContext = createContext<Look>({ colors: lightPalette, dark: false, textScale: 1 });

export function useLook(): Look {
  return use(LookContext);
}

/** How much larger than usual text really is: the in-app size times the system's. For layouts. */
export function useTextZoom(): number {
  return useLook().textScale * useWindowDimensions().fontScale;
}
