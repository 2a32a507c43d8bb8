/** The four workloads. They are the same for every protocol. */
import { setTimeout as sleep } from 'node:timers/promises';

import { readCpuMs, readMachineCpuMs, readRssKib } from './processStatistics';
import { type ChatProtocol, createTimedPromise, getItem, type SendBody } from './protocol';

const BODY_BYTES = 100;
const MAX_MESSAGE_COUNT = 1_000_000;
const LOGIN_CONCURRENCY = 20;

export interface WorkloadOptions {
  durationSeconds: number;
  warmupSeconds: number;
  pairCount: number;
  memberCount: number;
  idleConnectionCount: number;
  messagesPerSecond: number;
  serverPids: number[];
  postgresPid: number;
}

type Statistics = Record<string, number>;
/** Sends one message and returns the milliseconds until its last recipient has it. */
type Deliver = () => Promise<number>;

export class Workloads {
  private readonly pendingMessages = new Map<
    number,
    { recipientIndexes: Set<number>; resolve: () => void }
  >();
  private sentCount = 0;

  constructor(
    private readonly protocol: ChatProtocol,
    private readonly options: WorkloadOptions,
  ) {}

  async measureThroughput(): Promise<Statistics> {
    const deliveries = await this.connectPairs();
    return this.measureLoad((seconds) => runClosedLoop(deliveries, seconds));
  }

  async measureLatency(): Promise<Statistics> {
    const deliveries = await this.connectPairs();
    return this.measureLoad((seconds) =>
      runOpenLoop(deliveries, this.options.messagesPerSecond, seconds),
    );
  }

  async measureGroup(): Promise<Statistics> {
    const { memberCount } = this.options;
    await this.connectClients(memberCount);
    const sendBody = await this.protocol.openGroup(memberCount);
    const deliver = this.createDelivery(sendBody, listIndexes(memberCount).slice(1));
    return this.measureLoad((seconds) => runClosedLoop([deliver], seconds));
  }

  async measureIdle(): Promise<Statistics> {
    const { serverPids, idleConnectionCount, durationSeconds } = this.options;
    const initialRssKib = sumValues(serverPids.map(readRssKib));
    await this.connectClients(idleConnectionCount);
    await sleep(durationSeconds * 1000);
    const finalRssKib = sumValues(serverPids.map(readRssKib));
    return {
      initial_rss_kib: initialRssKib,
      final_rss_kib: finalRssKib,
      rss_kib_per_connection: (finalRssKib - initialRssKib) / idleConnectionCount,
    };
  }

  private async connectClients(clientCount: number): Promise<void> {
    const indexes = listIndexes(clientCount);
    for (let start = 0; start < clientCount; start += LOGIN_CONCURRENCY) {
      await Promise.all(
        indexes
          .slice(start, start + LOGIN_CONCURRENCY)
          .map((index) =>
            this.protocol.connectClient(index, (number) => this.recordReceipt(index, number)),
          ),
      );
    }
  }

  private async connectPairs(): Promise<Deliver[]> {
    const { pairCount } = this.options;
    await this.connectClients(2 * pairCount);
    return listIndexes(pairCount).map((senderIndex) => {
      const recipientIndex = pairCount + senderIndex;
      const sendBody = this.protocol.openDirectChat(senderIndex, recipientIndex);
      return this.createDelivery(sendBody, [recipientIndex]);
    });
  }

  private recordReceipt(clientIndex: number, messageNumber: number): void {
    const message = this.pendingMessages.get(messageNumber);
    if (message?.recipientIndexes.delete(clientIndex) && message.recipientIndexes.size === 0) {
      this.pendingMessages.delete(messageNumber);
      message.resolve();
    }
  }

  private createDelivery(sendBody: SendBody, recipientIndexes: number[]): Deliver {
    return async () => {
      const number = this.sentCount++;
      if (number >= MAX_MESSAGE_COUNT) throw new Error(`sentCount exceeds ${MAX_MESSAGE_COUNT}`);
      const startTime = performance.now();
      await createTimedPromise<void>(`delivery of message ${number}`, (resolve) => {
        this.pendingMessages.set(number, { recipientIndexes: new Set(recipientIndexes), resolve });
        sendBody(`${number} `.padEnd(BODY_BYTES, 'x'));
      });
      return performance.now() - startTime;
    };
  }

  private readCpu() {
    const { user, system } = process.cpuUsage();
    return {
      server: sumValues(this.options.serverPids.map(readCpuMs)),
      postgres: readCpuMs(this.options.postgresPid),
      generator: (user + system) / 1000,
      machine: readMachineCpuMs(),
    };
  }

  /** Calls `runLoad`, which returns latencies, once to warm up and once to measure. */
  private async measureLoad(runLoad: (seconds: number) => Promise<number[]>): Promise<Statistics> {
    await runLoad(this.options.warmupSeconds);
    await sleep(500);
    const initialCpu = this.readCpu();
    const startTime = performance.now();
    const latencies = await runLoad(this.options.durationSeconds);
    const elapsedMs = performance.now() - startTime;
    const finalCpu = this.readCpu();
    const getCpuMs = (name: keyof typeof finalCpu) => finalCpu[name] - initialCpu[name];
    const systemCpuMs = getCpuMs('server') + getCpuMs('postgres');
    const count = latencies.length;
    latencies.sort((left, right) => left - right);
    return {
      sent_count: this.sentCount,
      message_count: count,
      messages_per_second: (count * 1000) / elapsedMs,
      latency_p50_ms: getItem(latencies, Math.ceil(count * 0.5) - 1),
      latency_p99_ms: getItem(latencies, Math.ceil(count * 0.99) - 1),
      cpu_ms_per_message: systemCpuMs / count,
      server_cpu_ms_per_message: getCpuMs('server') / count,
      postgres_cpu_ms_per_message: getCpuMs('postgres') / count,
      generator_cpu_ms_per_message: getCpuMs('generator') / count,
      other_process_cores: (getCpuMs('machine') - systemCpuMs - getCpuMs('generator')) / elapsedMs,
    };
  }
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function listIndexes(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Keeps one message of each of `deliveries` in flight. */
async function runClosedLoop(deliveries: Deliver[], seconds: number): Promise<number[]> {
  const deadline = performance.now() + seconds * 1000;
  const latencies: number[] = [];
  await Promise.all(
    deliveries.map(async (deliver) => {
      while (performance.now() < deadline) latencies.push(await deliver());
    }),
  );
  return latencies;
}

/** Sends `rate` messages a second, whether or not the earlier ones have arrived. */
async function runOpenLoop(deliveries: Deliver[], rate: number, seconds: number) {
  const startTime = performance.now();
  const latencies: Promise<number>[] = [];
  for (let index = 0; index < rate * seconds; index++) {
    const delayMs = startTime + (index * 1000) / rate - performance.now();
    if (delayMs > 0) await sleep(delayMs);
    latencies.push(getItem(deliveries, index % deliveries.length)());
  }
  return Promise.all(latencies);
}
