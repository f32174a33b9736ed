import assert from 'node:assert/strict';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { DEV_PORTS, EMULATOR_PROJECT_ID } from '@dev/emulators/ports';
import { getTeacherAccount } from '@dev/emulators/teacherAccount';

import { PROJECT_ROOT, runTool } from './runTool';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/native-bundles');
// Metro caches inlined settings under TMPDIR, and a release build must not reuse the placeholders below.
const CACHE_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/.cache/check-native');

const PLACEHOLDER_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder-api-key',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'placeholder-app-id',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'placeholder-project-id',
  EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET: 'placeholder-storage-bucket',
};

// hermes-compiler has no binary for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const TEST_ACCOUNT = getTeacherAccount('');
const EMULATOR_ADDRESSES = ['127.0.0.1', 'localhost', '10.0.2.2'].flatMap((host) =>
  Object.values(DEV_PORTS).map((port) => `${host}:${port}`),
);

interface Bundle {
  contents: Buffer;
  /** From the project root, with a leading slash. */
  sourcePaths: string[];
}

function exportBundle(platform: string): Bundle {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const args = ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  runTool('expo', HAS_HERMES_COMPILER ? args : [...args, '--no-bytecode'], {
    environment: { ...PLACEHOLDER_SETTINGS, TMPDIR: CACHE_DIRECTORY },
  });

  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { contents: readFileSync(bundlePath), sourcePaths: sourceMap.sources };
}

for (const platform of ['android', 'ios']) {
  const { contents, sourcePaths } = exportBundle(platform);
  const findStrings = (strings: string[]): string[] => strings.filter((text) => contents.includes(text));

  void describe(`${platform} bundle: ${(contents.length / 1e6).toFixed(2)} MB, ${sourcePaths.length} modules`, () => {
    void it('is Hermes bytecode', { skip: !HAS_HERMES_COMPILER }, () => {
      assert.equal(contents.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    });

    void it('contains index.ts', () => {
      assert.ok(sourcePaths.includes('/index.ts'));
    });

    void it('contains the Firebase settings', () => {
      const settingValues = Object.values(PLACEHOLDER_SETTINGS);
      assert.deepEqual(findStrings(settingValues), settingValues);
    });

    void it('contains no development or server module', () => {
      const unexpectedPaths = sourcePaths.filter((sourcePath) =>
        /^\/(dev|bench|functions|scripts|__tests__)\//.test(sourcePath),
      );
      assert.deepEqual(unexpectedPaths, []);
    });

    void it('contains no test login', () => {
      assert.deepEqual(findStrings([TEST_ACCOUNT.email, TEST_ACCOUNT.password]), []);
    });

    void it('contains no emulator address or project id', () => {
      assert.deepEqual(findStrings([...EMULATOR_ADDRESSES, EMULATOR_PROJECT_ID]), []);
    });
  });
}
