import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { listProxyPorts } from '@dev/emulators/firestoreProxyPorts';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST, type Ports } from '@dev/emulators/ports';
import firebaseJson from '../../firebase.json';
import { checkPrerequisites } from './preflight';
import type { ServerProcess } from './supervisor';

interface BackendOptions {
  listenHost: string;
  ports: Ports;
  /** Receives the generated firebase.json and the Firebase CLI's debug logs. */
  outputDirectory: string;
}

/** The Firebase CLI reads ports only from a config file, so each set of ports gets its own. */
function createFirebaseConfig({ listenHost, ports, outputDirectory }: BackendOptions): object {
  // The CLI's internal servers also get ports derived from `ports`, or two instances would compete for the defaults.
  const internalPortBase = ports.storage + 10;
  return {
    firestore: { rules: path.resolve(firebaseJson.firestore.rules) },
    functions: {
      ...firebaseJson.functions,
      source: path.relative(outputDirectory, firebaseJson.functions.source),
    },
    emulators: {
      auth: { host: listenHost, port: ports.auth },
      functions: { host: listenHost, port: ports.functions },
      firestore: { host: listenHost, port: ports.firestore, websocketPort: internalPortBase },
      hub: { host: LOOPBACK_HOST, port: internalPortBase + 1 },
      logging: { host: LOOPBACK_HOST, port: internalPortBase + 2 },
      eventarc: { host: LOOPBACK_HOST, port: internalPortBase + 3 },
      tasks: { host: LOOPBACK_HOST, port: internalPortBase + 4 },
      ui: { enabled: false },
      // The rules tests use project ids of their own.
      singleProjectMode: false,
    },
  };
}

/** The Firebase CLI downloads a message of the day unless its settings hold a recent one. Returns XDG_CONFIG_HOME. */
function writeCliSettings(outputDirectory: string): string {
  const settingsDirectory = path.resolve(outputDirectory, 'configstore');
  mkdirSync(settingsDirectory, { recursive: true });
  writeFileSync(
    path.join(settingsDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return path.dirname(settingsDirectory);
}

/** Writes the emulator config, and returns the processes that stand in for a Firebase project. */
export function prepareBackendServers(options: BackendOptions): ServerProcess[] {
  const { listenHost, ports, outputDirectory } = options;
  checkPrerequisites();
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    path.join(outputDirectory, 'firebase.json'),
    JSON.stringify(createFirebaseConfig(options), null, 2),
  );

  return [
    {
      name: 'emulators',
      command: `npm run build:functions && firebase emulators:start --project ${EMULATOR_PROJECT_ID} --only auth,firestore,functions`,
      cwd: outputDirectory,
      env: {
        XDG_CONFIG_HOME: writeCliSettings(outputDirectory),
        // The CLI blocks on `npm show firebase-functions` whenever it loads the functions.
        npm_config_offline: 'true',
      },
      ports: [ports.auth, ports.firestore, ports.functions],
    },
    {
      name: 'firestore-proxies',
      command: `tsx dev/emulators/serveFirestoreProxies.ts --host ${listenHost} --port ${ports.firestore}`,
      ports: listProxyPorts(ports.firestore),
    },
    {
      name: 'storage',
      command: `tsx dev/storage/serve.ts --host ${listenHost} --port ${ports.storage}`,
      ports: [ports.storage],
    },
  ];
}
