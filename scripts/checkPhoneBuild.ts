import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const BUNDLE_DIRECTORY = 'build/bundles';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_LOCAL_NETWORK',
  'CAMERA',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'RECORD_AUDIO',
  'VIBRATE',
];
const EXPECTED_IOS_USAGES = ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'Microphone', 'Motion'];

function runExpo(...expoArguments: string[]): void {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync('npx', ['expo', ...expoArguments], { stdio: 'inherit', env });
}

function assertSameItems(subject: string, actual: string[], expected: string[]): void {
  const [actualText, expectedText] = [actual, expected].map((items) =>
    [...items].sort().join(', '),
  );
  if (actualText === expectedText) return;
  throw new Error(`${subject} must be [${expectedText}], received [${actualText}]`);
}

function checkBundles(): void {
  runExpo(
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    BUNDLE_DIRECTORY,
  );
  for (const platform of ['ios', 'android']) {
    const [mapPath] = globSync(`${BUNDLE_DIRECTORY}/_expo/static/js/${platform}/*.map`);
    const sources: string[] = JSON.parse(readFileSync(mapPath, 'utf8')).sources;
    const ownSources = sources.filter((source) => !source.includes('node_modules/'));
    if (!ownSources.some((source) => source.endsWith('src/registerApp.tsx'))) {
      throw new Error(`source map must list the app's files (platform ${platform})`);
    }
    const developmentSources = ownSources.filter((source) =>
      /^\/?(dev|test|bench|e2e)\//.test(source),
    );
    assertSameItems(`development files in the ${platform} bundle`, developmentSources, []);
  }
}

function checkManifests(): void {
  // Prebuild may rewrite package.json.
  const packageJson = readFileSync('package.json');
  runExpo('prebuild', '--clean', '--no-install');
  writeFileSync('package.json', packageJson);

  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
  const permissions = [...manifest.matchAll(/<uses-permission [^>]*\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assertSameItems('Android permissions', permissions, EXPECTED_ANDROID_PERMISSIONS);
  if (!manifest.includes('android:allowBackup="false"')) {
    throw new Error('android:allowBackup must be "false"');
  }

  const infoPlist = readFileSync('ios/PhysicsLab/Info.plist', 'utf8');
  const usages = [...infoPlist.matchAll(/<key>NS(\w+)UsageDescription</g)].map(([, name]) => name);
  assertSameItems('iOS usage descriptions', usages, EXPECTED_IOS_USAGES);
  if (infoPlist.includes('UIBackgroundModes')) throw new Error('UIBackgroundModes must be absent');
  for (const directory of ['android', 'ios']) rmSync(directory, { recursive: true });
}

checkBundles();
checkManifests();
console.log('The phone bundles and manifests are as expected.');
