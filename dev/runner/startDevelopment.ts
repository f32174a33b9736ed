// Usage: npm run dev [-- --lan]
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import waitOn from 'wait-on';
import { DEV_PORTS, LOOPBACK_HOST } from '@dev/emulators/ports';
import type { TeacherClass } from '@dev/hub/client/teacherSession';
import { prepareBackendServers } from './backendServers';
import { runScript } from './runScript';
import { seedHubClass } from './seed';
import { runWithServers, STARTUP_TIMEOUT_MS, type ServerProcess } from './supervisor';
import { warmUpFunctions } from './warmUp';

const OUTPUT_DIRECTORY = 'build/dev-servers';
const LOG_PATH = path.join(OUTPUT_DIRECTORY, 'servers.log');
const METRO_PORT = 8081;
const ALL_INTERFACES_HOST = '0.0.0.0';

function getLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan requires a network interface with an IPv4 address.');
  return lanInterface.address;
}

function getFrontendServers(listenHost: string): ServerProcess[] {
  const hostFlag = listenHost === LOOPBACK_HOST ? '--localhost' : '--lan';
  // With --localhost Metro listens on the first address of `localhost`, which can be ::1.
  const env = { NODE_OPTIONS: '--dns-result-order=ipv4first' };
  return [
    {
      name: 'hub',
      command: `tsx dev/hub/serve.ts --host ${listenHost} --port ${DEV_PORTS.hub}`,
      ports: [DEV_PORTS.hub],
    },
    {
      name: 'metro',
      command: `expo start dev/device --dev-client --scheme tongchuang --port ${METRO_PORT} ${hostFlag}`,
      env,
      ports: [METRO_PORT],
    },
    {
      name: 'preview',
      command: `expo start dev/preview --port ${DEV_PORTS.preview} ${hostFlag}`,
      env,
      ports: [DEV_PORTS.preview],
    },
  ];
}

function printAddresses(host: string, { className, hubHost, joinCode }: TeacherClass): void {
  console.log(`
  Teacher's hub      http://${host}:${DEV_PORTS.hub}  (students can join only while it is open)
  Student preview    http://${host}:${DEV_PORTS.preview}  (one student for each tab)
  Development build  http://${host}:${METRO_PORT}
  Class              ${className}, host ${hubHost}, join code ${joinCode}

Ready. Press Ctrl-C to stop.`);
}

runScript(async () => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const listenHost = isLan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;
  const displayedHost = isLan ? getLanHost() : LOOPBACK_HOST;
  const emulators = { host: LOOPBACK_HOST, ports: DEV_PORTS };
  const servers = [
    ...prepareBackendServers({ listenHost, ports: DEV_PORTS, outputDirectory: OUTPUT_DIRECTORY }),
    ...getFrontendServers(listenHost),
  ];
  if (isLan) console.warn('--lan exposes the emulators, which have no access control, to the local network.');
  console.log(`Starting the emulators, the hub and Metro (log: ${LOG_PATH})`);

  await runWithServers(servers, LOG_PATH, async (signal) => {
    await warmUpFunctions(emulators);
    const teacherClass = await seedHubClass(emulators);
    await waitOn({
      resources: [METRO_PORT, DEV_PORTS.preview].map((port) => `http-get://${LOOPBACK_HOST}:${port}/status`),
      timeout: STARTUP_TIMEOUT_MS,
    });
    printAddresses(displayedHost, teacherClass);
    await once(signal, 'abort');
  });
  return 0;
});
