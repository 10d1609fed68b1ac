/** Waits for concurrent `requests` and counts them by error code, or as `succeeded`. */
export async function countOutcomes(requests) {
  const counts = {};
  for (const result of await Promise.allSettled(requests)) {
    const outcome = result.status === 'fulfilled' ? 'succeeded' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
