import { TEST_LOGINS, TEST_PASSWORD, type SeedUserId } from '../../dev/seed/testLogins';
import type { Login } from './windowOptions';

/** A seed account, with its order history. Tests only read through it. */
export function getSeedLogin(userId: SeedUserId): Login {
  const login = TEST_LOGINS.find((testLogin) => testLogin.userId === userId);
  if (!login) throw new Error(`No test login for userId "${userId}"`);
  return { email: login.email, password: TEST_PASSWORD };
}
