/** Rejects if `promise` is still pending after `timeoutMs`. That does not cancel its operation. */
export function waitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  let timer: NodeJS.Timeout;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
