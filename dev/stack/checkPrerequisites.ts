import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST } from '../settings';

export function checkPrograms(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error(
      'The Firebase CLI is not on PATH. Install it with "npm install --global firebase-tools".',
    );
  }
  // macOS has a `java` stub on PATH even without a runtime, so run it.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. Install a JDK; the Firestore emulator needs it.');
  }
}

export async function checkPortsAreFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(
        `Port ${port} is in use. Stop the program that holds it, such as another "npm run dev".`,
        {
          cause,
        },
      );
    }
    await once(server.close(), 'close');
  }
}
