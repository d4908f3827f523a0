import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { version } from '@/package.json';

import { expoModules, mergedPermissions, prebuild, readAppManifest } from './nativeProject';

jest.setTimeout(120_000);

let release: string;
let development: string;

beforeAll(() => {
  release = prebuild();
  development = prebuild({ platform: 'android', development: true });
});

afterAll(() => {
  for (const folder of [release, development].filter(Boolean)) rmSync(folder, { recursive: true });
});

const read = (path: string) => readFileSync(join(release, path), 'utf8');
const readPlist = (name: string) => read(`ios/DIYMaterials/${name}`).replace(/>\s+</g, '><');

describe('Android', () => {
  const application = async () =>
    AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest(release));

  it('may use the camera and vibrate, and nothing else', async () => {
    expect(await mergedPermissions(release)).toEqual(['CAMERA', 'VIBRATE']);
  });

  it('adds only the network in a development build', async () => {
    expect(await mergedPermissions(development)).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  it('has cloud backup and predictive back off', async () => {
    expect((await application()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:enableOnBackInvokedCallback': 'false',
    });
  });

  it('leaves ML Kit out', async () => {
    const cameraBuild = read('node_modules/expo-camera/android/build.gradle');
    const switches = cameraBuild.match(/expo\.camera\.[\w-]+-enabled/g);

    expect(switches).not.toBeNull();
    for (const name of switches ?? []) expect(read('android/gradle.properties')).toContain(`${name}=false`);
    expect(expoModules().configuration?.buildFromSource).toContain('expo-camera');
    expect((await application())['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });

  it("has the package's version", () => {
    expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });
});

describe('iOS', () => {
  it('declares the camera and the photo picker, and nothing else', () => {
    expect(readPlist('Info.plist').match(/\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each([
    ["has the package's version", `<key>CFBundleShortVersionString</key><string>${version}</string>`],
    ['backs the settings up with the records', '<key>RCTAsyncStorageExcludeFromBackup</key><false/>'],
    ["follows the system's dark mode", '<key>UIUserInterfaceStyle</key><string>Automatic</string>'],
    ['rotates', '<string>UIInterfaceOrientationLandscapeLeft</string>'],
  ])('%s', (_, entry) => {
    expect(readPlist('Info.plist')).toContain(entry);
  });

  it('runs on tablets', () => {
    expect(read('ios/DIYMaterials.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  it('declares that it neither tracks nor collects, and why it uses restricted APIs', () => {
    const privacy = readPlist('PrivacyInfo.xcprivacy');

    expect(privacy).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacy).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
    expect(privacy.match(/(?<=APICategory)\w+/g)).toEqual([
      'FileTimestamp',
      'DiskSpace',
      'UserDefaults',
      'SystemBootTime',
    ]);
  });
});
