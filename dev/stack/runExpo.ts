import { DEV_DIRECTORY } from './paths';
import { runProcess } from './runProcess';

/** Expo's development server calls `Promise.withResolvers`, which Node 20 lacks. */
const POLYFILL_OPTION = `--require ${JSON.stringify(require.resolve('@ungap/with-resolvers'))}`;

/** Runs the Expo CLI in the development project. The app reaches the backend at `backendHost`. */
export function runExpo(args: string[], backendHost: string): Promise<number> {
  return runProcess('expo', args, {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
    env: {
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_BACKEND_HOST: backendHost,
      EXPO_UNSTABLE_BONJOUR: '0',
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} ${POLYFILL_OPTION}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: backendHost,
    },
  });
}
