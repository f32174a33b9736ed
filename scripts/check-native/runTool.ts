import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

interface ToolOptions {
  workingDirectory?: string;
  environment?: Record<string, string>;
}

/** Runs a program from node_modules/.bin, offline, and returns its stdout. Throws on a non-zero exit code. */
export function runTool(name: string, args: string[], options: ToolOptions = {}): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args, {
    cwd: options.workingDirectory ?? PROJECT_ROOT,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...options.environment,
    },
  });
}
