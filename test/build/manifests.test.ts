import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { PROJECT_DIRECTORY, runExpo } from './runExpo';

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Bobbin/Info.plist';

const copyDirectory = mkdtempSync(path.join(tmpdir(), 'bobbin-prebuild-'));

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  runExpo('cli', ['prebuild', '--no-install'], copyDirectory);
});

afterAll(() => rmSync(copyDirectory, { recursive: true }));

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(copyDirectory, relativePath), 'utf8');
}

function listLibraryManifestPaths(): string[] {
  const options = ['--platform', 'android', '--json'];
  const { modules }: ExpoModules = JSON.parse(runExpo('autolinking', ['resolve', ...options]));
  const { dependencies }: ReactNativeModules = JSON.parse(
    runExpo('autolinking', ['react-native-config', ...options]),
  );
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Merges as Gradle does: every declared permission that no `tools:node="remove"` entry names. */
async function listMergedPermissions(manifestPaths: string[]): Promise<string[]> {
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') permissions.delete(entry.$['android:name']);
  }
  return [...permissions].sort();
}

test('an Android release has only the permissions in use', async () => {
  const manifestPaths = [
    path.join(copyDirectory, ANDROID_MANIFEST_PATH),
    ...listLibraryManifestPaths(),
  ];

  expect(await listMergedPermissions(manifestPaths)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

// expo-secure-store depends on androidx.biometric, whose manifest comes from Maven.
test.each(['USE_BIOMETRIC', 'USE_FINGERPRINT'])('the Android manifest removes %s', (name) => {
  expect(readGeneratedFile(ANDROID_MANIFEST_PATH)).toContain(
    `"android.permission.${name}" tools:node="remove"`,
  );
});

test('Info.plist has only the usage descriptions in use', () => {
  expect(readGeneratedFile(INFO_PLIST_PATH).match(/\w+UsageDescription/g)).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each([ANDROID_MANIFEST_PATH, INFO_PLIST_PATH])(
  '%s has no URL scheme or text of the development client',
  (relativePath) => {
    expect(readGeneratedFile(relativePath)).not.toMatch(/exp\+bobbin|dev.?launcher/i);
  },
);

test("an iOS release strips the development client's Bonjour service", () => {
  expect(readGeneratedFile('ios/Bobbin.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  );
});
