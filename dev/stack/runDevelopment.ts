import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { startJobTimer } from '../server/startJobTimer';
import { APP_URL, LOOPBACK_HOST, PORTS, getDevelopmentServerUrl } from '../settings';
import { checkPortsAreFree, checkPrograms } from './checkPrerequisites';
import { runExpo } from './runExpo';
import { runUntilShutdown } from './shutdown';
import { startBackend } from './startBackend';
import { waitForUrl } from './waitForUrl';

function findLanAddress(): string {
  const lanAddress =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((networkInterface) => networkInterface?.family === 'IPv4' && !networkInterface.internal)?.address;
  if (!lanAddress) throw new Error("This computer has no LAN address. Connect it to the phone's network.");
  return lanAddress;
}

function printReadyMessage(publicHost: string): void {
  const lines = [
    'Petik is ready. Ctrl-C stops everything.',
    '',
    `  Browser preview    ${APP_URL}`,
    ...(publicHost === LOOPBACK_HOST ? [] : [`  Expo Go            exp://${publicHost}:${PORTS.app}`]),
    `  Email and pushes   ${getDevelopmentServerUrl(publicHost)}`,
    '',
    `Test logins, all with the password ${TEST_PASSWORD}`,
    '',
    ...TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(24)}${description}`),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

runUntilShutdown(async () => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const publicHost = isLan ? findLanAddress() : LOOPBACK_HOST;
  checkPrograms();
  await checkPortsAreFree(Object.values(PORTS));

  console.log('Starting the Firebase emulators, the seed and Expo…');
  const expoExit = runExpo(
    ['start', '--go', `--port=${PORTS.app}`, isLan ? '--lan' : '--localhost'],
    publicHost,
  );
  const startup = Promise.all([
    startBackend({ publicHost, shouldWatch: true }),
    waitForUrl(`${APP_URL}/status`),
  ]);

  // Expo reads the keyboard, so Ctrl-C arrives as its exit.
  return Promise.race([
    expoExit,
    startup.then(() => {
      startJobTimer();
      printReadyMessage(publicHost);
      return expoExit;
    }),
  ]);
});
