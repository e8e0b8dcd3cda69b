// Every test runs twice, under jest-expo's iOS and Android presets.
const path = require('node:path');

const icons = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons');
const UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry|@shopify|@tamagui';

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const source = '\\.[jt]sx?$';
  // Jest cannot run import(), which lazy screens use.
  const babel = [
    'babel-jest',
    { ...preset.transform[source][1], plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    ...preset,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    transform: { ...preset.transform, [source]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // As on a phone: only in its source does Babel find the worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
      '^lucide-react-native/icons/(.*)$': `${icons}/$1.js`,
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 240_000 };
