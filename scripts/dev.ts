/** Starts the server's dev entry and Metro. With --lan, both accept phones on the same network. */
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { loadEnvironmentFile, waitUntilHealthy } from './devServer';
import {
  DEV_PROJECT_DIRECTORY,
  EXPO_EXECUTABLE,
  PYTHON_EXECUTABLE,
  SERVER_DIRECTORY,
} from './paths';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function findLanAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return networkInterface?.address ?? exitWithError('--lan needs a network with an IPv4 address.');
}

/** Starts a child process that ends with this process, and the reverse. */
function startProcess(command: string, args: string[], cwd: string, env: Record<string, string>) {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
  return child;
}

async function startDevServers(): Promise<void> {
  const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan;
  if (!existsSync(PYTHON_EXECUTABLE)) {
    exitWithError("The server's packages are missing. Run: poetry -C server install");
  }

  loadEnvironmentFile();
  const apiPort = process.env.PORT ?? '8000';
  const metroPort = process.env.METRO_PORT ?? '8081';
  const hostname = isLan ? findLanAddress() : 'localhost';
  const apiUrl = `http://${hostname}:${apiPort}`;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  const serverProcess = startProcess(PYTHON_EXECUTABLE, ['-u', '-m', 'dev'], SERVER_DIRECTORY, {
    HOST: isLan ? '0.0.0.0' : '127.0.0.1',
    PORT: apiPort,
    PUBLIC_URL: apiUrl,
  });
  await waitUntilHealthy(`http://127.0.0.1:${apiPort}`, serverProcess);

  console.log(`\nServer: ${apiUrl}\nApp:    http://${hostname}:${metroPort}\n`);
  startProcess(
    EXPO_EXECUTABLE,
    ['start', '--dev-client', '--port', metroPort, isLan ? '--lan' : '--localhost'],
    DEV_PROJECT_DIRECTORY,
    { KINLOOP_API_PORT: apiPort, REACT_NATIVE_PACKAGER_HOSTNAME: hostname, EXPO_OFFLINE: '1' },
  );
}

void startDevServers();
