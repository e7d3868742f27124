import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import firebaseConfig from '../../firebase.dev.json';
import { LOOPBACK_HOST, PORTS, PROJECT_ID, getFunctionsUrl } from '../settings';
import { checkPortsAreFree } from './checkPrerequisites';
import { ROOT_DIRECTORY } from './paths';
import { runProcess } from './runProcess';
import { shutDown } from './shutdown';
import { waitForUrl } from './waitForUrl';

type EmulatorName = 'auth' | 'firestore' | 'functions';

const READINESS_URLS: Record<EmulatorName, string> = {
  auth: `http://${LOOPBACK_HOST}:${PORTS.auth}`,
  firestore: `http://${LOOPBACK_HOST}:${PORTS.firestore}`,
  functions: `${getFunctionsUrl(LOOPBACK_HOST)}/scheduledJobs`,
};

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // The CLI otherwise blocks on an npm registry request each time it loads the Functions.
  npm_config_offline: 'true',
  // Discovery otherwise listens on all interfaces.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // The default of 50 workers exhausts memory when many buyers order at once.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  // Each function runs in its own process. Node 22 and later share compiled code through this directory.
  NODE_COMPILE_CACHE: path.join(ROOT_DIRECTORY, 'node_modules/.cache/functions-emulator'),
};

/** The CLI prints these for every call and every worker, which buries the sign-in codes and the errors. */
const ROUTINE_LOG_PATTERN = /Callable request verification passed|Loaded environment variables/;

/** The CLI takes hosts only from a configuration file, which must be in the repository root. */
async function writeConfigForHost(host: string): Promise<string> {
  const { auth, firestore, functions } = firebaseConfig.emulators;
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { ...auth, host },
    firestore: { ...firestore, host },
    functions: { ...functions, host },
  };
  const fileName = 'firebase.device.json';
  await writeFile(path.join(ROOT_DIRECTORY, fileName), JSON.stringify({ ...firebaseConfig, emulators }));
  return fileName;
}

export async function startEmulators(emulatorNames: EmulatorName[], listenHost: string): Promise<void> {
  const { firestore, hub, logging, eventarc, tasks } = firebaseConfig.emulators;
  await checkPortsAreFree([firestore.websocketPort, hub.port, logging.port, eventarc.port, tasks.port]);

  const configFileName =
    listenHost === LOOPBACK_HOST ? 'firebase.dev.json' : await writeConfigForHost(listenHost);
  const args = [
    'emulators:start',
    `--config=${configFileName}`,
    `--project=${PROJECT_ID}`,
    `--only=${emulatorNames.join(',')}`,
    '--log-verbosity=QUIET',
  ];
  void runProcess('firebase', args, { env: CLI_ENVIRONMENT, hiddenLinePattern: ROUTINE_LOG_PATTERN }).then(
    (exitCode) => shutDown(1, `The Firebase emulators exited with code ${exitCode}.`),
  );
  await Promise.all(emulatorNames.map((emulatorName) => waitForUrl(READINESS_URLS[emulatorName])));
}
