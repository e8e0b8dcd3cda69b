// Views that keep clear of the phone's keyboard.
import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

/** Puts the keyboard away as an overlay opens, before a field of its own can have taken the focus. */
export function useTakenFocus(): void {
  useLayoutEffect(() => Keyboard.dismiss(), []);
}
