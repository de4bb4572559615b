const nodeBabelOptions = {
  configFile: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{bench,core,dev,server,test,tools}/**/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', nodeBabelOptions] },
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|lucide-react-native|tinybase|uuid|d3-|internmap))',
      ],
    },
  ],
};
