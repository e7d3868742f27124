import { LOOPBACK_HOST, getDevelopmentServerUrl, getFunctionsUrl } from '../settings';
import type { ReceivedEmail, SentPush } from './messages';

const API_URL = `${getDevelopmentServerUrl(LOOPBACK_HOST)}/api`;

async function fetchJson<Result>(url: string, options?: RequestInit): Promise<Result> {
  const response = await fetch(url, options);
  if (!response.ok)
    throw new Error(`${url} answered with status ${response.status}: ${await response.text()}`);
  return (await response.json()) as Result;
}

/** Oldest first. */
export function listEmails(to: string): Promise<ReceivedEmail[]> {
  return fetchJson(`${API_URL}/emails?${new URLSearchParams({ to })}`);
}

/** Oldest first. */
export function listPushes(filter: { token: string } | { orderId: string }): Promise<SentPush[]> {
  return fetchJson(`${API_URL}/pushes?${new URLSearchParams(filter)}`);
}

export function runJob(jobName: string): Promise<unknown> {
  return fetchJson(`${getFunctionsUrl(LOOPBACK_HOST)}/scheduledJobs/${jobName}`, { method: 'POST' });
}
