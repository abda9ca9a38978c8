import { createContext, type ReactNode, use, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { type Palette, palettes, type ThemeName, toPaperTheme } from '@/assets/theme';
import { useStoreSelector } from '@/store';

type Props = { children: ReactNode };

const ThemeNameContext = createContext<ThemeName>('dark');

export function AppThemeProvider({ children }: Props): ReactNode {
  const name = useStoreSelector((state) => state.preferences.theme);
  const paperTheme = useMemo(() => toPaperTheme(name), [name]);

  return (
    <ThemeNameContext value={name}>
      <StatusBar barStyle={name === 'dark' ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeNameContext>
  );
}

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function useColors(): Palette {
  return palettes[useThemeName()];
}
