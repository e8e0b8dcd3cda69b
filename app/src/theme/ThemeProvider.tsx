// The one source of light or dark, for Tamagui's stacks and for everything that needs a raw colour.
import { TamaguiProvider, Theme } from '@tamagui/core';
import { createContext, type ReactNode, use } from 'react';
import { tamaguiConfig } from './tamagui';
import { PALETTES, type Palette, type Scheme } from './tokens';

const AppScheme = createContext<Scheme>('light');
const LocalScheme = createContext<Scheme | null>(null);

export function useScheme(): Scheme {
  return use(LocalScheme) ?? use(AppScheme);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

export function ThemeProvider({ scheme, children }: { scheme: Scheme; children: ReactNode }): ReactNode {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={scheme}>
      <AppScheme value={scheme}>{children}</AppScheme>
    </TamaguiProvider>
  );
}

export function AlwaysDark({ children }: { children: ReactNode }): ReactNode {
  return (
    <Theme name="dark">
      <LocalScheme value="dark">{children}</LocalScheme>
    </Theme>
  );
}

/** Returns to the app's own scheme, for a sheet that was opened from something always dark. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  return (
    <Theme name={use(AppScheme)} forceClassName>
      <LocalScheme value={null}>{children}</LocalScheme>
    </Theme>
  );
}
