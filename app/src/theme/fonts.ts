// Inter on phones: one bundled family per weight.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Weight } from './tokens';

export function fontOf(weight: Weight): TextStyle {
  return { fontFamily: `Inter${weight}` };
}

/** True once text can be drawn. If Inter fails to load, the system's font takes its place. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    Inter400: Inter_400Regular,
    Inter500: Inter_500Medium,
    Inter600: Inter_600SemiBold,
    Inter700: Inter_700Bold,
  });
  return loaded || error !== null;
}
