const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@?firebase',
  'twrnc',
];

const defineTransform = (caller) => [
  'babel-jest',
  { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', ...caller } },
];

const defineProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/app/**/*.test.js?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/.runtime'],
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.js'],
  transform: {
    // As in a Metro build, the React Compiler applies to the app's own components only.
    '^(?!.*/node_modules/).*(\\.jsx|/hooks/.*)$': defineTransform({
      platform,
      supportsReactCompiler: true,
    }),
    '\\.[jt]sx?$|\\.mjs$': defineTransform({ platform }),
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
});

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  testTimeout: 180_000,
  // One worker per platform. The default would use a single worker on two cores.
  maxWorkers: 2,
};
