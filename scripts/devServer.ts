import type { ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { REPOSITORY_ROOT } from './paths';

const POLL_INTERVAL_MS = 100;

/** Adds the variables of the optional .env file. Variables that are already set take priority. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(REPOSITORY_ROOT, '.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}

/** Returns true once `serverUrl` passes its health check, or false if `serverProcess` exits. */
export async function waitUntilHealthy(
  serverUrl: string,
  serverProcess: ChildProcess,
): Promise<boolean> {
  while (serverProcess.exitCode === null && serverProcess.signalCode === null) {
    const response = await fetch(`${serverUrl}/health`).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}
