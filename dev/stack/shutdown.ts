import { constants } from 'node:os';

const stopCallbacks: (() => Promise<unknown>)[] = [];
let isShuttingDown = false;

export function registerStopCallback(stopCallback: () => Promise<unknown>): void {
  stopCallbacks.push(stopCallback);
}

/** Stops everything that was started, then exits. Only the first call has an effect. */
export async function shutDown(exitCode: number, errorMessage?: string): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  if (errorMessage) console.error(errorMessage);
  // A start that is still under way can register further callbacks meanwhile.
  while (stopCallbacks.length > 0) {
    await Promise.allSettled(stopCallbacks.splice(0).map((stopCallback) => stopCallback()));
  }
  process.exit(exitCode);
}

/** Runs `main`, and shuts down when it resolves with an exit code, when it rejects, or on a signal. */
export function runUntilShutdown(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void shutDown(128 + constants.signals[signal]));
  }
  const handleError = (error: unknown) =>
    void shutDown(1, error instanceof Error ? error.message : String(error));
  process.on('uncaughtException', handleError);
  main().then((exitCode) => shutDown(exitCode), handleError);
}
