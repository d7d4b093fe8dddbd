import { AndroidConfig } from 'expo/config-plugins';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets/icons'];
const PREBUILD_TIMEOUT_MS = 300_000;
const MAPS_KEY = 'test-maps-key';

let projectDirectory: string;

// `expo prebuild` writes into its project, so it runs on a temporary copy.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'albor-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execSync('npm run expo:offline -- prebuild --no-install', {
    cwd: projectDirectory,
    stdio: 'pipe',
    timeout: PREBUILD_TIMEOUT_MS,
    env: {
      ...process.env,
      CI: '1',
      EAS_BUILD_PROFILE: 'production',
      API_URL: 'https://api.example.org',
      ANDROID_MAPS_API_KEY: MAPS_KEY,
    },
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('AndroidManifest.xml', () => {
  const { Manifest } = AndroidConfig;
  let document: AndroidConfig.Manifest.AndroidManifest;

  beforeAll(async () => {
    document = await Manifest.readAndroidManifestAsync(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
  });

  function listPermissions({ isRemoved }: { isRemoved: boolean }) {
    return (document.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  // Gradle later adds ACCESS_NETWORK_STATE, ACCESS_WIFI_STATE and DETECT_SCREEN_CAPTURE.
  test('requests only the allowed permissions', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_CONTACTS',
      'VIBRATE',
    ]);
  });

  test('removes the unused permissions that libraries declare', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CONTACTS',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('disables backup and restricts device-to-device transfer', () => {
    expect(Manifest.getMainApplicationOrThrow(document).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('does not allow cleartext traffic', () => {
    const attributes = Manifest.getMainApplicationOrThrow(document).$;

    expect(attributes).not.toHaveProperty('android:usesCleartextTraffic');
    expect(attributes).not.toHaveProperty('android:networkSecurityConfig');
  });

  test('opens from the launcher only, with no deep link', () => {
    const { activity = [] } = Manifest.getMainApplicationOrThrow(document);

    expect(activity.flatMap((entry) => entry['intent-filter'] ?? [])).toEqual([
      {
        action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
        category: [{ $: { 'android:name': 'android.intent.category.LAUNCHER' } }],
      },
    ]);
  });

  test.each([
    ['expo.modules.updates.ENABLED', 'false'],
    ['com.google.android.geo.API_KEY', MAPS_KEY],
  ])('sets %s to %s', (name, expected) => {
    expect(Manifest.getMainApplicationMetaDataValue(document, name)).toBe(expected);
  });
});

describe('Info.plist', () => {
  function readIosFile(relativePath: string) {
    return readFileSync(path.join(projectDirectory, 'ios/Albor', relativePath), 'utf8');
  }

  test.each([
    'Info.plist',
    'Supporting/es.lproj/InfoPlist.strings',
    'Supporting/en.lproj/InfoPlist.strings',
  ])('%s describes exactly the protected APIs that the binary links', (relativePath) => {
    expect(readIosFile(relativePath).match(/\w+UsageDescription/g)).toEqual([
      'NSContactsUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test('does not allow cleartext traffic to remote hosts', () => {
    const plist = readIosFile('Info.plist');

    expect(plist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(plist).not.toContain('NSExceptionDomains');
  });

  test.each(['CFBundleURLSchemes', 'UIBackgroundModes', 'UIFileSharingEnabled'])(
    'has no %s',
    (key) => {
      expect(readIosFile('Info.plist')).not.toContain(key);
    },
  );
});
