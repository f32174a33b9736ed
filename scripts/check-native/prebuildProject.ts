import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runTool } from './runTool';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

/**
 * Generates the native project of `platform` and returns its directory, which is deleted on exit.
 * Prebuild overwrites android/ and ios/, so it runs on a copy of its inputs.
 */
export function prebuildProject(platform: 'android' | 'ios'): string {
  const workingDirectory = mkdtempSync(path.join(tmpdir(), 'tongchuang-prebuild-'));
  process.on('exit', () => rmSync(workingDirectory, { recursive: true }));

  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(workingDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(workingDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install', '--platform', platform], { workingDirectory });
  return path.join(workingDirectory, platform);
}
