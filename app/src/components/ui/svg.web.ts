// A browser's own elements.
export const Svg = 'svg';
export const Path = 'path';
export const Rect = 'rect';
