// A browser resizes the page for its keyboard, so the plain views do.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';

/** A dialog takes the focus, and a browser's keyboard goes with it. */
export function dismissKeyboard(): void {}
