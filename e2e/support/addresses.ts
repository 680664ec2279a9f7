import { TEST_API_URL, TEST_PREVIEW_URL } from '../../dev/scripts/testServers';

/** With USE_DEV_SERVERS=1, tests drive a running `npm run dev` and need no build. */
export const USES_DEV_SERVERS = process.env.USE_DEV_SERVERS === '1';

export const API_URL = USES_DEV_SERVERS ? 'http://localhost:8000' : TEST_API_URL;
export const PREVIEW_URL = USES_DEV_SERVERS ? 'http://localhost:8082' : TEST_PREVIEW_URL;
