import { EventEmitter, once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { superviseRunner } from '../../src/jobs/supervise-runner';
import { createLogger } from '../../src/logger';

function createRunner() {
  const events = new EventEmitter();
  return { events, promise: once(events, 'stop'), stop: vi.fn(async () => events.emit('stop')) };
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

test.each(['stop', 'worker:getJob:error'])('replaces a runner that emits %s', async (eventName) => {
  const runner = createRunner();
  const startRunner = vi.fn(createRunner).mockReturnValueOnce(runner);
  startSupervision(startRunner);
  await vi.waitUntil(() => runner.events.listenerCount(eventName));

  runner.events.emit(eventName);

  await expectStartCount(startRunner, 2);
});
