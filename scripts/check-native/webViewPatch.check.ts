import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import { dependencies } from '../../package.json';
import { PROJECT_ROOT } from './runTool';

const PATCH_PATH = `patches/react-native-webview+${dependencies['react-native-webview']}.patch`;

void test(`${PATCH_PATH} is applied`, () => {
  // A dry run of the reverse patch exits with code 0 only when every hunk is present.
  execFileSync('git', ['apply', '--reverse', '--check', PATCH_PATH], { cwd: PROJECT_ROOT });
});
