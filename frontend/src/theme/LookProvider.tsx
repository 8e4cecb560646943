import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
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
  useEffect(() => {
    // On iOS a picker or a keyboard is told its theme. Android's take the whole app's.
    if (Platform.OS === 'android')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
  return (
    <LookContext value={look}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
    </LookContext>
  );
}
