const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const root = process.cwd();
let project;

const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const exists = (file) => fs.existsSync(path.join(project, file));
const npx = (...args) =>
  execFileSync('npx', args, {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });

const autolink = (command, platform) => JSON.parse(npx('expo-modules-autolinking', command, '-p', platform, '--json'));

/** Package names, from Expo's autolinking and React Native's. */
function findLinked(platform) {
  const { modules } = autolink('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = autolink('react-native-config', platform);
  const others = Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]);
  return [...modules.map(({ packageName }) => packageName), ...others];
}

let linked, manifest, plist;

// Generating the native projects needs no phone SDK. It happens in a copy, to leave the checkout alone.
beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
  for (const entry of ['app.json', 'package.json', 'plugins', 'assets']) {
    fs.cpSync(path.join(root, entry), path.join(project, entry), { recursive: true });
  }
  fs.symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'));
  npx('expo', 'prebuild', '--no-install');
  linked = { android: findLinked('android'), ios: findLinked('ios') };
  manifest = read('android/app/src/main/AndroidManifest.xml');
  plist = read('ios/MediaConverter/Info.plist');
}, 240_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

describe('Android', () => {
  it('asks only for what the app uses, with what its libraries declare merged in', () => {
    const libraries = linked.android.map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`);
    const declared = [manifest, ...libraries.filter(exists).map(read)].flatMap((text) => [
      ...text.matchAll(/<uses-permission\s+android:name="(?:android\.permission\.)?([\w.]+)"[^>]*>/g),
    ]);
    const removed = declared.filter(([tag]) => tag.includes('tools:node="remove"')).map(([, name]) => name);
    const kept = new Set(declared.map(([, name]) => name).filter((name) => !removed.includes(name)));
    expect([...kept].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifest).toMatch(/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="32"/);
  });

  it("declares one private data sync service, which is the library's, and the icon that the app names", () => {
    const service = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
    expect(manifest.match(/<service[^>]*>/g)).toEqual([
      `<service android:name="${service}" android:exported="false" android:foregroundServiceType="dataSync"/>`,
    ]);
    const sources = 'node_modules/react-native-background-actions/android/src/main/java';
    expect(exists(`${sources}/${service.replaceAll('.', '/')}.java`)).toBe(true);

    const starter = fs.readFileSync(path.join(root, 'src/platform/background.native.ts'), 'utf8');
    const [, icon, type] = starter.match(/taskIcon: { name: '(\w+)', type: '(\w+)' }/);
    expect(read(`android/app/src/main/res/${type}/${icon}.xml`)).toContain('<vector');
  });

  it('allows http links and turns backups off', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="true"');
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it.each(['SEND', 'SEND_MULTIPLE'])('takes photos, videos and audio by %s', (action) => {
    const filter = manifest.split('<intent-filter').find((text) => text.includes(`"android.intent.action.${action}"`));
    expect(filter.match(/(?<=mimeType=")[^"]+/g)).toEqual(['image/*', 'video/*', 'audio/*']);
    expect(filter).toContain('android.intent.category.DEFAULT');
  });

  it("lets Share all's file provider serve the outputs, and nothing else", () => {
    const [, name] = read('node_modules/react-native-share/android/src/main/AndroidManifest.xml').match(
      /"@xml\/(\w+)"/,
    );
    expect(read(`android/app/src/main/res/xml/${name}.xml`).match(/<[\w-]+-path .*>/g)).toEqual([
      '<files-path name="outputs" path="media/outputs/" />',
    ]);
  });

  it('leaves room for a long History', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
  });
});

describe('iOS', () => {
  it('describes only photo access and the development launcher, and has no background mode', () => {
    const texts = [...plist.matchAll(/(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g)].map((match) => match.slice(1));
    expect(Object.fromEntries(texts)).toEqual({
      NSLocalNetwork: expect.stringContaining('development server'),
      NSPhotoLibraryAdd: 'Save converted photos and videos to your library.',
      NSPhotoLibrary: 'Pick a photo or video to convert on this device.',
    });
    expect(plist).not.toContain('UIBackgroundModes');
  });

  it('allows http links', () => {
    expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<true\/>/);
    // iOS ignores the key above when this one is present.
    expect(plist).not.toContain('NSAllowsLocalNetworking');
  });

  it('excludes the media folder from iCloud backups at launch', () => {
    expect(read('ios/MediaConverter/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^]*"media"[^]*isExcludedFromBackup = true[^]*ExpoReactNativeFactory\(/,
    );
  });

  it('starts from a scene, which the iOS 27 SDK requires', () => {
    expect(plist).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
    const delegate = read('ios/MediaConverter/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
  });

  it('has a share extension for media, in the same app group as the app', () => {
    const extension = 'expo-sharing-extension';
    expect(read('ios/MediaConverter.xcodeproj/project.pbxproj')).toContain(`${extension}.appex`);
    expect(read(`ios/${extension}/Info.plist`)).toMatch(/public\.image[^]*public\.audiovisual-content/);
    const entitlements = [extension, 'MediaConverter'].map((target) => read(`ios/${target}/${target}.entitlements`));
    for (const text of [plist, ...entitlements]) expect(text).toContain('group.org.mediaconverter.app');
  });
});

it.each([
  ['android', /^android\/build\.gradle/],
  ['ios', /^(ios\/)?[^/]+\.podspec$/],
])('links every dependency that has %s code', (platform, buildFile) => {
  const entries = (dir) => (exists(dir) ? fs.readdirSync(path.join(project, dir)) : []);
  const filesOf = (dir) => [...entries(dir), ...entries(`${dir}/${platform}`).map((file) => `${platform}/${file}`)];
  const native = Object.keys(JSON.parse(read('package.json')).dependencies).filter(
    (name) => name !== 'react-native' && filesOf(`node_modules/${name}`).some((file) => buildFile.test(file)),
  );
  expect(native).toEqual(expect.arrayContaining(['ffmpeg-kit-react-native', 'react-native-background-actions']));
  expect(native.filter((name) => !linked[platform].includes(name))).toEqual([]);
});

it.each([
  ['android/build.gradle', "implementation 'io.github.maitrungduc1410:ffmpeg-kit-full:8.1.2'"],
  ['android/build.gradle', 'compileSdkVersion rootProject.ext.compileSdkVersion'],
  ['android/src/main/java/com/arthenica/ffmpegkit/reactnative/FFmpegKitReactNativePackage.java', 'catch (Error error)'],
  ['ffmpeg-kit-react-native.podspec', "default_subspec   = 'full'"],
  ['ffmpeg-kit-react-native.podspec', `'ffmpeg-mobile-full', "8.1.2"`],
])('has the FFmpeg patch in %s: %s', (file, change) => {
  expect(read(`node_modules/ffmpeg-kit-react-native/${file}`)).toContain(change);
});
