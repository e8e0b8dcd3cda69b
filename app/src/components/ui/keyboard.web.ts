// A browser resizes the page for its keyboard, so the plain views do.
import { useEffect, useLayoutEffect, useState } from 'react';

export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';

/** Modal would give the focus back with a scroll, by when a list may have recycled that row far away. */
export function useTakenFocus(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useLayoutEffect(() => opener?.blur(), [opener]);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}
