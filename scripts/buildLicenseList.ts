import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { z } from 'zod';
import type { PackageLicense } from '../src/features/settings/PackageLicense';

const PROJECT_DIRECTORY = join(__dirname, '..');
const OUTPUT_PATH = join(PROJECT_DIRECTORY, 'src/features/settings/licenses.generated.ts');

/** Expo and React Native list their build tools as dependencies. None is part of the app. */
const BUILD_TOOL_PATTERN =
  /^(@types\/|@babel\/(?!runtime)|babel-|metro|@expo\/(cli|config|fingerprint|image-utils|local-build|metro(?!-runtime)|plist|prebuild|schema)|@react-native\/(codegen|community-cli-plugin|gradle-plugin)|expo-modules-autolinking|hermes-compiler|yargs|glob$)/;

const packageSchema = z.object({
  license: z.string().catch('Other'),
  dependencies: z.record(z.string(), z.string()).default({}),
});

/** Writes the licenses of the production dependencies, direct and transitive, for About. */
export async function buildLicenseList(): Promise<void> {
  const licenses = collectLicenses().sort((a, b) => a.name.localeCompare(b.name, 'en'));
  await writeFile(
    OUTPUT_PATH,
    `// Written by scripts/buildLicenseList.ts.
import type { PackageLicense } from './PackageLicense';

export const LICENSES: readonly PackageLicense[] = ${JSON.stringify(licenses, null, 2)};
`,
  );
}

function collectLicenses(): PackageLicense[] {
  const licensesByName = new Map<string, PackageLicense>();
  // Iterating a Set also visits the directories that are added meanwhile.
  const directories = new Set([PROJECT_DIRECTORY]);
  for (const parentDirectory of directories) {
    for (const name of Object.keys(readPackage(parentDirectory).dependencies)) {
      if (BUILD_TOOL_PATTERN.test(name)) continue;
      const directory = findPackageDirectory(name, parentDirectory);
      directories.add(directory);
      if (licensesByName.has(name)) continue;
      const { license } = readPackage(directory);
      licensesByName.set(name, { name, license, text: readLicenseText(directory) });
    }
  }
  return [...licensesByName.values()];
}

function readPackage(directory: string): z.output<typeof packageSchema> {
  return packageSchema.parse(JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')));
}

/** `require.resolve` cannot serve: many packages do not export their package.json. */
function findPackageDirectory(name: string, parentDirectory: string): string {
  // Node lists no search paths for the name of a core module, such as the package "buffer".
  const searchPaths = createRequire(join(parentDirectory, 'package.json')).resolve.paths(
    `${name}/`,
  );
  const directory = searchPaths?.map((path) => join(path, name)).find(existsSync);
  if (!directory) throw new Error(`package "${name}" must be installed for ${parentDirectory}`);
  return directory;
}

function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .map((entry) => readFileSync(join(directory, entry.name), 'utf8').trim())
    .join('\n\n');
}
