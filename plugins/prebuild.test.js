const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const root = process.cwd();
let project;

const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const npx = (...args) =>
  execFileSync('npx', args, {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });

// Generating the native projects needs no phone SDK. It happens in a copy, to leave the checkout alone.
beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
  for (const entry of ['app.json', 'package.json', 'plugins', 'assets']) {
    fs.cpSync(path.join(root, entry), path.join(project, entry), { recursive: true });
  }
  fs.symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'));
  npx('expo', 'prebuild', '--no-install');
}, 120_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

it('asks Android only for what the app uses and turns backups off', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const kept = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)]
    .filter(([, , attributes]) => !attributes.includes('tools:node="remove"'))
    .map(([, name]) => name);
  expect(kept).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  expect(manifest).toMatch(/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="32"/);
  expect(manifest).toContain('android:allowBackup="false"');
});

it('describes only photo access and the development launcher on iOS', () => {
  const plist = read('ios/MediaConverter/Info.plist');
  expect(plist.match(/\w+(?=UsageDescription)/g)).toEqual(['NSLocalNetwork', 'NSPhotoLibraryAdd', 'NSPhotoLibrary']);
  expect(plist).not.toContain('UIBackgroundModes');
});

it('allows http links in release builds', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:usesCleartextTraffic="true"');
  const plist = read('ios/MediaConverter/Info.plist');
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<true\/>/);
  // iOS ignores the key above when this one is present.
  expect(plist).not.toContain('NSAllowsLocalNetworking');
});

it('excludes the media folder from iCloud backups before React Native starts', () => {
  expect(read('ios/MediaConverter/AppDelegate.swift')).toMatch(
    /"media"[^]*isExcludedFromBackup = true[^]*startReactNative/,
  );
});

it.each([
  ['android', 'android/build.gradle', 'io.github.maitrungduc1410:ffmpeg-kit-full:8.1.2'],
  ['ios', 'ffmpeg-kit-react-native.podspec', `'ffmpeg-mobile-full', "8.1.2"`],
])('links FFmpeg on %s, pointed at maintained binaries', (platform, file, binaries) => {
  const { dependencies } = JSON.parse(npx('expo-modules-autolinking', 'react-native-config', '-p', platform, '--json'));
  expect(dependencies['ffmpeg-kit-react-native'].platforms[platform]).toBeTruthy();
  expect(read(`node_modules/ffmpeg-kit-react-native/${file}`)).toContain(binaries);
});
