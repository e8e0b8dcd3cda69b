// Views that keep clear of the phone's keyboard.
import { type JSXElementConstructor, type PropsWithChildren, useLayoutEffect } from 'react';
import { Keyboard, type KeyboardAvoidingViewProps, type ScrollViewProps } from 'react-native';
import * as controller from 'react-native-keyboard-controller';

// Typed by the props that the web's plain views take too.
export const KeyboardProvider: JSXElementConstructor<Required<PropsWithChildren>> =
  controller.KeyboardProvider;
export const KeyboardAvoidingView: JSXElementConstructor<
  Omit<KeyboardAvoidingViewProps, 'contentContainerStyle'> & { behavior: 'padding' }
> = controller.KeyboardAvoidingView;
export const KeyboardAwareScrollView: JSXElementConstructor<ScrollViewProps & { bottomOffset?: number }> =
  controller.KeyboardAwareScrollView;

/** Puts the keyboard away as an overlay opens, before a field of its own can have taken the focus. */
export function useTakenFocus(): void {
  useLayoutEffect(() => Keyboard.dismiss(), []);
}
