// The one source of light or dark, for Tamagui's stacks and for everything that needs a raw colour.
import { TamaguiProvider, Theme } from '@tamagui/core';
import { createContext, type ReactNode, use } from 'react';
import { tamaguiConfig } from './tamagui';
import { PALETTES, type Palette, type Scheme } from './tokens';

const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

export function ThemeProvider({ scheme, children }: { scheme: Scheme; children: ReactNode }): ReactNode {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={scheme}>
      <SchemeContext value={scheme}>{children}</SchemeContext>
    </TamaguiProvider>
  );
}

export function AlwaysDark({ children }: { children: ReactNode }): ReactNode {
  return (
    <Theme name="dark">
      <SchemeContext value="dark">{children}</SchemeContext>
    </Theme>
  );
}
