/**
 * Applies one workload to a server on loopback and prints its statistics as JSON.
 * server/benchmarks starts it, and writes the job to its standard input.
 */
import { json } from 'node:stream/consumers';

import { createKinloopProtocol, type KinloopAccounts } from './kinloopProtocol';
import { exitWithError, getItem } from './protocol';
import { type WorkloadOptions, Workloads } from './workloads';
import { createXmppProtocol } from './xmppProtocol';

interface Job extends WorkloadOptions {
  scenario: 'throughput' | 'latency' | 'group' | 'idle';
  ports: number[];
  /** Null for an XMPP server, on which the clients register themselves. */
  accounts: KinloopAccounts | null;
}

async function runJob(): Promise<void> {
  const job = (await json(process.stdin)) as Job;
  const protocol = job.accounts
    ? createKinloopProtocol(job.ports, job.accounts)
    : createXmppProtocol(getItem(job.ports, 0));
  const workloads = new Workloads(protocol, job);
  const scenarios = {
    throughput: () => workloads.measureThroughput(),
    latency: () => workloads.measureLatency(),
    group: () => workloads.measureGroup(),
    idle: () => workloads.measureIdle(),
  };
  console.log(JSON.stringify(await scenarios[job.scenario]()));
  process.exit(0);
}

runJob().catch(exitWithError);
