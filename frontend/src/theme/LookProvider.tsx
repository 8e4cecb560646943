import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette } from './palettes';
import { LookContext } from './theme';

interface Props {
  theme?: 'light' | 'dark' | 'system';
  textScale?: number;
  children: ReactNode;
}

export function LookProvider({ theme = 'system', textScale = 1, children }: Props): ReactNode {
  const system = useColorScheme();
  const dark = (theme === 'system' ? system : theme) === 'dark';
  const look = useMemo(
    () => ({ colors: dark ? darkPalette : lightPalette, dark, textScale }),
    [dark, textScale],
  );
  return (
    <LookContext value={look}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
    </LookContext>
  );
}
