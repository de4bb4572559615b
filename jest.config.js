const nodeBabelOptions = {
  configFile: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};
const nodeTransform = { '\\.ts$': ['babel-jest', nodeBabelOptions] };

module.exports = {
  testTimeout: 60_000,
  // Jest kills a worker that takes over 500 ms to exit. Without a limit, a worker grows to 1 GB and can take longer.
  workerIdleMemoryLimit: '256MB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{bench,core,dev,server,test,tools}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/bundles/'],
      transform: nodeTransform,
    },
    { displayName: 'bundles', testMatch: ['<rootDir>/test/bundles/*.test.ts'], transform: nodeTransform },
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
