import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { ROOT_DIRECTORY } from './paths';
import { registerStopCallback } from './shutdown';

interface ProcessOptions extends Pick<SpawnOptions, 'cwd' | 'stdio'> {
  /** Added to this process's environment. */
  env?: Record<string, string>;
  /** Lines of stdout that match are not printed. */
  hiddenLinePattern?: RegExp;
}

/**
 * Runs a program until it exits or the stack shuts down, and resolves with its exit code.
 * The program gets its own process group. It therefore receives one SIGINT, from here, and none from the
 * terminal: a second one makes the Firebase CLI exit without stopping the Firestore emulator.
 */
export async function runProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): Promise<number> {
  const { hiddenLinePattern, ...spawnOptions } = options;
  const childProcess = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', hiddenLinePattern ? 'pipe' : 'inherit', 'inherit'],
    detached: true,
    ...spawnOptions,
    env: { ...process.env, ...options.env },
  });
  const exit = once(childProcess, 'exit');

  if (hiddenLinePattern && childProcess.stdout) {
    createInterface(childProcess.stdout).on('line', (line) => {
      if (!hiddenLinePattern.test(line)) console.log(line);
    });
  }

  registerStopCallback(async () => {
    const isRunning = childProcess.exitCode === null && childProcess.signalCode === null;
    if (isRunning && childProcess.pid !== undefined) process.kill(-childProcess.pid, 'SIGINT');
    await exit;
  });

  await exit;
  return childProcess.exitCode ?? 1;
}
