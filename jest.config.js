const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@?firebase',
  'twrnc',
];

const defineProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/app/**/*.test.js?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/.runtime'],
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.js'],
  transform: {
    '\\.[jt]sx?$|\\.mjs$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(defineProject), testTimeout: 180_000 };
