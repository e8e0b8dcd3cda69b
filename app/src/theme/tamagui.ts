// Tamagui draws the stacks. Its themes are the palettes, so a stack takes a colour by name.
import { createTamagui } from '@tamagui/core';
import { PALETTES } from './tokens';

export const tamaguiConfig = createTamagui({
  themes: PALETTES,
  settings: { styleCompat: 'react-native', disableSSR: true },
});

type Config = typeof tamaguiConfig;

declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends Config {}
}
