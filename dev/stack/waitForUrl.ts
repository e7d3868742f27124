import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;
const TIMEOUT_MS = 180_000;

/** Polls until `url` answers with a 2xx status. */
export async function waitForUrl(url: string): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not become ready within ${TIMEOUT_MS / 1000} seconds.`);
}
