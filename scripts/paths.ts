import path from 'node:path';

export const REPOSITORY_ROOT = path.dirname(__dirname);
export const DEV_PROJECT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
export const PYTHON_EXECUTABLE = path.join(SERVER_DIRECTORY, '.venv/bin/python');
export const EXPO_EXECUTABLE = path.join(REPOSITORY_ROOT, 'node_modules/.bin/expo');
