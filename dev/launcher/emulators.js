import { copyFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulatorConfig.js';
import { startServerProcess } from './childProcess.js';
import { assertEmulatorPrograms, assertPortsFree } from './prerequisites.js';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const RUNTIME_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.runtime');

const EMULATOR_PORTS = omit(PORTS, 'app');
const DEV_FUNCTIONS_ENTRY = new URL('../functions/index.js', import.meta.url);

// Short of sustained load, the JVM's optimizing compiler and parallel collector cost more than they save.
const LIGHT_LOAD_JAVA_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

/** A firebase.json can't refer outside its directory, so each run gets a generated project. */
function createProjectDirectory(listenHost, functionsEntry) {
  mkdirSync(RUNTIME_DIRECTORY, { recursive: true });
  const directory = mkdtempSync(path.join(RUNTIME_DIRECTORY, 'project-'));
  const writeProjectFile = (file, content) => {
    mkdirSync(path.dirname(path.join(directory, file)), { recursive: true });
    writeFileSync(
      path.join(directory, file),
      typeof content === 'string' ? content : JSON.stringify(content),
    );
  };
  const emulators = mapValues(EMULATOR_PORTS, (port) => ({ host: listenHost, port }));
  const manifest = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'functions/package.json')));

  copyFileSync(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(directory, 'firestore.rules'),
  );
  writeProjectFile('functions/package.json', omit(manifest, 'name'));
  writeProjectFile('functions/index.js', `export * from ${JSON.stringify(functionsEntry)};\n`);
  writeProjectFile('firebase.json', {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs24' },
    emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
  });
  // Stops the CLI from sending usage data and fetching its message of the day.
  writeProjectFile('config/configstore/firebase-tools.json', {
    usage: false,
    motd: { fetched: Date.now() },
  });
  return directory;
}

/** Resolves to `{ exited, stop }` once Auth, Firestore and Functions accept requests. */
export async function startEmulators({
  listenHost = LOOPBACK_HOST,
  functionsEntry = DEV_FUNCTIONS_ENTRY,
  javaOptions = LIGHT_LOAD_JAVA_OPTIONS,
  extraArguments = [],
} = {}) {
  assertEmulatorPrograms();
  await assertPortsFree(EMULATOR_PORTS, listenHost);
  const directory = createProjectDirectory(listenHost, functionsEntry);
  const emulators = startServerProcess(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      ...extraArguments,
    ],
    {
      cwd: directory,
      logFile: path.join(RUNTIME_DIRECTORY, 'emulators.log'),
      readyPattern: /All emulators ready/,
      env: {
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // The emulator starts a 140 MB process for every concurrent invocation.
        FUNCTIONS_EMULATOR_PARALLEL: '6',
        JAVA_TOOL_OPTIONS: javaOptions,
        XDG_CONFIG_HOME: path.join(directory, 'config'),
      },
    },
  );
  emulators.exited.then(() => rmSync(directory, { recursive: true, force: true }));
  await emulators.ready;
  return emulators;
}
