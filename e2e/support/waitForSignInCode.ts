import { expect } from '@playwright/test';
import { listEmails } from '../../dev/server/client';

/** Waits until `email` has received a sign-in code over SMTP, and returns the latest one. */
export async function waitForSignInCode(email: string): Promise<string> {
  const readLatestCode = async () => (await listEmails(email)).at(-1)?.code ?? '';
  await expect.poll(readLatestCode, `a sign-in code for ${email}`).not.toBe('');
  return readLatestCode();
}
