import path from 'node:path';
import { LOCAL_DIRECTORY } from './paths';

// These differ from the ports of `npm run dev`, so that both can run at once.
export const TEST_API_PORT = 8100;
export const TEST_PREVIEW_PORT = 8182;

export const TEST_API_URL = `http://localhost:${TEST_API_PORT}`;
export const TEST_PREVIEW_URL = `http://localhost:${TEST_PREVIEW_PORT}`;

export const PREVIEW_BUILD_DIRECTORY = path.join(LOCAL_DIRECTORY, 'preview');
