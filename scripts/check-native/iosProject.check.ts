import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import plist from '@expo/plist';
import { IOSConfig, type InfoPlist } from 'expo/config-plugins';

import { prebuildProject } from './prebuildProject';

void describe('generated iOS project', () => {
  const infoPlistPath = IOSConfig.Paths.getInfoPlistPath(path.dirname(prebuildProject('ios')));
  const infoPlist: InfoPlist = plist.parse(readFileSync(infoPlistPath, 'utf8'));

  void it('is named 同窗', () => {
    assert.equal(infoPlist.CFBundleDisplayName, '同窗');
  });

  void it('has Traditional Chinese as its development region', () => {
    assert.equal(infoPlist.CFBundleDevelopmentRegion, 'zh-Hant-TW');
  });

  void it('has no unexpected permission text', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), [
      'NSCameraUsageDescription',
      // expo-dev-client adds this key, and a build phase that deletes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSScreenCaptureUsageDescription',
    ]);
  });

  for (const key of [
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSScreenCaptureUsageDescription',
  ]) {
    void it(`has ${key} in Chinese`, () => {
      assert.match(String(infoPlist[key]), /^\p{Script=Han}/u);
    });
  }

  void it('has screen-capture as its only background mode', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['screen-capture']);
  });

  void it('adopts the scene life cycle', () => {
    assert.match(JSON.stringify(infoPlist.UIApplicationSceneManifest), /EXExpoAppSceneDelegate/);
  });

  void it('supports all four orientations on iPad', () => {
    assert.deepEqual(infoPlist['UISupportedInterfaceOrientations~ipad'], [
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  void it('supports split screen', () => {
    assert.equal(infoPlist.UIRequiresFullScreen, false);
  });

  void it('follows the system appearance', () => {
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
  });
});
