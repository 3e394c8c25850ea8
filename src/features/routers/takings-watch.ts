import { readDayNote, renewDayNote } from '@/hotspot/figures/day-note';
import { Listeners } from '@/lib/listeners';
import type { Run } from '@/routeros/command';
import type { Storage } from '@/storage/storage';
import type { DayNote } from '@/storage/tables/day-notes';
import { routers } from '@/storage/tables/routers';

/** Each router's note of its day, for the list. A failure only leaves a figure older, which its card says. */
export class TakingsWatch {
  private notes: ReadonlyMap<string, DayNote | undefined> = new Map();
  private readonly listeners = new Listeners();

  constructor(private readonly storage: Storage) {}

  /** By router id. */
  readonly current = (): ReadonlyMap<string, DayNote | undefined> => this.notes;

  readonly subscribe = this.listeners.subscribe;

  async load(signal: AbortSignal): Promise<void> {
    const notes = new Map<string, DayNote | undefined>();
    for (const { id: routerId } of this.storage.list(routers)) {
      notes.set(routerId, await readDayNote({ storage: this.storage, routerId }).catch(() => undefined));
      if (signal.aborted) return;
    }
    this.show(notes);
  }

  async renew(routerId: string, run: Run): Promise<void> {
    const target = { run, storage: this.storage, routerId };
    const note = await renewDayNote(target, this.notes.get(routerId)).catch(() => undefined);
    if (note) this.show(new Map(this.notes).set(routerId, note));
  }

  /** Figures grow old, and midnight passes, while no router answers. */
  showAgain(): void {
    this.show(new Map(this.notes));
  }

  private show(notes: ReadonlyMap<string, DayNote | undefined>): void {
    this.notes = notes;
    this.listeners.notify();
  }
}
