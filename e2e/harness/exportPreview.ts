import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_PROJECT_DIRECTORY, EXPO_EXECUTABLE, REPOSITORY_ROOT } from '../../scripts/paths';

export const PREVIEW_DIRECTORY = path.join(DEV_PROJECT_DIRECTORY, 'dist');

const SOURCE_HASH_FILE = path.join(PREVIEW_DIRECTORY, 'source-hash.txt');
const SOURCE_PATHSPECS = [
  'assets',
  'dev',
  'src',
  'test',
  'package-lock.json',
  ':(glob)*.js',
  ':(exclude)*.test.ts',
  ':(exclude)*.test.tsx',
];

function calculateSourceHash(): string {
  const fileList = execFileSync(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard', '--', ...SOURCE_PATHSPECS],
    { cwd: REPOSITORY_ROOT, encoding: 'utf8' },
  );
  const hash = createHash('sha1');
  for (const file of fileList.split('\0').filter(Boolean).sort()) {
    const filePath = path.join(REPOSITORY_ROOT, file);
    if (existsSync(filePath)) hash.update(file).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports the dev entry for the browser, unless the last export has the same sources. */
export default function exportPreview(): void {
  const sourceHash = calculateSourceHash();
  if (existsSync(SOURCE_HASH_FILE) && readFileSync(SOURCE_HASH_FILE, 'utf8') === sourceHash) return;

  execFileSync(EXPO_EXECUTABLE, ['export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(SOURCE_HASH_FILE, sourceHash);
}
