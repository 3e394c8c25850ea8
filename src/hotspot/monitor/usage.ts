/** The part of a memory or a disk that is taken, from 0 to 100. */
export function usedPercent(free: number, total: number): number {
  return total > 0 ? (Math.max(0, total - free) / total) * 100 : 0;
}
