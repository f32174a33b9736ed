const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@protocol/(.*)$': '<rootDir>/protocol/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@tests/(.*)$': '<rootDir>/__tests__/$1',
};

function getSupportPath(fileName) {
  return `<rootDir>/__tests__/support/${fileName}`;
}

function createProject(displayName, testPattern) {
  return {
    displayName,
    testMatch: [`<rootDir>/__tests__/${testPattern}`],
    moduleNameMapper,
    resolver: getSupportPath('resolver.cjs'),
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    setupFiles: ['setupHermes.cjs', 'setupFetch.cjs'].map(getSupportPath),
  };
}

function createNativeProject(displayName, testPattern, platform) {
  const project = createProject(displayName, testPattern);
  return {
    ...project,
    preset: `jest-expo/${platform}`,
    setupFiles: [...project.setupFiles, getSupportPath('setupNative.cjs')],
  };
}

function addEmulatorSetup(project) {
  return { ...project, setupFiles: [...project.setupFiles, getSupportPath('setupTimers.cjs')] };
}

module.exports = {
  testTimeout: 90_000,
  // Each React Native test file stays in memory, so a worker is restarted before garbage collection slows it.
  workerIdleMemoryLimit: '600MB',
  projects: [
    createProject('unit', 'unit/**/*.test.ts'),
    createNativeProject('unit-native', 'unit/**/*.test.tsx', 'ios'),
    addEmulatorSetup(createProject('backend', 'backend/**/*.test.ts')),
    addEmulatorSetup(createProject('storage-rules', 'storage-rules/**/*.test.ts')),
    addEmulatorSetup(createNativeProject('acceptance-ios', 'acceptance/**/*.test.tsx', 'ios')),
    addEmulatorSetup(createNativeProject('acceptance-android', 'acceptance/**/*.test.tsx', 'android')),
  ],
};
