import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { buildUser } from '@petik/domain/testing';
import type { FirebaseError } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';

/** The role claim of each signed-in client. Its uid is its name. */
const ROLE_CLAIMS = {
  owner: 'business',
  otherBuyer: 'consumer',
  staff: 'staff',
  revokedStaff: 'staff',
  deletedUser: 'consumer',
  userWithoutProfile: undefined,
};

export type ClientName = keyof typeof ROLE_CLAIMS | 'signedOut';

const USER_DOCUMENTS = {
  'users/owner': buildUser({ id: 'owner', role: 'business' }),
  'users/otherBuyer': buildUser({ id: 'otherBuyer', role: 'consumer' }),
  'users/staff': buildUser({ id: 'staff', role: 'staff' }),
  'users/revokedStaff': buildUser({ id: 'revokedStaff', role: 'consumer' }),
};

/** Resolves with whether the rules allowed `request`, and rejects on any other failure. */
export async function checkIsAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as FirebaseError).code === 'permission-denied') return false;
    throw error;
  }
}

/** Gives the test file its own project, which holds the users and `documentsByPath` before each test. */
export function setUpRulesTests(documentsByPath: Record<string, object>) {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync(path.join(__dirname, '../firestore.rules'), 'utf8') },
    });
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [documentPath, data] of Object.entries({ ...USER_DOCUMENTS, ...documentsByPath })) {
        batch.set(firestore.doc(documentPath), data);
      }
      await batch.commit();
    });
  });

  afterAll(() => environment.cleanup());

  return function connectAs(clientName: ClientName) {
    if (clientName === 'signedOut') return environment.unauthenticatedContext().firestore();
    return environment.authenticatedContext(clientName, { role: ROLE_CLAIMS[clientName] }).firestore();
  };
}
