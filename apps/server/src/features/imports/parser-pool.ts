import { fork, type ChildProcess } from 'node:child_process';
import { ApiError } from '@salon/api/errors';
import { MINUTE_MS, SECOND_MS } from '@salon/domain/duration';
import type { FileFormats, ParserResponse } from './parser-process';

const MAX_PROCESS_COUNT = 4;
const MAX_HEAP_MB = 512;
const PARSE_TIMEOUT_MS = 30 * SECOND_MS;
const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * Parses uploads in child processes, so that a large or hostile file can neither block the event loop nor exhaust the
 * server's memory. A business uses one process at a time.
 */
export class ParserPool {
  private readonly lastTaskByBusinessId = new Map<string, Promise<unknown>>();
  /** Kept because a preview is usually followed by another preview or by the import. */
  private idleProcess: { child: ChildProcess; timer: NodeJS.Timeout } | undefined;

  async parseFile<Format extends keyof FileFormats>(
    businessId: string,
    format: Format,
    input: FileFormats[Format]['input'],
  ): Promise<FileFormats[Format]['result']> {
    const previousTask = this.lastTaskByBusinessId.get(businessId);
    if (!previousTask && this.lastTaskByBusinessId.size >= MAX_PROCESS_COUNT) {
      throw new ApiError('rate_limited', `The server is parsing its limit of ${MAX_PROCESS_COUNT} files`);
    }

    const task = Promise.allSettled([previousTask]).then(async () => {
      const child = this.acquireProcess();
      const response = await sendRequest(child, { format, input });
      this.releaseProcess(child);
      return response;
    });
    this.lastTaskByBusinessId.set(businessId, task);

    const response = await task.finally(() => {
      if (this.lastTaskByBusinessId.get(businessId) === task) this.lastTaskByBusinessId.delete(businessId);
    });
    if ('error' in response) throw new ApiError(response.error.code, response.error.message, response.error.fields);
    return response.result;
  }

  private acquireProcess(): ChildProcess {
    const { child, timer } = this.idleProcess ?? {};
    clearTimeout(timer);
    this.idleProcess = undefined;
    return child?.connected ? child : startProcess();
  }

  private releaseProcess(child: ChildProcess): void {
    if (this.idleProcess) return child.disconnect();

    const timer = setTimeout(() => child.connected && child.disconnect(), IDLE_TIMEOUT_MS).unref();
    this.idleProcess = { child, timer };
  }
}

function startProcess(): ChildProcess {
  const child = fork(new URL('parser-process.ts', import.meta.url), {
    execArgv: ['--import=tsx', `--max-old-space-size=${MAX_HEAP_MB}`],
    serialization: 'advanced',
  });
  // An idle process must not keep the server from exiting.
  child.unref();
  child.channel?.unref();
  return child;
}

function sendRequest(child: ChildProcess, request: object): Promise<ParserResponse> {
  const timer = setTimeout(() => child.kill('SIGKILL'), PARSE_TIMEOUT_MS);
  return new Promise<ParserResponse>((resolve, reject) => {
    child.on('message', resolve);
    child.on('error', reject);
    child.on('exit', (exitCode) => reject(createExitError(exitCode)));
    child.send(request);
  }).finally(() => {
    clearTimeout(timer);
    child.removeAllListeners('message').removeAllListeners('error').removeAllListeners('exit');
  });
}

/** `exitCode` is `null` after a signal, which is how both the timeout and V8's heap limit end the process. */
function createExitError(exitCode: number | null): Error {
  return exitCode === null
    ? new ApiError('file_too_large', `file exceeds the parsing limit of ${PARSE_TIMEOUT_MS} ms or ${MAX_HEAP_MB} MB`)
    : new Error(`The parser process exited with code ${exitCode}`);
}
