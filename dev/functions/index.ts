import { FUNCTIONS_REGION } from '@petik/domain';
import { onRequest } from 'firebase-functions/v2/https';
import { createFunctions } from '../../functions/src/createFunctions';
import { createDevelopmentDependencies } from './createDevelopmentDependencies';

const { functions, jobs } = createFunctions(createDevelopmentDependencies());

/**
 * Schedules do not fire without the Pub/Sub emulator, so `POST /scheduledJobs/NAME` runs a job.
 * `GET /scheduledJobs` lists their names.
 */
const scheduledJobs = onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
  const runJob = new Map(Object.entries(jobs)).get(request.path.slice(1));
  if (request.method === 'GET') response.json(Object.keys(jobs));
  else if (runJob) response.json((await runJob()) ?? null);
  else response.status(404).json(`No job at path "${request.path}"`);
});

export = { ...functions, scheduledJobs };
