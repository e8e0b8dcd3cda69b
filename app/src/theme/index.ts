export { fontOf } from './fonts';
export * from './layout';
export * from './ThemeProvider';
export * from './tokens';
