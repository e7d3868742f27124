import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ID } from './settings';
import { ROOT_DIRECTORY } from './stack/paths';

const BUNDLE_DIRECTORIES = [
  'functions/dist',
  'mobile/dist/_expo/static/js/ios',
  'mobile/dist/_expo/static/js/android',
];

/** Matches a source map path in dev/, written relative to the repository or to the bundle. */
const DEV_SOURCE_PATTERN = /^(\/|\.\.\/)*(dev|node_modules\/@petik\/dev)\//;

function findProblems(bundleDirectory: string): string[] {
  const directoryPath = path.join(ROOT_DIRECTORY, bundleDirectory);
  const sourceMapNames = readdirSync(directoryPath).filter((fileName) => fileName.endsWith('.map'));
  if (sourceMapNames.length === 0) return [`${bundleDirectory} has no source map; run "npm run build" first`];

  return sourceMapNames.flatMap((sourceMapName) => {
    const sourceMapPath = path.join(directoryPath, sourceMapName);
    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
    const bundle = readFileSync(sourceMapPath.replace(/\.map$/, ''));
    const findings = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
    if (bundle.includes(PROJECT_ID)) findings.push(`the project ID "${PROJECT_ID}"`);
    return findings.map((finding) => `${bundleDirectory} contains ${finding}`);
  });
}

const problems = BUNDLE_DIRECTORIES.flatMap(findProblems);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The production bundles contain nothing from dev/.');
}
