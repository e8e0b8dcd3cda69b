// The one source of light or dark, for Tamagui's stacks and for everything that needs a raw colour.
import { createContext, type ReactNode, use } from 'react';
import { StackTheme, StackThemeRoot } from './tamagui';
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
    <StackThemeRoot scheme={scheme}>
      <AppScheme value={scheme}>{children}</AppScheme>
    </StackThemeRoot>
  );
}

export function AlwaysDark({ children }: { children: ReactNode }): ReactNode {
  return (
    <StackTheme scheme="dark">
      <LocalScheme value="dark">{children}</LocalScheme>
    </StackTheme>
  );
}

/** Returns to the app's own scheme, for a sheet that was opened from something always dark. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  return (
    <StackTheme scheme={use(AppScheme)}>
      <LocalScheme value={null}>{children}</LocalScheme>
    </StackTheme>
  );
}
