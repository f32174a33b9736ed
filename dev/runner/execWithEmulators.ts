// Usage: npm run emulators:exec -- "<command>"
import path from 'node:path';
import concurrently from 'concurrently';
import { LOOPBACK_HOST, TEST_EMULATOR_ENVIRONMENT, TEST_EMULATORS, TEST_PORTS } from '@dev/emulators/ports';
import { prepareBackendServers } from './backendServers';
import { runScript } from './runScript';
import { seedHubClass } from './seed';
import { OFFLINE_ENVIRONMENT, runWithServers, stopProcesses, waitForExit } from './supervisor';
import { warmUpFunctions } from './warmUp';

const OUTPUT_DIRECTORY = 'build/test-servers';
const INTERRUPTED_EXIT_CODE = 130;

/** Resolves with the exit code of `command`, to which `commandArguments` are appended with shell quoting. */
async function runCommand(command: string, commandArguments: string[], signal: AbortSignal): Promise<number> {
  const processes = concurrently(
    [{ command: `${command} {@}`, env: { ...OFFLINE_ENVIRONMENT, ...TEST_EMULATOR_ENVIRONMENT } }],
    { raw: true, additionalArguments: commandArguments },
  );
  signal.addEventListener('abort', () => stopProcesses(processes));
  const [event] = await waitForExit(processes);
  return typeof event?.exitCode === 'number' && !event.killed ? event.exitCode : INTERRUPTED_EXIT_CODE;
}

runScript(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) throw new Error('A command is required. Usage: npm run emulators:exec -- "<command>"');

  const logPath = path.join(OUTPUT_DIRECTORY, 'servers.log');
  const servers = prepareBackendServers({
    listenHost: LOOPBACK_HOST,
    ports: TEST_PORTS,
    outputDirectory: OUTPUT_DIRECTORY,
  });
  console.log(`Starting the emulators (log: ${logPath})`);

  let exitCode = INTERRUPTED_EXIT_CODE;
  await runWithServers(servers, logPath, async (signal) => {
    await warmUpFunctions(TEST_EMULATORS);
    await seedHubClass(TEST_EMULATORS);
    console.log(`The emulators are ready. Running: ${command}`);
    exitCode = await runCommand(command, commandArguments, signal);
  });
  return exitCode;
});
