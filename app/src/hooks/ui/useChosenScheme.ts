// Light or dark, from the person's choice and otherwise the system's.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PALETTES, type Scheme } from '../../theme/tokens';
import { usePreference } from '../selectors';

export function useChosenScheme(): Scheme {
  const choice = usePreference('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  // What the platform draws itself follows too: pickers, scroll bars and the window behind the app.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    setBackgroundColorAsync(PALETTES[scheme].page);
  }, [choice, scheme]);
  return scheme;
}
