// A browser's stacks read the palette themselves, so they need no theme of their own.
import type { ReactNode } from 'react';

export const StackTheme = ({ children }: { children: ReactNode }): ReactNode => children;
export const StackThemeRoot = StackTheme;
