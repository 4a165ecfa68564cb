// Writes the licences of the app's dependencies, direct and transitive, for the About screen.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';

const OUTPUT_PATH = 'assets/generated/licenses.json';

/** Development dependencies whose code is bundled into the PDF worker. */
const WORKER_PACKAGES = ['fontkit', 'pdf-lib', 'pdfjs-dist'];

/** Dependencies of Expo and React Native that run only at build time. */
const BUILD_TOOL_PATTERNS = [
  /^(@types\/|@babel\/(?!runtime)|babel-|metro-(?!runtime)|hermes-compiler$|yargs$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro|plist|prebuild)/,
  /^(@react-native\/(codegen|community-cli-plugin|gradle-plugin)|expo-modules-autolinking)$/,
];

/** Directories in which a package keeps the licences of the fonts, character maps and decoders that it ships. */
const ASSET_DIRECTORIES: Record<string, string[]> = {
  'pdfjs-dist': ['cmaps', 'standard_fonts', 'wasm'],
  pretendard: ['dist'],
};

interface Manifest {
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

interface LicensedPackage {
  name: string;
  version: string;
  license: string;
  texts: string[];
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name: string, dependentDirectory: string): string {
  const searchPaths = createRequire(resolve(dependentDirectory, 'package.json')).resolve.paths(`${name}/package.json`);
  const directory = searchPaths?.map((searchPath) => join(searchPath, name)).find(existsSync);
  if (!directory) throw new Error(`package ${name}, required by ${dependentDirectory}, is not installed`);
  return directory;
}

/** Joins hard-wrapped lines, so that paragraphs wrap to the width of the screen. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readLicenseTexts(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice|copying)/i.test(entry.name))
    .map((entry) => unwrapParagraphs(readFileSync(join(directory, entry.name), 'utf8')));
}

function collectPackages(names: string[], dependentDirectory: string, packages: Map<string, LicensedPackage>): void {
  for (const name of names) {
    if (packages.has(name) || BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
    const directory = findPackageDirectory(name, dependentDirectory);
    const { version, license = '', dependencies = {} } = readManifest(directory);
    const texts = ['.', ...(ASSET_DIRECTORIES[name] ?? [])].flatMap((path) => readLicenseTexts(join(directory, path)));
    packages.set(name, { name, version, license, texts: [...new Set(texts)] });
    collectPackages(Object.keys(dependencies), directory, packages);
  }
}

const packagesByName = new Map<string, LicensedPackage>();
collectPackages([...Object.keys(readManifest('.').dependencies ?? {}), ...WORKER_PACKAGES], '.', packagesByName);

const sortedPackages = [...packagesByName.values()].sort((first, second) => first.name.localeCompare(second.name));
const distinctTexts = [...new Set(sortedPackages.flatMap(({ texts }) => texts))];
const packages = sortedPackages.map(({ texts, ...fields }) => ({
  ...fields,
  textIndexes: texts.map((text) => distinctTexts.indexOf(text)),
}));

mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify({ packages, texts: distinctTexts }));
