import { randomUUID } from 'node:crypto';
import type { CallableName } from '@petik/domain';
import type { Route } from '@playwright/test';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { APP_URL, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/settings';
import { createDatabase } from '../../functions/src/core/database';
import { createFunctions } from '../../functions/src/createFunctions';
import { auth, database as sharedDatabase, dependencies } from './adminSdk';
import type { TestData, TestUser } from './createTestData';
import type { AppWindow } from './openAppWindow';
import type { WindowOptions } from './windowOptions';

/**
 * A new deployment: a Firestore project without documents, beside the seeded one. The Functions emulator
 * serves one project only, so the real callables run in this process, and no trigger fires.
 */
export function createEmptyShop(data: TestData, openApp: (options: WindowOptions) => Promise<AppWindow>) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const adminApp = initializeApp({ projectId }, projectId);
  const database = createDatabase(getFirestore(adminApp));
  const { functions } = createFunctions({ ...dependencies, database });
  data.addCleanup(() => deleteApp(adminApp));

  async function replaceProjectId(route: Route) {
    const response = await route.fetch({ timeout: 90_000, maxRetries: 2 });
    await route.fulfill({ response, body: (await response.text()).replaceAll(PROJECT_ID, projectId) });
  }

  async function runCallable(route: Route) {
    const request = route.request();
    const name = request.url().split('/').at(-1) as CallableName;
    const idToken = request.headers().authorization?.replace('Bearer ', '');
    const token = idToken ? await auth.verifyIdToken(idToken) : undefined;
    const callable = functions[name] as { run(request: unknown): unknown };
    const result = await callable.run({
      ...request.postDataJSON(),
      auth: token && { uid: token.uid, token },
    });
    await route.fulfill({ json: { result }, headers: { 'Access-Control-Allow-Origin': '*' } });
  }

  /** Sign-ins are shared with the seeded project, so only the user's documents are copied. */
  async function copyUser({ email: _email, password: _password, ...profile }: TestUser) {
    await database.users.doc(profile.id).set(profile);
    for (const address of (await sharedDatabase.getAddresses(profile.id).get()).docs) {
      await database.getAddresses(profile.id).doc(address.id).set(address.data());
    }
  }

  return {
    database,

    async openApp(user: TestUser): Promise<AppWindow> {
      const [appWindow] = await Promise.all([openApp({ user, shouldLaunch: false }), copyUser(user)]);
      const context = appWindow.page.context();
      await context.route(
        (url) => url.origin === APP_URL && /\.(bundle|js)$/.test(url.pathname),
        replaceProjectId,
      );
      await context.route(`http://${LOOPBACK_HOST}:${PORTS.functions}/${projectId}/*/*`, runCallable);
      await appWindow.goTo('/');
      return appWindow;
    },
  };
}
