// Generates both native projects in a temporary folder, which needs no SDK and no network, and reads what they declare.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
let project, manifest;

const read = (path) => readFileSync(join(project, path), 'utf8');
const run = (script, ...args) =>
  execFileSync(process.execPath, [resolve('node_modules/expo/bin', script), ...args], {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

beforeAll(async () => {
  project = mkdtempSync(join(tmpdir(), 'tallyhouse-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  run('cli', 'prebuild', '--no-install');
  manifest = await readAndroidManifestAsync(join(project, 'android/app/src/main/AndroidManifest.xml'));
});

afterAll(() => rmSync(project, { recursive: true }));

test('Android gets the widget, redrawn every half hour', () => {
  expect(getMainApplicationOrThrow(manifest).receiver.map(({ $ }) => $['android:name'])).toEqual(['.widget.Balances']);
  expect(read('android/app/src/main/res/xml/widgetprovider_balances.xml')).toContain('updatePeriodMillis="1800000"');
  expect(read('android/app/src/main/java/app/tallyhouse/ledger/widget/Balances.java')).toContain('RNWidgetProvider');
});

test('Android answers the app’s links and Google’s redirect', () => {
  expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(['tallyhouse', 'app.tallyhouse.ledger']);
});

test('Android’s cloud backup is off, and its storage cap is lifted', () => {
  expect(getMainApplicationOrThrow(manifest).$['android:allowBackup']).toBe('false');
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
});

test('with every linked library’s manifest merged in, Android is asked only for what the app uses', async () => {
  const linked = (command) => JSON.parse(run('autolinking', command, '--platform', 'android', '--json'));
  const folders = [
    ...linked('resolve').modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(linked('react-native-config').dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  const paths = folders.map((folder) => join(folder, 'src/main/AndroidManifest.xml')).filter(existsSync);
  const manifests = [manifest, ...(await Promise.all(paths.map((path) => readAndroidManifestAsync(path))))];
  const entries = manifests.flatMap((each) => each.manifest['uses-permission'] ?? []);
  const names = (list) => new Set(list.map(({ $ }) => $['android:name'].replace('android.permission.', '')));
  const blocked = names(entries.filter(({ $ }) => $['tools:node'] === 'remove'));
  // Without the first, expo-screen-capture would fail as it loads on Android 14.
  expect([...names(entries).difference(blocked)].sort()).toEqual([
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

// Expo makes no iOS project on Windows.
(process.platform === 'win32' ? test.skip : test)(
  'iOS is asked only for the microphone and speech, with a reason for each, and backs the ledger up with its files',
  () => {
    expect(read('ios/Tallyhouse/Info.plist')).toMatch(/ExcludeFromBackup<\/key>\s*<false/);
    const asked = read('ios/Tallyhouse/Info.plist').matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g);
    expect(Object.fromEntries([...asked].map(([, what, why]) => [what, why]))).toEqual({
      Microphone: expect.stringContaining('operation'),
      SpeechRecognition: expect.stringContaining('operation'),
    });
  },
);
