// Inter on the web: one variable font, split by script so that a browser fetches only what a page shows.
import { Asset } from 'expo-asset';
import type { TextStyle } from 'react-native';
import type { Weight } from './tokens';

const SCRIPTS: Record<string, number> = {
  'U+100-2FF,U+1E00-1EFF,U+20A0-20C0': require('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2'),
  'U+370-3FF': require('@fontsource-variable/inter/files/inter-greek-wght-normal.woff2'),
  'U+400-45F,U+490-491': require('@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2'),
  'U+0-FF,U+131,U+152-153,U+2000-206F,U+20AC,U+2122,U+2212': require('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
};

for (const [unicodeRange, file] of Object.entries(SCRIPTS)) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace('Inter', source, { unicodeRange, weight: '100 900', display: 'swap' }));
}
// Asked for ahead of any text, or the first screen would be laid out in another font and then again.
document.fonts.load('1em Inter').catch(() => {});

export function fontOf(weight: Weight): TextStyle {
  return { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: weight };
}

/** The first paint does not wait for the font. */
export function useFontsReady(): boolean {
  return true;
}
