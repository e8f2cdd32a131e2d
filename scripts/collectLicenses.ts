import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { LicenseNotice } from '../src/features/settings/listLicensedWorks';

interface Manifest {
  name: string;
  license: string;
  repository?: string | { url: string };
  dependencies?: Record<string, string>;
}

// Runtime packages depend on these, but they run only on the machine that builds the app.
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^babel-/,
  /^@types\//,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(commander|expo-modules-autolinking|metro-source-map|react-devtools-core|tinyglobby|ws|yargs)$/,
];
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

/** Searches as Node does. `require.resolve` fails on packages that do not export package.json. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (dirname(fromDirectory) === fromDirectory) throw new Error(`Package ${name} is not installed`);
  return findPackageDirectory(name, dirname(fromDirectory));
}

function listShippedDirectories(projectDirectory: string): string[] {
  const directories = new Set([projectDirectory]);
  // Iteration also visits the directories that are added during it.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      directories.add(findPackageDirectory(name, directory));
    }
  }
  directories.delete(projectDirectory);
  return [...directories].sort();
}

/** Joins hard-wrapped lines, so that the text wraps at the width of a phone. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readPackage(directory: string) {
  const { name, license, repository } = readManifest(directory);
  const repositoryUrl = typeof repository === 'string' ? repository : repository?.url;
  const text = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => unwrapParagraphs(readFileSync(join(directory, fileName), 'utf8')))
    .join('\n\n');
  return { name, license, text, repositoryUrl: repositoryUrl?.replace(/^git\+|\.git$/g, '') };
}

type Package = ReturnType<typeof readPackage>;

/** A package without a licence file takes that of a package from the same repository. */
function getLicenseText({ text, license, repositoryUrl }: Package, packages: Package[]): string {
  if (text) return text;
  const declaration = `This package declares the ${license} licence and includes no licence text.`;
  if (!repositoryUrl) return declaration;
  const sibling = packages.find(
    (other) => other.text && other.repositoryUrl === repositoryUrl && other.license === license,
  );
  return sibling?.text ?? `${declaration} Its source is at ${repositoryUrl}`;
}

/** Returns the licences of the project's direct and transitive runtime dependencies. */
export function collectLicenses(projectDirectory: string): LicenseNotice[] {
  const packages = listShippedDirectories(projectDirectory).map(readPackage);
  const noticesByText = new Map<string, LicenseNotice>();
  for (const shippedPackage of packages) {
    const { name, license } = shippedPackage;
    const text = getLicenseText(shippedPackage, packages);
    const notice = noticesByText.get(text) ?? { packages: [], text };
    if (!notice.packages.some((entry) => entry.name === name)) {
      notice.packages.push({ name, license });
    }
    noticesByText.set(text, notice);
  }
  return [...noticesByText.values()];
}
