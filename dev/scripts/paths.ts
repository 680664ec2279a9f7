import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const API_DIRECTORY = path.join(ROOT_DIRECTORY, 'api');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Build output, reports and dev photos. Git ignores it. */
export const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, '.local');

export const PYTHON_PATH = path.join(API_DIRECTORY, '.venv/bin/python');
