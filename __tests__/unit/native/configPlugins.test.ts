import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';

import withScreenShare from '../../../modules/screen-share/app.plugin';
import withAsyncStorageSize from '../../../plugins/withAsyncStorageSize';
import withoutAndroidBackup from '../../../plugins/withoutAndroidBackup';
import withoutMlKitTelemetry from '../../../plugins/withoutMlKitTelemetry';
import { runMod } from './runMod';

function createManifest(components = {}) {
  return { manifest: { $: {}, application: [{ $: { 'android:name': '.MainApplication' }, ...components }] } };
}

function applyToManifest(plugin, modResults) {
  return runMod(plugin, { platform: 'android', modName: 'manifest', modResults });
}

describe('withScreenShare', () => {
  function applyToInfoPlist(modResults) {
    const plugin = (config) => withScreenShare(config, { screenCapturePermission: '分享螢幕' });
    return runMod(plugin, { platform: 'ios', modName: 'infoPlist', modResults });
  }

  it('sets the permission text', async () => {
    const infoPlist = await applyToInfoPlist({});

    expect(infoPlist.NSScreenCaptureUsageDescription).toBe('分享螢幕');
  });

  it.each([
    [undefined, ['screen-capture']],
    [['audio'], ['audio', 'screen-capture']],
    [['screen-capture'], ['screen-capture']],
  ])('changes UIBackgroundModes from %j to %j', async (existingModes, expectedModes) => {
    const infoPlist = await applyToInfoPlist({ UIBackgroundModes: existingModes });

    expect(infoPlist.UIBackgroundModes).toEqual(expectedModes);
  });
});

describe('withAsyncStorageSize', () => {
  function applyToGradleProperties(sizeMegabytes, modResults) {
    const plugin = (config) => withAsyncStorageSize(config, { sizeMegabytes });
    return runMod(plugin, { platform: 'android', modName: 'gradleProperties', modResults });
  }

  it('appends the size property', async () => {
    const properties = await applyToGradleProperties(256, [{ type: 'property', key: 'other', value: '1' }]);

    expect(properties).toEqual([
      { type: 'property', key: 'other', value: '1' },
      { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' },
    ]);
  });

  it('replaces an existing size property', async () => {
    const properties = await applyToGradleProperties(300, await applyToGradleProperties(256, []));

    expect(properties).toEqual([{ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '300' }]);
  });

  it.each([0, 1.5, undefined])('rejects sizeMegabytes=%s', async (sizeMegabytes) => {
    await expect(applyToGradleProperties(sizeMegabytes, [])).rejects.toThrow('must be a positive integer');
  });
});

describe('withoutAndroidBackup', () => {
  let platformProjectRoot;

  beforeEach(() => {
    platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'tongchuang-plugin-'));
  });

  afterEach(() => rmSync(platformProjectRoot, { recursive: true }));

  it('references the extraction rules from the manifest', async () => {
    const { manifest } = await applyToManifest(withoutAndroidBackup, createManifest());

    expect(manifest.application[0].$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the app storage from %s', async (section) => {
    await runMod(withoutAndroidBackup, { platform: 'android', modName: 'dangerous', platformProjectRoot });

    const rulesPath = path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml');
    const rules = await XML.readXMLAsync({ path: rulesPath });
    const domains = rules['data-extraction-rules'][section][0].exclude.map((rule) => rule.$.domain);
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });
});

describe('withoutMlKitTelemetry', () => {
  it.each([
    ['service', 'backends.TransportBackendDiscovery'],
    ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
    ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
  ])('marks the %s %s for removal', async (tagName, className) => {
    const { manifest } = await applyToManifest(withoutMlKitTelemetry, createManifest());

    expect(manifest.application[0][tagName]).toContainEqual({
      $: { 'android:name': `com.google.android.datatransport.runtime.${className}`, 'tools:node': 'remove' },
    });
  });

  it('declares the tools namespace', async () => {
    const { manifest } = await applyToManifest(withoutMlKitTelemetry, createManifest());

    expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
  });

  it('keeps other services', async () => {
    const service = { $: { 'android:name': '.OtherService' } };

    const { manifest } = await applyToManifest(withoutMlKitTelemetry, createManifest({ service: [service] }));

    expect(manifest.application[0].service).toContainEqual(service);
  });

  it('adds no duplicate when it runs twice', async () => {
    const firstResult = await applyToManifest(withoutMlKitTelemetry, createManifest());

    const { manifest } = await applyToManifest(withoutMlKitTelemetry, firstResult);

    expect(manifest.application[0].service).toHaveLength(2);
  });
});
