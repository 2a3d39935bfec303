// Runs `expo prebuild` in a temporary copy, and checks the native projects that it generates.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync, type SpawnSyncReturns } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { dependencies } from '../../package.json';
import { RELEASE_ENVIRONMENT } from './releaseEnvironment';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];
const CRASHLYTICS_PACKAGE = '@react-native-firebase/crashlytics';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'soma-prebuild-'));

function runPrebuild(environment: Record<string, string> = {}): SpawnSyncReturns<string> {
  return spawnSync('npx', ['expo', 'prebuild', '--no-install', '--clean'], {
    cwd: projectDirectory,
    env: { ...RELEASE_ENVIRONMENT, ...environment },
    encoding: 'utf8',
  });
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listLinkedIosPackages(environment: Record<string, string> = {}): string[] {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'react-native-config', '--platform', 'ios', '--json'],
    { env: { ...RELEASE_ENVIRONMENT, ...environment }, encoding: 'utf8' },
  );
  return Object.keys(JSON.parse(output).dependencies);
}

/** Gradle merges the libraries' manifests into the app's, which can remove their permissions. */
async function listAndroidPermissions(): Promise<string[]> {
  const libraryManifestPaths = Object.keys(dependencies)
    .map((name) => path.resolve('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(
    [path.join(projectDirectory, MANIFEST_PATH), ...libraryManifestPaths].map((manifestPath) =>
      AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath),
    ),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries.filter(({ $ }) => $['tools:node'] === 'remove')) {
    permissions.delete(entry.$['android:name']);
  }
  return [...permissions].sort();
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
});

after(() => rmSync(projectDirectory, { recursive: true }));

describe('a release prebuild', () => {
  before(() => {
    const { status, stderr } = runPrebuild();
    assert.equal(status, 0, stderr);
  });

  it('requests only the Android permissions that the app uses', async () => {
    assert.deepEqual(await listAndroidPermissions(), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('requests only the iOS permissions that the app uses', () => {
    const keys = readProjectFile('ios/Soma/Info.plist').match(/NS\w+UsageDescription/g);

    assert.deepEqual(keys?.sort(), [
      // expo-dev-client adds this one, with a build phase that removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("contains none of Expo's default purpose strings", () => {
    assert.doesNotMatch(readProjectFile('ios/Soma/Info.plist'), /Allow \$\(PRODUCT_NAME\)/);
  });

  it('turns Android backup off', () => {
    assert.match(readProjectFile(MANIFEST_PATH), /android:allowBackup="false"/);
  });

  it('allows no cleartext HTTP on Android', () => {
    assert.doesNotMatch(readProjectFile(MANIFEST_PATH), /usesCleartextTraffic/);
  });

  it('leaves the Android back button to the app, without predictive back', () => {
    assert.match(readProjectFile(MANIFEST_PATH), /enableOnBackInvokedCallback="false"/);
  });

  it('does not link Crashlytics on iOS', () => {
    assert.ok(!listLinkedIosPackages().includes(CRASHLYTICS_PACKAGE));
  });

  it('passes the Maps key to Android', () => {
    assert.match(readProjectFile(MANIFEST_PATH), /geo\.API_KEY" android:value="example-key"/);
  });

  it("raises AsyncStorage's size", () => {
    assert.match(readProjectFile('android/gradle.properties'), /AsyncStorage_db_size_in_MB=100/);
  });
});

describe("a prebuild with Firebase's files", () => {
  const environment = {
    GOOGLE_SERVICES_JSON: path.join(projectDirectory, 'google-services.json'),
    GOOGLE_SERVICE_INFO_PLIST: path.join(projectDirectory, 'GoogleService-Info.plist'),
  };

  before(() => {
    writeFileSync(environment.GOOGLE_SERVICES_JSON, '{}');
    writeFileSync(environment.GOOGLE_SERVICE_INFO_PLIST, '<plist version="1.0"><dict/></plist>');
    const { status, stderr } = runPrebuild(environment);
    assert.equal(status, 0, stderr);
  });

  it('links Crashlytics on iOS', () => {
    assert.ok(listLinkedIosPackages(environment).includes(CRASHLYTICS_PACKAGE));
  });

  it('takes Firebase from CocoaPods', () => {
    assert.match(readProjectFile('ios/Podfile'), /\$RNFirebaseDisableSPM = true/);
  });

  it('applies the Crashlytics plugin on Android', () => {
    assert.match(readProjectFile('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
  });
});

describe('the release checks', () => {
  it('reject a missing Maps key', () => {
    const { stderr } = runPrebuild({ GOOGLE_MAPS_ANDROID_API_KEY: '' });

    assert.match(stderr, /requires GOOGLE_MAPS_ANDROID_API_KEY/);
  });

  it('reject a non-HTTPS API address', () => {
    const { stderr } = runPrebuild({ EXPO_PUBLIC_API_URL: 'http://api.example.com' });

    assert.match(stderr, /requires an HTTPS EXPO_PUBLIC_API_URL/);
  });
});
