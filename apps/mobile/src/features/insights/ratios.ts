export function calculateRatio(part: number, total: number): number {
  return total > 0 ? part / total : 0;
}

export function formatPercentage(part: number, total: number): string {
  return total > 0 ? `${Math.round((100 * part) / total)}%` : '–';
}
