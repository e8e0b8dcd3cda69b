// The few shapes that icons need. A browser has its own, and is spared the library.
export { default as Svg, Path, Rect } from 'react-native-svg';
