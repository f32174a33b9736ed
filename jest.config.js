const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@protocol/(.*)$': '<rootDir>/protocol/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@tests/(.*)$': '<rootDir>/__tests__/$1',
};

function createProject(displayName, testPattern) {
  return {
    displayName,
    testMatch: [`<rootDir>/__tests__/${testPattern}`],
    moduleNameMapper,
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    setupFiles: ['<rootDir>/__tests__/support/setupHermes.cjs', '<rootDir>/__tests__/support/setupFetch.cjs'],
  };
}

function createNativeProject(displayName, testPattern, platform) {
  const project = createProject(displayName, testPattern);
  return {
    ...project,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/__tests__/support/resolver.cjs',
    setupFiles: [...project.setupFiles, '<rootDir>/__tests__/support/setupNative.cjs'],
  };
}

module.exports = {
  testTimeout: 90_000,
  // Each React Native test file stays in memory, so a worker is restarted before garbage collection slows it.
  workerIdleMemoryLimit: '600MB',
  projects: [
    createProject('unit', 'unit/**/*.test.ts'),
    createNativeProject('unit-native', 'unit/**/*.test.tsx', 'ios'),
    createProject('backend', 'backend/**/*.test.ts'),
    createProject('storage-rules', 'storage-rules/**/*.test.ts'),
    createNativeProject('acceptance-ios', 'acceptance/**/*.test.tsx', 'ios'),
    createNativeProject('acceptance-android', 'acceptance/**/*.test.tsx', 'android'),
  ],
};
