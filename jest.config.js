const ESM_PACKAGES = ['mime', 'range-parser', 'content-range', 'pretty-bytes', 'p-queue', 'p-timeout', 'birpc'];

/** A suite in `tests/<name>/` that runs on plain Node. */
const nodeSuite = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  roots: ['<rootDir>/src', '<rootDir>/tools', '<rootDir>/tests'],
  testMatch: [`<rootDir>/tests/${name}/**/*.test.ts`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    ...['engine', 'servers', 'jvm', 'browser', 'build'].map(nodeSuite),
    ...require('./tests/phone/projects')(ESM_PACKAGES),
  ],
};
