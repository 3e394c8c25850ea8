import { Listeners } from '@/lib/listeners';
import type { HotspotUser } from '@/routeros/menus/users';

/** Each showing starts the list's drawing afresh, and a slow phone must have time to finish one. */
const SHOW_EVERY_MS = 1500;

/** The users so far, during the first read of the table. */
export class Arrivals {
  private users: readonly HotspotUser[] | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Listeners();

  readonly current = (): readonly HotspotUser[] | undefined => this.users;

  readonly subscribe = this.listeners.subscribe;

  offer(soFar: () => HotspotUser[], last: boolean): void {
    if (this.timer && !last) return;
    this.stop();
    this.timer = setTimeout(() => this.show(soFar()), this.users && !last ? SHOW_EVERY_MS : 0);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  show(users: readonly HotspotUser[] | undefined): void {
    this.stop();
    this.users = users;
    this.listeners.notify();
  }
}
