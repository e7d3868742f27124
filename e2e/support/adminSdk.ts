import { EMULATOR_ENVIRONMENT } from '../../dev/emulatorEnvironment';
import { createDevelopmentDependencies } from '../../dev/functions/createDevelopmentDependencies';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

/** What the Functions run with, so that a test can call a server operation directly. */
export const dependencies = createDevelopmentDependencies();
export const { auth, database } = dependencies;
