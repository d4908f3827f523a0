import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const PROJECT = join(__dirname, '..', '..');

function run(command: string, args: string[], cwd: string, env: Record<string, string> = {}) {
  return execFileSync(process.execPath, [join(PROJECT, 'node_modules/expo/bin', command), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Generates the native projects in a temporary folder, which the caller removes. */
export function prebuild({ platform = 'all', development = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const path of ['app.config.ts', 'package.json', 'assets/images']) {
    cpSync(join(PROJECT, path), join(folder, path), { recursive: true });
  }
  symlinkSync(join(PROJECT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  run('cli', ['prebuild', '--no-install', '--platform', platform], folder, {
    DIY_DEVELOPMENT_BUILD: development ? '1' : '',
  });
  return folder;
}

export function readAppManifest(folder: string) {
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestIn(join(folder, 'android/app')));
}

/** The app's permissions and its libraries', less those it removes, as Gradle merges them. */
export async function mergedPermissions(folder: string) {
  const libraries = linkedAndroidModules().map(manifestIn).filter(existsSync);
  const manifests = await Promise.all([
    readAppManifest(folder),
    ...libraries.map((path) => AndroidConfig.Manifest.readAndroidManifestAsync(path)),
  ]);
  const entries = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
  configuration?: { buildFromSource?: string[] };
}

interface ReactNativeModules {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

const autolinking = (command: string) =>
  JSON.parse(run('autolinking', [command, '--platform', 'android', '--json'], PROJECT));

export const expoModules = (): ExpoModules => autolinking('resolve');

function linkedAndroidModules() {
  const { reactNativePath, dependencies }: ReactNativeModules = autolinking('react-native-config');
  return [
    join(reactNativePath, 'ReactAndroid'),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
    ...expoModules().modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
  ];
}

const manifestIn = (module: string) => join(module, 'src/main/AndroidManifest.xml');
