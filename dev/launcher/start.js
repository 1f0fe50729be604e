import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '../../league/time.js';
import { OFFLINE_ENVIRONMENT } from '../../scripts/exportEnvironment.js';
import { seedDemoData } from '../demo/seed.js';
import { LOOPBACK_HOST, PORTS } from '../emulatorConfig.js';
import { startServerProcess } from './childProcess.js';
import { runScheduledWork } from './controls.js';
import { ROOT_DIRECTORY, RUNTIME_DIRECTORY, startEmulators } from './emulators.js';
import { assertPortsFree } from './prerequisites.js';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');
const RUN_INTERVAL_MS = 5 * MINUTE_MS;

/** The emulator never fires scheduled functions, so this does, on the same 5-minute marks. */
function scheduleNextRun() {
  setTimeout(
    () => {
      scheduleNextRun();
      runScheduledWork().catch((error) => console.error(`Scheduled run failed: ${error.message}`));
    },
    RUN_INTERVAL_MS - (Date.now() % RUN_INTERVAL_MS),
  );
}

function startExpo(lanHost) {
  return startServerProcess(
    'expo',
    ['start', 'dev', '--port', String(PORTS.app), lanHost ? '--lan' : '--localhost'],
    {
      cwd: ROOT_DIRECTORY,
      logFile: path.join(RUNTIME_DIRECTORY, 'expo.log'),
      readyPattern: /Waiting on/,
      env: {
        ...OFFLINE_ENVIRONMENT,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost ?? LOOPBACK_HOST,
      },
    },
  );
}

async function runServers({ host: lanHost, reset }) {
  const host = lanHost ?? LOOPBACK_HOST;
  process.env.EXPO_PUBLIC_EMULATOR_HOST = host;
  let isSeeded = existsSync(DATA_DIRECTORY) && !reset;

  await assertPortsFree({ app: PORTS.app }, host);
  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators({
    listenHost: lanHost ? '0.0.0.0' : LOOPBACK_HOST,
    extraArguments: [
      '--export-on-exit',
      DATA_DIRECTORY,
      ...(isSeeded ? ['--import', DATA_DIRECTORY] : []),
    ],
  });
  const expo = startExpo(lanHost);
  try {
    await expo.ready;
    if (!isSeeded) {
      console.log('Seeding the demo leagues…');
      await seedDemoData();
      isSeeded = true;
    }
    await runScheduledWork();
    scheduleNextRun();
    console.log(`\nMatchnight is running. Open http://${host}:${PORTS.app}`);
    if (lanHost) console.log(`On a phone, open exp://${host}:${PORTS.app} in Expo Go.`);
    console.log(
      'Demo logins are on the sign-in screen. Logs are in dev/.runtime. Ctrl-C stops it.',
    );
    await Promise.race([emulators.exited, expo.exited]);
  } finally {
    console.log('Stopping…');
    await Promise.all([emulators.stop(), expo.stop()]);
    // A partial seed would otherwise be imported by every later start.
    if (!isSeeded) rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  }
}

try {
  await runServers(
    parseArgs({ options: { host: { type: 'string' }, reset: { type: 'boolean' } } }).values,
  );
  process.exit(0);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
