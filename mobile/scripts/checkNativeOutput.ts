// Checks what `expo export` and `expo prebuild` have written.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

const FORBIDDEN_ANDROID_PERMISSIONS = /CAMERA|LOCATION|STORAGE|READ_MEDIA|RECORD_AUDIO/;
const IPAD_ORIENTATIONS = ['Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight'];
const TEST_LOGIN_DOMAIN = 'galpi.test';

function checkIosProject(): void {
  const infoPlist = readFileSync('ios/Galpi/Info.plist', 'utf8');
  const ipadOrientations = /UISupportedInterfaceOrientations~ipad<\/key>(.*?)<\/array>/s.exec(infoPlist)?.[1] ?? '';
  for (const orientation of IPAD_ORIENTATIONS) {
    assert(
      ipadOrientations.includes(`>UIInterfaceOrientation${orientation}<`),
      `iPad lacks orientation ${orientation}`,
    );
  }
  assert(
    !/NS(Camera|Location|PhotoLibrary|Microphone)\w*UsageDescription/.test(infoPlist),
    'Info.plist requests a forbidden permission',
  );
  assert(
    readFileSync('ios/Galpi.xcodeproj/project.pbxproj', 'utf8').includes('TARGETED_DEVICE_FAMILY = "1,2"'),
    'the iOS target excludes iPad',
  );
}

async function checkAndroidProject(): Promise<void> {
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    'android/app/src/main/AndroidManifest.xml',
  );
  const forbiddenPermissions = (androidManifest.manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name'])
    .filter((name) => FORBIDDEN_ANDROID_PERMISSIONS.test(name));
  assert.deepEqual(forbiddenPermissions, []);
  const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest);
  assert.equal(mainActivity.$['android:screenOrientation'], 'unspecified');
}

function checkBundle(platform: 'ios' | 'android'): void {
  const bundleDirectory = join('dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  assert(sourceMapName, `${bundleDirectory} has no source map`);
  const sourceMapPath = join(bundleDirectory, sourceMapName);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  assert(sources.includes('/mobile/index.ts'), `the ${platform} bundle lacks the production entry`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|mobile\/test)\//.test(source)),
    [],
  );
  assert(
    !readFileSync(sourceMapPath.replace(/\.map$/, '')).includes(TEST_LOGIN_DOMAIN),
    `the ${platform} bundle has a test login`,
  );
}

async function main(): Promise<void> {
  checkIosProject();
  await checkAndroidProject();
  checkBundle('ios');
  checkBundle('android');
  console.log('The native projects and bundles pass their checks.');
}

void main();
