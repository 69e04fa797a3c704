import { Tinypool } from 'tinypool';

export interface WorkerRunnerOptions {
  /** The worker module with a `.js` extension: its name in the bundle, which tsx maps to the `.ts` source. */
  moduleUrl: URL;
  /** Starts when the task leaves the queue, and includes loading the module in a new worker. */
  taskTimeoutMs: number;
  /** The limit on queued and running tasks together. */
  maxPendingTaskCount: number;
  /** Replaces the worker after this many tasks. By default there is no limit. */
  maxTaskCountPerWorker?: number;
  /** Ends a worker that had no task for this long. By default the worker stays. */
  idleTimeoutMs?: number;
  /** The worker's environment variables. It inherits none from the server. */
  environment?: Record<string, string>;
}

/** A worker module exports functions that take one argument. Arguments and results must be cloneable. */
type TaskModule<Tasks> = Record<keyof Tasks, (input: never) => unknown>;

export interface WorkerRunner<Tasks extends TaskModule<Tasks>> {
  /** Rejects when the task throws or times out, the worker crashes, or the queue is full. */
  runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  /** Ends the worker and rejects the pending tasks. */
  close(): Promise<void>;
}

/** Runs the exported functions of a module in one worker process, one task at a time. */
export function createWorkerRunner<Tasks extends TaskModule<Tasks>>({
  moduleUrl,
  taskTimeoutMs,
  maxPendingTaskCount,
  maxTaskCountPerWorker = Infinity,
  idleTimeoutMs,
  environment = {},
}: WorkerRunnerOptions): WorkerRunner<Tasks> {
  const pool = new Tinypool({
    // Unlike a thread, a process releases all native memory on exit, and its crash cannot abort the server.
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: idleTimeoutMs === undefined ? 1 : 0,
    maxThreads: 1,
    idleTimeout: idleTimeoutMs,
    env: environment,
  });
  // Emitted when an idle worker exits. No task is affected, and the pool starts another worker.
  pool.on('error', () => undefined);

  // Tasks wait here and not in the pool's queue, so that their timeouts exclude the wait.
  let queueTail: Promise<unknown> = Promise.resolve();
  let pendingTaskCount = 0;
  let finishedTaskCount = 0;
  let isClosed = false;

  async function executeTask<Result>(name: string, input: unknown): Promise<Result> {
    if (isClosed) throw new Error(`Task ${name} was not run: the worker runner is closed`);
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), taskTimeoutMs);
    try {
      return await pool.run(input, { filename: moduleUrl.href, name, signal: controller.signal });
    } catch (cause) {
      const reason = controller.signal.aborted ? `timeout of ${taskTimeoutMs} ms` : (cause as Error).message;
      throw new Error(`Task ${name} failed: ${reason}`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  async function finishTask(): Promise<void> {
    pendingTaskCount -= 1;
    finishedTaskCount += 1;
    if (!isClosed && finishedTaskCount % maxTaskCountPerWorker === 0) await pool.recycleWorkers();
  }

  return {
    async runTask<Result>(name: string, input: unknown): Promise<Result> {
      if (pendingTaskCount >= maxPendingTaskCount) {
        throw new Error(`Task ${name} was not run: ${pendingTaskCount} tasks are pending`);
      }
      pendingTaskCount += 1;
      const result = queueTail.then(() => executeTask<Result>(name, input));
      queueTail = Promise.allSettled([result.finally(finishTask)]);
      return result;
    },

    async close(): Promise<void> {
      isClosed = true;
      await pool.destroy();
    },
  };
}
