import { createWriteStream, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { finished } from 'node:stream/promises';
import concurrently, { type CloseEvent, type ConcurrentlyResult } from 'concurrently';
import waitOn from 'wait-on';
import { LOOPBACK_HOST } from '@dev/emulators/ports';
import { checkPortAvailable } from './preflight';

export interface ServerProcess {
  name: string;
  command: string;
  cwd?: string;
  env?: Record<string, string>;
  /** Free before the process starts; it is ready when all of them accept connections. */
  ports: number[];
}

export const STARTUP_TIMEOUT_MS = 240_000;
const SHUTDOWN_TIMEOUT_MS = 30_000;
const LOG_TAIL_LINE_COUNT = 25;

/** Disables the tools' telemetry, update checks and network discovery. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
};

/** Resolves with one event for each process, in exit order, whatever the exit codes are. */
export function waitForExit({ result }: ConcurrentlyResult): Promise<CloseEvent[]> {
  return result.catch((events: CloseEvent[]) => events);
}

/** Signals each process and all of its descendants. */
export function stopProcesses({ commands }: ConcurrentlyResult): void {
  for (const command of commands) command.kill('SIGTERM');
}

function readLogTail(logPath: string): string {
  return readFileSync(logPath, 'utf8').trimEnd().split('\n').slice(-LOG_TAIL_LINE_COUNT).join('\n');
}

/**
 * Starts `servers`, runs `task` once they listen, and stops them when it settles. Their output goes to `logPath`.
 * On SIGINT, SIGTERM or SIGHUP it aborts the task's signal and resolves; when a server exits by itself, it rejects.
 */
export async function runWithServers(
  servers: ServerProcess[],
  logPath: string,
  task: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  for (const { name, ports } of servers) {
    for (const port of ports) await checkPortAvailable(name, LOOPBACK_HOST, port);
  }

  mkdirSync(path.dirname(logPath), { recursive: true });
  const logStream = createWriteStream(logPath);
  const processes = concurrently(
    servers.map(({ name, command, cwd, env }) => ({
      name,
      command,
      cwd,
      env: { ...OFFLINE_ENVIRONMENT, ...env },
    })),
    { outputStream: logStream, prefixColors: false, killOthersOn: ['success', 'failure'] },
  );
  const serversExited = waitForExit(processes);
  const resources = servers.flatMap(({ ports }) => ports.map((port) => `tcp:${LOOPBACK_HOST}:${port}`));
  const taskController = new AbortController();

  async function runTask(): Promise<void> {
    await waitOn({ resources, timeout: STARTUP_TIMEOUT_MS });
    await task(taskController.signal);
  }

  try {
    await Promise.race([runTask(), serversExited]);
  } finally {
    taskController.abort();
    stopProcesses(processes);
    await serversExited;
    // The Firestore emulator's JVM can outlive the Firebase CLI by a moment.
    await waitOn({ resources, reverse: true, timeout: SHUTDOWN_TIMEOUT_MS });
    await finished(logStream.end());
  }

  const crash = (await serversExited).find((event) => !event.killed);
  if (crash) {
    throw new Error(
      `${crash.command.name} exited with code ${crash.exitCode}. The end of ${logPath}:\n${readLogTail(logPath)}`,
    );
  }
}
