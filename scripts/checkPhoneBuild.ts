import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const BUNDLE_DIRECTORY = 'build/bundles';
const LIBRARY_MANIFEST_PATTERN =
  '{modules/*,node_modules/*,node_modules/@*/*}/android/src/main/AndroidManifest.xml';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_LOCAL_NETWORK',
  'ACCESS_NETWORK_STATE',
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

/** Applies Gradle's merge rule to the app's manifest and those of the libraries in node_modules. */
function getMergedPermissions(appManifest: string): string[] {
  const libraryManifests = globSync(LIBRARY_MANIFEST_PATTERN).map((path) =>
    readFileSync(path, 'utf8'),
  );
  const declarations = [appManifest, ...libraryManifests]
    .flatMap((manifest) => [...manifest.matchAll(/<uses-permission\s[^>]*\.(\w+)"[^>]*>/g)])
    .map(([tag, name]) => ({ name, isRemoved: tag.includes('tools:node="remove"') }));
  const names = new Set(declarations.map(({ name }) => name));
  for (const { name, isRemoved } of declarations) if (isRemoved) names.delete(name);
  return [...names];
}

function checkManifests(): void {
  // Prebuild may rewrite package.json.
  const packageJson = readFileSync('package.json');
  runExpo('prebuild', '--clean', '--no-install');
  writeFileSync('package.json', packageJson);

  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
  const permissions = getMergedPermissions(manifest);
  assertSameItems('Android permissions', permissions, EXPECTED_ANDROID_PERMISSIONS);
  if (!manifest.includes('android:allowBackup="false"')) {
    throw new Error('android:allowBackup must be "false"');
  }
  // A right-to-left layout would mirror a graph's axis labels, but not its Skia canvas.
  if (!manifest.includes('android:supportsRtl="false"')) {
    throw new Error('android:supportsRtl must be "false"');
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
