import { EventEmitter } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { superviseRunner } from '../../src/jobs/supervise-runner';
import { createLogger } from '../../src/logger';

function createRunner() {
  return { events: new EventEmitter(), stop: () => Promise.resolve() };
}

function startSupervision(startRunner) {
  const abortController = new AbortController();
  const supervision = superviseRunner(startRunner, createLogger('silent'), abortController.signal);
  onTestFinished(() => {
    abortController.abort();
    return supervision;
  });
}

function expectStartCount(startRunner, startCount) {
  return vi.waitFor(() => expect(startRunner).toHaveBeenCalledTimes(startCount), { timeout: 10_000 });
}

test('tries again when a runner fails to start', async () => {
  const startRunner = vi.fn(createRunner).mockRejectedValueOnce(new Error('Simulated failure'));

  startSupervision(startRunner);

  await expectStartCount(startRunner, 2);
});

test.each(['pool:gracefulShutdown', 'worker:getJob:error'])(
  'replaces a runner that emits %s and never finishes stopping',
  async (eventName) => {
    const runner = { ...createRunner(), stop: () => new Promise(() => {}) };
    const startRunner = vi.fn(createRunner).mockReturnValueOnce(runner);
    startSupervision(startRunner);
    await vi.waitUntil(() => runner.events.listenerCount(eventName));

    runner.events.emit(eventName);

    await expectStartCount(startRunner, 2);
  },
);
