// What the composer's field needs in a browser. A phone's field grows by itself, and Return is a new line.
import type { ComposerState } from './useComposer';
import type { Suggestions } from './useSuggestions';

export function useBrowserInput(_composer: ComposerState, _suggestions: Suggestions): void {}
