import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import domainManifest from '../../domain/package.json';
import lockFile from '../../package-lock.json';
import functionsManifest from '../package.json';

const NODE_VERSION = '24';

/** The domain workspace and its libraries are inlined; Cloud Functions installs the other libraries. */
const inlinedPackageNames = [domainManifest.name, ...Object.keys(domainManifest.dependencies)];
const externalPackageNames = Object.keys(functionsManifest.dependencies).filter(
  (packageName) => !inlinedPackageNames.includes(packageName),
);

function getLockedVersion(packageName: string): string {
  const lockedPackages: Record<string, { version?: string; link?: boolean }> = lockFile.packages;
  const lockedPackage =
    lockedPackages[`functions/node_modules/${packageName}`] ?? lockedPackages[`node_modules/${packageName}`];
  if (!lockedPackage?.version) {
    throw new Error(`package-lock.json has no version for packageName "${packageName}"`);
  }
  return lockedPackage.version;
}

/**
 * Empties `outputDirectory`, writes a package.json without workspace dependencies into it, and returns the
 * esbuild options for its index.js. The format is CommonJS, because esbuild then loads the libraries of a
 * dynamically imported module on first use; in a single ES module it would hoist them into every cold start.
 */
export async function prepareBundle(entryPath: string, outputDirectory: string): Promise<BuildOptions> {
  const manifest = {
    name: 'petik-functions',
    private: true,
    main: 'index.js',
    engines: { node: NODE_VERSION },
    dependencies: Object.fromEntries(externalPackageNames.map((name) => [name, getLockedVersion(name)])),
  };
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  return {
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, manifest.main),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: externalPackageNames,
    sourcemap: true,
    logLevel: 'warning',
  };
}
