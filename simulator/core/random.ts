/** A seeded generator (a 32-bit linear congruence), so that a site is the same on every run. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed + 1, 2_654_435_761) >>> 0;
  }

  /** A whole number from `low` to `high`, both included. */
  between(low: number, high: number): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return low + Math.floor((this.state / 2 ** 32) * (high - low + 1));
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  pick<T>(items: ArrayLike<T>): T {
    return items[this.between(0, items.length - 1)] as T;
  }

  text(alphabet: string, length: number): string {
    return Array.from({ length }, () => this.pick(alphabet)).join('');
  }

  /** A locally administered address, which no real maker's device has. */
  mac(): string {
    return ['02', ...Array.from({ length: 5 }, () => this.text('0123456789ABCDEF', 2))].join(':');
  }
}
