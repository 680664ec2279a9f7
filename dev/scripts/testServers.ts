import path from 'node:path';
import { LOCAL_DIRECTORY } from './paths';

// The tests, the benchmarks and `npm run dev` share no port or database, so all can run at once.
const SERVERS =
  process.env.USE_BENCH_SERVERS === '1'
    ? { apiPort: 8150, previewPort: 8151, database: 'app_bench', directory: 'benchmark-preview' }
    : { apiPort: 8100, previewPort: 8182, database: 'e2e', directory: 'preview' };

export const TEST_API_PORT = SERVERS.apiPort;
export const TEST_PREVIEW_PORT = SERVERS.previewPort;
export const TEST_DATABASE_NAME = `clearfathom_${SERVERS.database}`;

export const TEST_API_URL = `http://localhost:${TEST_API_PORT}`;
export const TEST_PREVIEW_URL = `http://localhost:${TEST_PREVIEW_PORT}`;

export const PREVIEW_BUILD_DIRECTORY = path.join(LOCAL_DIRECTORY, SERVERS.directory);
