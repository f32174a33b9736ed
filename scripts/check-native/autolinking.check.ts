import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runTool } from './runTool';

const MODULE_CLASSES = {
  android: ['expo.modules.screenshare.ScreenShareModule', 'expo.modules.localdata.LocalDataModule'],
  apple: ['ScreenShareModule', 'LocalDataModule'],
};

for (const [platform, classNames] of Object.entries(MODULE_CLASSES)) {
  const resolvedJson = runTool('expo-modules-autolinking', ['resolve', '--platform', platform, '--json']);

  for (const className of classNames) {
    void test(`${platform} autolinking resolves ${className}`, () => {
      assert.ok(resolvedJson.includes(`"${className}"`));
    });
  }
}
