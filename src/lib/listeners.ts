/** Who to tell when a store changes. `subscribe` has the shape that `useSyncExternalStore` takes. */
export class Listeners {
  private readonly all = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.all.add(listener);
    return () => void this.all.delete(listener);
  };

  notify(): void {
    this.all.forEach((listener) => listener());
  }
}
