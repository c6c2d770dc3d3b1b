import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const projectDirectory = mkdtempSync(join(tmpdir(), 'artel-prebuild-'));

function readProjectFile(path: string) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function findCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

// `expo prebuild` writes the native projects as text, and needs no platform SDK.
beforeAll(() => {
  for (const path of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  execSync('npm run expo -- prebuild --no-install', { cwd: projectDirectory, stdio: 'pipe' });
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Info.plist', () => {
  const purposeKeys = [
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];

  function readInfoPlist() {
    return readProjectFile('ios/Artel/Info.plist');
  }

  it('asks only for the calendar, the photo library and, in development, the local network', () => {
    expect(findCaptures(readInfoPlist(), /<key>(\w+UsageDescription)</g)).toEqual(
      [...purposeKeys, 'NSLocalNetworkUsageDescription'].sort(),
    );
  });

  it('loses the local network key in a release build', () => {
    expect(readProjectFile('ios/Artel.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  it.each([
    ['en', /"?(\w+UsageDescription)"? = "Artel /g],
    ['ru', /"?(\w+UsageDescription)"? = "Артель /g],
  ])('has each purpose text in %s', (locale, pattern) => {
    expect(
      findCaptures(
        readProjectFile(`ios/Artel/Supporting/${locale}.lproj/InfoPlist.strings`),
        pattern,
      ),
    ).toEqual(purposeKeys);
  });

  it('allows no arbitrary cleartext traffic', () => {
    expect(readInfoPlist()).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  it('supports both orientations on iPad', () => {
    const [orientations = ''] = findCaptures(
      readInfoPlist(),
      /Orientations~ipad<\/key>(.*?)<\/array>/gs,
    );

    expect(findCaptures(orientations, /UIInterfaceOrientation(\w+)/g)).toEqual([
      'LandscapeLeft',
      'LandscapeRight',
      'Portrait',
      'PortraitUpsideDown',
    ]);
  });
});

describe('AndroidManifest.xml', () => {
  function readManifest() {
    return readProjectFile('android/app/src/main/AndroidManifest.xml');
  }

  it('declares only the permissions in use', () => {
    expect(
      findCaptures(
        readManifest(),
        /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
      ),
    ).toEqual(['INTERNET', 'READ_CALENDAR', 'VIBRATE', 'WRITE_CALENDAR']);
  });

  it('allows no cleartext traffic', () => {
    expect(readManifest()).not.toContain('usesCleartextTraffic="true"');
  });

  it('turns backup off', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it('does not lock the orientation', () => {
    expect(readManifest()).not.toContain('screenOrientation');
  });
});

it('raises the size limit of AsyncStorage on Android', () => {
  expect(readProjectFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
});
