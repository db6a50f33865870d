const path = require('node:path');

const root = path.resolve(__dirname, '../..');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: root,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.jsx'],
  setupFilesAfterEnv: ['<rootDir>/test/native/setUp.jsx'],
  transform: {
    '\\.(mjs|[jt]sx?)$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|d3-|internmap))',
  ],
  moduleNameMapper: {
    // These reach the server through Node's network, since there is no device's.
    ...Object.fromEntries(
      ['axios', 'socket.io-client', 'engine.io-client', 'ws'].map((name) => [
        `^${name}$`,
        require.resolve(name),
      ]),
    ),
    // Metro takes this library's source, and only there are its worklets recognised.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  maxWorkers: 2,
  forceExit: true,
};
