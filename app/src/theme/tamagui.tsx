// Tamagui draws the stacks. Its themes are the palettes, so a stack takes a colour by name.
import { createTamagui, TamaguiProvider, Theme } from '@tamagui/core';
import type { ReactNode } from 'react';
import { PALETTES, type Scheme } from './tokens';

const tamaguiConfig = createTamagui({
  themes: PALETTES,
  settings: { styleCompat: 'react-native', disableSSR: true },
});

type Config = typeof tamaguiConfig;

declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends Config {}
}

interface StackThemeProps {
  scheme: Scheme;
  children: ReactNode;
}

export function StackThemeRoot({ scheme, children }: StackThemeProps): ReactNode {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={scheme}>
      {children}
    </TamaguiProvider>
  );
}

export function StackTheme({ scheme, children }: StackThemeProps): ReactNode {
  return <Theme name={scheme}>{children}</Theme>;
}
