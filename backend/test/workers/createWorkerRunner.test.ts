import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createWorkerRunner, type WorkerRunnerOptions } from '../../src/workers/createWorkerRunner';
import type * as sampleWorker from './support/sampleWorker';

const TASK_TIMEOUT_MS = 20_000;

function createRunner(options: Partial<WorkerRunnerOptions> = {}) {
  const runner = createWorkerRunner<typeof sampleWorker>({
    moduleUrl: new URL('./support/sampleWorker.js', import.meta.url),
    taskTimeoutMs: TASK_TIMEOUT_MS,
    maxPendingTaskCount: 10,
    ...options,
  });
  onTestFinished(() => runner.close());
  return { ...runner, getProcessId: () => runner.runTask('getProcessId', undefined) };
}

async function waitForExit(processId: number) {
  // Signal 0 only tests whether the process exists.
  await vi.waitFor(() => expect(() => process.kill(processId, 0)).toThrow('ESRCH'), { timeout: 10_000 });
}

function useFakeTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe('createWorkerRunner', () => {
  it('passes typed arrays to a task and back', async () => {
    const runner = createRunner();

    const result = await runner.runTask('echoInput', Float32Array.of(0.5, 2));

    expect(result).toEqual(Float32Array.of(0.5, 2));
  });

  it('rejects with the message of an error that the task throws', async () => {
    const runner = createRunner();

    const result = runner.runTask('throwError', 'invalid image');

    await expect(result).rejects.toThrow('invalid image');
  });

  it('rejects the task whose worker crashes and runs the next one', async () => {
    const runner = createRunner();

    const crashedResult = runner.runTask('crashProcess', undefined);
    const nextResult = runner.runTask('echoInput', 'next');

    await expect(crashedResult).rejects.toThrow('exited unexpectedly');
    expect(await nextResult).toBe('next');
  });

  it('replaces a worker that exits while idle', async () => {
    const runner = createRunner();
    const firstProcessId = await runner.getProcessId();

    process.kill(firstProcessId, 'SIGKILL');
    await waitForExit(firstProcessId);

    expect(await runner.getProcessId()).not.toBe(firstProcessId);
  });

  it('ends the worker whose task exceeds the timeout', async () => {
    const runner = createRunner();
    const processId = await runner.getProcessId();
    useFakeTimeouts();

    const error = runner.runTask('blockEventLoop', undefined).catch((reason) => reason);
    await vi.advanceTimersByTimeAsync(TASK_TIMEOUT_MS);

    expect((await error).message).toContain('timeout of 20000 ms');
    await waitForExit(processId);
  });

  it('rejects a task above maxPendingTaskCount', async () => {
    const runner = createRunner({ maxPendingTaskCount: 2 });

    const results = await Promise.allSettled([1, 2, 3].map((input) => runner.runTask('echoInput', input)));

    expect(results).toMatchObject([{ value: 1 }, { value: 2 }, { status: 'rejected' }]);
  });

  it('replaces the worker after maxTaskCountPerWorker tasks', async () => {
    const runner = createRunner({ maxTaskCountPerWorker: 2 });

    const [first, second, third] = await Promise.all([1, 2, 3].map(runner.getProcessId));

    expect(second).toBe(first);
    expect(third).not.toBe(first);
  });

  it('ends the worker after idleTimeoutMs and starts another for the next task', async () => {
    const runner = createRunner({ idleTimeoutMs: 60_000 });
    useFakeTimeouts();
    const firstProcessId = await runner.getProcessId();

    await vi.advanceTimersByTimeAsync(60_000);

    await waitForExit(firstProcessId);
    expect(await runner.getProcessId()).not.toBe(firstProcessId);
  });

  it('gives the worker only the listed environment variables', async () => {
    vi.stubEnv('JWT_SECRET', 'server secret');
    const runner = createRunner({ environment: { LISTED: '1' } });

    const values = [
      await runner.runTask('getVariable', 'LISTED'),
      await runner.runTask('getVariable', 'JWT_SECRET'),
    ];

    expect(values).toEqual(['1', undefined]);
  });

  it('rejects pending tasks on close', async () => {
    const runner = createRunner();
    await runner.getProcessId();
    const results = Promise.allSettled([
      runner.runTask('blockEventLoop', undefined),
      runner.runTask('echoInput', 'queued'),
    ]);
    await new Promise(setImmediate);

    await runner.close();

    expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  });

  it('runs a task that was queued behind one that times out', async () => {
    const runner = createRunner();
    await runner.getProcessId();
    useFakeTimeouts();

    const results = Promise.allSettled([
      runner.runTask('blockEventLoop', undefined),
      runner.runTask('echoInput', 'next'),
    ]);
    await vi.advanceTimersByTimeAsync(TASK_TIMEOUT_MS);

    expect(await results).toMatchObject([{ status: 'rejected' }, { value: 'next' }]);
  });
});
