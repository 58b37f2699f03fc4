// Generates the native projects in a temporary directory and checks the
// settings that keep the journal on the device. It needs no native SDK.

import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { reportChecks, type Check } from './reportChecks';

const BLOCKED_PERMISSIONS = ['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'];
const BLOCKED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
];

/** Runs the executable `name` of the expo package, and returns its stdout. */
function runExpoExecutable(name: string, commandArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join('node_modules/expo/bin', name), ...commandArguments],
    {
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
}

function generateNativeProjects(projectDirectory: string): void {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets/brand'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction'
  );
  runExpoExecutable('cli', ['prebuild', projectDirectory, '--no-install']);
}

/** Omitting a permission is insufficient: Gradle merges in those of libraries. */
function isPermissionRemoved(
  { manifest }: AndroidConfig.Manifest.AndroidManifest,
  permission: string
): boolean {
  return (manifest['uses-permission'] ?? []).some(
    ({ $: attributes }) =>
      attributes['android:name'] === `android.permission.${permission}` &&
      attributes['tools:node'] === 'remove'
  );
}

async function checkAndroid(projectDirectory: string): Promise<Check[]> {
  const { getMainApplicationOrThrow, readAndroidManifestAsync } =
    AndroidConfig.Manifest;
  const sourceDirectory = path.join(projectDirectory, 'android/app/src');
  const mainManifest = await readAndroidManifestAsync(
    path.join(sourceDirectory, 'main/AndroidManifest.xml')
  );
  const releaseManifest = await readAndroidManifestAsync(
    path.join(sourceDirectory, 'release/AndroidManifest.xml')
  );
  const application = getMainApplicationOrThrow(mainManifest);

  return [
    {
      description: 'android: the release manifest removes INTERNET',
      hasPassed: isPermissionRemoved(releaseManifest, 'INTERNET'),
    },
    ...BLOCKED_PERMISSIONS.map(permission => ({
      description: `android: the main manifest removes ${permission}`,
      hasPassed: isPermissionRemoved(mainManifest, permission),
    })),
    {
      description: 'android: allowBackup is false',
      hasPassed: application.$['android:allowBackup'] === 'false',
    },
  ];
}

function checkIos(projectDirectory: string): Check[] {
  const appDelegate = IOSConfig.Paths.getAppDelegate(projectDirectory);
  const infoPlist = readFileSync(
    path.join(path.dirname(appDelegate.path), 'Info.plist'),
    'utf8'
  );

  return [
    ...BLOCKED_USAGE_KEYS.map(key => ({
      description: `ios: Info.plist has no ${key}`,
      hasPassed: !infoPlist.includes(key),
    })),
    {
      description:
        'ios: NSPhotoLibraryUsageDescription has the text of app.json',
      hasPassed:
        /NSPhotoLibraryUsageDescription<\/key>\s*<string>Ristra copies/.test(
          infoPlist
        ),
    },
    {
      description: 'ios: the scene life cycle is enabled',
      hasPassed: infoPlist.includes('UIApplicationSceneManifest'),
    },
    {
      description: 'ios: the document directory is excluded from backup',
      hasPassed: appDelegate.contents.includes('isExcludedFromBackup = true'),
    },
    {
      description: 'ios: AsyncStorage is excluded from backup',
      hasPassed: /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/.test(
        infoPlist
      ),
    },
  ];
}

function checkImagePickerPatch(): Check[] {
  const source = readFileSync(
    'node_modules/expo-image-picker/ios/MediaHandler.swift',
    'utf8'
  );
  const autolinking: { configuration?: { buildFromSource: string[] } } =
    JSON.parse(
      runExpoExecutable('autolinking', [
        'resolve',
        '--platform=apple',
        '--json',
      ])
    );
  const sourceModules = autolinking.configuration?.buildFromSource ?? [];

  return [
    {
      description: 'ios: the expo-image-picker patch is applied',
      hasPassed: source.includes(
        'if options.mediaTypes.contains(.livePhotos) && itemProvider'
      ),
    },
    {
      description: 'ios: autolinking builds expo-image-picker from source',
      hasPassed: sourceModules.includes('expo-image-picker'),
    },
  ];
}

async function checkNativeConfiguration(): Promise<Check[]> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'ristra-native-'));
  try {
    generateNativeProjects(projectDirectory);
    return [
      ...(await checkAndroid(projectDirectory)),
      ...checkIos(projectDirectory),
      ...checkImagePickerPatch(),
    ];
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkNativeConfiguration().then(reportChecks);
