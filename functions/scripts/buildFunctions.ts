import path from 'node:path';
import { build } from 'esbuild';
import { prepareBundle } from './prepareBundle';

const functionsDirectory = path.resolve(__dirname, '..');

void prepareBundle(path.join(functionsDirectory, 'src/index.ts'), path.join(functionsDirectory, 'dist')).then(
  build,
);
