const UNCOMPILED_PACKAGES = ['@rn-primitives', '@shopify/flash-list', '@gorhom'];

/** The app as each phone bundles it, on jest-expo's preset for that phone. */
module.exports = (esmPackages) =>
  ['ios', 'android'].map((platform) => {
    const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
    // Jest takes these two at the top level only.
    delete preset.watchPlugins;
    delete preset.passWithNoTests;
    const [notCompiled, ...others] = preset.transformIgnorePatterns;
    return {
      ...preset,
      displayName: platform,
      roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/tests/phone'],
      testMatch: ['<rootDir>/tests/phone/*.test.ts'],
      resolver: '<rootDir>/tests/phone/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.ts'],
      moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
      transformIgnorePatterns: [
        notCompiled.replace('.pnpm', [...UNCOMPILED_PACKAGES, ...esmPackages].join('|')),
        ...others,
      ],
    };
  });
