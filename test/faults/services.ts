// PostgreSQL and Redis processes that belong to one test file, so that it may stop them.
import { execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort } from '../../e2e/harness/apiServer';

export interface PrivateService {
  url: string;
  start(): Promise<void>;
  /** Ends the process without an orderly shutdown. */
  crash(): Promise<void>;
  remove(): Promise<void>;
}

interface ServiceOptions {
  url: string;
  command: string[];
  spawnOptions: SpawnOptions & { cwd: string };
  readyText: string;
  crashSignal: NodeJS.Signals;
}

function readCommandOutput(command: string, ...commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

async function startService(options: ServiceOptions): Promise<PrivateService> {
  const [executable, ...commandArguments] = options.command;
  let crashProcess = async () => {};

  async function start() {
    const child = spawn(executable!, commandArguments, options.spawnOptions);
    const closed = once(child, 'close');
    crashProcess = async () => {
      child.kill(options.crashSignal);
      await closed;
    };
    let output = '';
    await new Promise<void>((resolve, reject) => {
      const handleOutput = (chunk: Buffer) => {
        output += chunk;
        if (output.includes(options.readyText)) resolve();
      };
      child.stdout!.on('data', handleOutput);
      child.stderr!.on('data', handleOutput);
      closed.then(() => reject(new Error(`${executable} exited:\n${output}`)), reject);
    });
  }

  await start();
  return {
    url: options.url,
    start,
    crash: () => crashProcess(),
    async remove() {
      await crashProcess();
      rmSync(options.spawnOptions.cwd, { recursive: true, force: true });
    },
  };
}

/** PostgreSQL refuses to run as root. */
function getPostgresOwner() {
  if (process.getuid!() !== 0) return { uid: process.getuid!(), gid: process.getgid!() };
  const readId = (flag: string) => Number(readCommandOutput('id', flag, 'postgres'));
  return { uid: readId('-u'), gid: readId('-g') };
}

export async function startPrivatePostgres(): Promise<PrivateService> {
  const binaryDirectory = readCommandOutput('pg_config', '--bindir');
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'kinloop-postgres-'));
  const owner = getPostgresOwner();
  chownSync(dataDirectory, owner.uid, owner.gid);
  const spawnOptions = { ...owner, cwd: dataDirectory };
  execFileSync(
    path.join(binaryDirectory, 'initdb'),
    ['--username=kinloop', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync', '.'],
    spawnOptions,
  );

  const port = await findFreePort();
  const addressArguments = ['-h', '127.0.0.1', '-p', String(port), '-k', ''];
  return startService({
    url: `postgresql://kinloop@127.0.0.1:${port}/kinloop`,
    command: [path.join(binaryDirectory, 'postgres'), '-D', dataDirectory, ...addressArguments],
    spawnOptions,
    readyText: 'ready to accept connections',
    // An immediate shutdown: every backend aborts, and the next start runs crash recovery.
    crashSignal: 'SIGQUIT',
  });
}

export async function startPrivateRedis(): Promise<PrivateService> {
  const port = await findFreePort();
  return startService({
    url: `redis://127.0.0.1:${port}`,
    command: ['redis-server', '--bind', '127.0.0.1', '--port', String(port), '--save', ''],
    spawnOptions: { cwd: mkdtempSync(path.join(tmpdir(), 'kinloop-redis-')) },
    readyText: 'Ready to accept connections',
    crashSignal: 'SIGKILL',
  });
}
