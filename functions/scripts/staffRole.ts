import { parseArgs } from 'node:util';

import { emailSchema } from '@petik/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createDatabase } from '../src/core/database';
import { changeStaffRole } from './changeStaffRole';

const USAGE = 'Usage: npm run staff-role -- grant|revoke EMAIL --project PROJECT_ID';

const argumentsSchema = z.object({
  positionals: z.tuple([z.enum(['grant', 'revoke']), emailSchema]),
  values: z.object({ project: z.string().min(1) }),
});

async function runCommand(): Promise<void> {
  const parsedArguments = argumentsSchema.safeParse(
    parseArgs({ allowPositionals: true, options: { project: { type: 'string' } } }),
  );
  if (!parsedArguments.success) throw new Error(USAGE);
  const [action, email] = parsedArguments.data.positionals;
  const projectId = parsedArguments.data.values.project;

  const app = initializeApp({ projectId });
  const database = createDatabase(getFirestore(app));
  const role = await changeStaffRole({ auth: getAuth(app), database }, { action, email });
  console.log(`${email} now has role "${role}" in project ${projectId}.`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
