import { EMULATOR_ENVIRONMENT } from '../emulatorEnvironment';
import { createDevelopmentDependencies } from '../functions/createDevelopmentDependencies';
import { seedDatabase } from '../seed/seedDatabase';
import { startDevelopmentServer } from '../server/startDevelopmentServer';
import { LOOPBACK_HOST, PAYMENT_PAGE_PATH, getDevelopmentServerUrl } from '../settings';
import { buildFunctions } from './buildFunctions';
import { startEmulators } from './startEmulators';

interface BackendOptions {
  /** The address at which the app reaches this computer. */
  publicHost: string;
  shouldWatch: boolean;
}

/** Starts the three emulators and the development server, and seeds the database. */
export async function startBackend({ publicHost, shouldWatch }: BackendOptions): Promise<void> {
  const listenHost = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  Object.assign(process.env, EMULATOR_ENVIRONMENT);

  await buildFunctions({ shouldWatch });
  await startDevelopmentServer(listenHost);
  await startEmulators(['auth', 'firestore', 'functions'], listenHost);
  await seedDatabase(createDevelopmentDependencies(), {
    paymentPageUrl: getDevelopmentServerUrl(publicHost) + PAYMENT_PAGE_PATH,
  });
}
