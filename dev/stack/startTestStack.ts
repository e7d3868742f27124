import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { LOOPBACK_HOST, PORTS } from '../settings';
import { checkPortsAreFree, checkPrograms } from './checkPrerequisites';
import { DEV_DIRECTORY } from './paths';
import { runExpo } from './runExpo';
import { startEmulators } from './startEmulators';

/** `database` is the Auth and Firestore emulators; `full` adds the Functions, the seed and the app. */
export type StackKind = 'database' | 'full';

/** Serves a static export, which loads much faster than Metro's development bundle. */
export async function serveExportedApp(): Promise<void> {
  const exitCode = await runExpo(['export', '--platform=web', '--output-dir=dist'], LOOPBACK_HOST);
  if (exitCode !== 0) throw new Error(`The web export exited with code ${exitCode}.`);
  const root = path.join(DEV_DIRECTORY, 'dist');
  const application = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  await once(application.listen(PORTS.app, LOOPBACK_HOST), 'listening');
}

/** Starts nothing when `PETIK_REUSE_STACK` is set, which says that a stack is already running. */
export async function startTestStack(stackKind: StackKind): Promise<void> {
  if (process.env.PETIK_REUSE_STACK) return;
  checkPrograms();

  if (stackKind === 'database') {
    await checkPortsAreFree([PORTS.auth, PORTS.firestore]);
    await startEmulators(['auth', 'firestore'], LOOPBACK_HOST);
    return;
  }

  await checkPortsAreFree(Object.values(PORTS));
  const { startBackend } = await import('./startBackend');
  await Promise.all([startBackend({ publicHost: LOOPBACK_HOST, shouldWatch: false }), serveExportedApp()]);
}
