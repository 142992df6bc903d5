// Generates the iOS and Android projects in a temporary copy. This needs neither platform's SDK.

import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_ROOT = path.join(__dirname, '../..');
const ANDROID_MAIN = 'android/app/src/main';
const MAIN_ACTIVITY = `${ANDROID_MAIN}/java/app/daytide/diary/MainActivity.kt`;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

let outputDirectory;
let manifest;

function runCli(binaryPath, args, cwd) {
  return execFileSync(process.execPath, [require.resolve(binaryPath), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readOutput(relativePath, encoding = 'utf8') {
  return readFileSync(path.join(outputDirectory, relativePath), encoding);
}

function readPlist(fileName) {
  return plist.parse(readOutput(`ios/Daytide/${fileName}`));
}

async function readManifest(manifestPath) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

function listLibraryManifestPaths() {
  const runAutolinking = (command) =>
    JSON.parse(runCli('expo/bin/autolinking', [command, '-p', 'android', '--json'], PROJECT_ROOT));
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const otherProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  return [...expoProjects, ...otherProjects]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** Merges permissions as Gradle does. Libraries that come from Maven are not available here. */
async function listMergedPermissions() {
  const libraryManifests = await Promise.all(listLibraryManifestPaths().map(readManifest));
  const declarations = [manifest, ...libraryManifests].flatMap(
    (entry) => entry['uses-permission'] ?? [],
  );
  const names = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'daytide-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));

  runCli('expo/bin/cli', ['prebuild', '--no-install'], outputDirectory);
  manifest = await readManifest(path.join(outputDirectory, ANDROID_MAIN, 'AndroidManifest.xml'));
}, 300_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  test('requests only the permissions that the app uses', async () => {
    expect(await listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CONTACTS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  test('keeps the diary out of backups and device transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('has its application ID', () => {
    expect(readOutput('android/app/build.gradle')).toContain("applicationId 'app.daytide.diary'");
  });

  test('handles the daytide scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest({ manifest })).toEqual(['daytide']);
  });

  test('raises the AsyncStorage size limit', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  });

  test('hides the recents thumbnail', () => {
    expect(readOutput(MAIN_ACTIVITY)).toContain('setRecentsScreenshotEnabled(false)');
  });

  test('keeps the activity when Back leaves the app', () => {
    expect(readOutput(MAIN_ACTIVITY)).toMatch(
      /fun invokeDefaultOnBackPressed\(\) \{[^{}]*if \(moveTaskToBack\(false\)\) return$/m,
    );
  });

  test.each([
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'mipmap-anydpi-v26/shortcut_emergency.xml',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('has the resource %s', (resourcePath) => {
    expect(existsSync(path.join(outputDirectory, ANDROID_MAIN, 'res', resourcePath))).toBe(true);
  });
});

describe('iOS', () => {
  test('explains only the permissions of its libraries, in its own words', () => {
    const descriptions = Object.entries(readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSContactsUsageDescription: expect.stringMatching(/^Daytide /),
      NSFaceIDUsageDescription: expect.stringMatching(/^Daytide /),
    });
  });

  test('has no entitlement except time-sensitive notifications', () => {
    expect(Object.keys(readPlist('Daytide.entitlements'))).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  test('has no background mode', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toBeUndefined();
  });

  test('has its bundle identifier', () => {
    expect(readOutput('ios/Daytide.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.daytide\.diary"?;/,
    );
  });

  test('handles the daytide scheme', () => {
    expect(readPlist('Info.plist').CFBundleURLTypes[0].CFBundleURLSchemes).toContain('daytide');
  });

  test('may query whether the device can make calls', () => {
    expect(readPlist('Info.plist').LSApplicationQueriesSchemes).toEqual(['tel']);
  });

  test('declares health data and no tracking in the privacy manifest', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: expect.arrayContaining([
        expect.objectContaining({ NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth' }),
      ]),
    });
  });

  test('uses an audio category that plays in silent mode', () => {
    expect(readOutput('ios/Daytide/AppDelegate.swift')).toMatch(
      /^import AVFoundation$.*setCategory\(\.playback/ms,
    );
  });

  test('disables the HTTP disk cache before React Native starts', () => {
    expect(readOutput('ios/Daytide/AppDelegate.swift')).toMatch(
      /URLCache\.shared = URLCache\([^)]*diskCapacity: 0\b.*startReactNative/s,
    );
  });

  test('has an icon without an alpha channel, as the App Store requires', () => {
    const icon = readOutput(
      'ios/Daytide/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
      null,
    );

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});
