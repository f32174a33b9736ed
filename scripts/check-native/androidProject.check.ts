import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import { prebuildProject } from './prebuildProject';
import { PROJECT_ROOT } from './runTool';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

interface ManifestElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

function isRemoved(element: ManifestElement): boolean {
  return element.$['tools:node'] === 'remove';
}

/** Returns the sorted `android:name` values, without their package prefix. */
function getShortNames(elements: ManifestElement[]): string[] {
  return elements.map((element) => element.$['android:name'].replace(/^.*\./, '')).sort();
}

function getPermissions({ manifest }: AndroidManifest): { requested: string[]; blocked: string[] } {
  const elements = manifest['uses-permission'] ?? [];
  return {
    requested: getShortNames(elements.filter((element) => !isRemoved(element))),
    blocked: getShortNames(elements.filter(isRemoved)),
  };
}

void describe('generated Android project', async () => {
  const projectDirectory = prebuildProject('android');
  const readProjectFile = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, filePath), 'utf8');
  const manifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'app/src/main/AndroidManifest.xml'),
  );
  const application = getMainApplicationOrThrow(manifest);

  void it('is named 同窗', () => {
    assert.match(readProjectFile('app/src/main/res/values/strings.xml'), /"app_name">同窗</);
  });

  void it('requests only the camera and the network', () => {
    assert.deepEqual(getPermissions(manifest).requested, ['CAMERA', 'INTERNET']);
  });

  void it('blocks the storage, microphone, overlay and vibration permissions', () => {
    assert.deepEqual(getPermissions(manifest).blocked, [
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  void it('disables backup', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  void it('has extraction rules for device transfer', () => {
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
    assert.match(
      readProjectFile('app/src/main/res/xml/data_extraction_rules.xml'),
      /<device-transfer>\s*<exclude/,
    );
  });

  void it('removes the telemetry components of ML Kit', () => {
    const components = [...(application.service ?? []), ...(application.receiver ?? [])];
    assert.deepEqual(getShortNames(components.filter(isRemoved)), [
      'AlarmManagerSchedulerBroadcastReceiver',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });

  void it('allows no cleartext traffic in a release build', () => {
    assert.equal(application.$['android:usesCleartextTraffic'], undefined);
  });

  void it('does not lock the orientation', () => {
    assert.equal(getMainActivityOrThrow(manifest).$['android:screenOrientation'], 'unspecified');
  });

  void it('has a monochrome launcher icon', () => {
    assert.match(readProjectFile('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
  });

  void it('has a dark splash screen', () => {
    assert.match(
      readProjectFile('app/src/main/res/values-night/colors.xml'),
      /"splashscreen_background">#0F1115</,
    );
  });

  for (const property of ['AsyncStorage_db_size_in_MB=256', 'hermesEnabled=true']) {
    void it(`sets the Gradle property ${property}`, () => {
      assert.ok(readProjectFile('gradle.properties').split('\n').includes(property));
    });
  }
});

// Gradle merges this manifest at build time, so the generated project does not contain its entries.
void describe('manifest of modules/screen-share', async () => {
  const manifest = await readAndroidManifestAsync(
    path.join(PROJECT_ROOT, 'modules/screen-share/android/src/main/AndroidManifest.xml'),
  );

  void it('requests the foreground service and notification permissions', () => {
    assert.deepEqual(getPermissions(manifest).requested, [
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PROJECTION',
      'POST_NOTIFICATIONS',
    ]);
  });

  void it('declares a private mediaProjection service that stops with the task', () => {
    assert.deepEqual(
      { ...manifest.manifest.application?.[0]?.service?.[0]?.$ },
      {
        'android:name': 'expo.modules.screenshare.ScreenShareService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'mediaProjection',
        'android:stopWithTask': 'true',
      },
    );
  });
});
