import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { prepareBundle } from '../../functions/scripts/prepareBundle';
import { DEV_DIRECTORY } from './paths';
import { registerStopCallback } from './shutdown';

/**
 * Bundles the development entry of the Functions. With `shouldWatch`, an edit rebuilds it and the emulator
 * reloads it; after an edit that does not compile, the previous bundle stays in use.
 */
export async function buildFunctions({
  shouldWatch,
  entryPath = path.join(DEV_DIRECTORY, 'functions/index.ts'),
}: {
  shouldWatch: boolean;
  entryPath?: string;
}): Promise<void> {
  const outputDirectory = path.join(DEV_DIRECTORY, 'functions/dist');
  const options = await prepareBundle(entryPath, outputDirectory);
  await writeFile(path.join(outputDirectory, '.env.local'), 'METADATA_SERVER_DETECTION=none\n');

  const buildContext = await context({
    ...options,
    // esbuild deletes its own output when a rebuild fails, so a plugin writes the successful builds.
    write: false,
    sourcemap: false,
    plugins: [
      {
        name: 'write-successful-build',
        setup(build) {
          let writtenHash = '';
          build.onEnd(async ({ outputFiles }) => {
            const bundle = outputFiles?.[0];
            if (!bundle || bundle.hash === writtenHash) return;
            writtenHash = bundle.hash;
            await writeFile(bundle.path, bundle.contents);
          });
        },
      },
    ],
  });
  registerStopCallback(() => buildContext.dispose());
  await buildContext.rebuild();
  if (shouldWatch) await buildContext.watch();
}
