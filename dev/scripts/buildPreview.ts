import { runScript } from './childProcesses';
import { exportExpoProject } from './expoCli';
import { DEV_DIRECTORY } from './paths';
import { PREVIEW_BUILD_DIRECTORY, TEST_API_URL } from './testServers';

runScript(() =>
  exportExpoProject(DEV_DIRECTORY, TEST_API_URL, [
    '--platform=web',
    `--output-dir=${PREVIEW_BUILD_DIRECTORY}`,
  ]),
);
