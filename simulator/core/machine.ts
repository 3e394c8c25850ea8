import type { ModeChoices } from './device-mode';
import type { Home } from './dial-in';
import { Journal, type Via } from './journal';
import type { Menu } from './menu';
import { CURRENT_VERSION, type MachineOptions } from './options';
import { Phone } from './phone';
import { DEFAULT_QUIRKS, type Quirks } from './quirks';
import { Random } from './random';
import { Table, type StoredRow } from './table';
import { DAY, isoDate, namedDate, timeOfDay, toWall } from './time';

export interface Caller {
  name: string;
  policies: ReadonlySet<string>;
  via: Via;
}

export interface Session {
  row: StoredRow;
  user: StoredRow;
  startedAt: number;
  /** When the user's own time runs out, and when the profile's session timeout does. */
  limitAt: number;
  timeoutAt: number;
  upload: number;
  download: number;
  /** The part already added to the user's totals. */
  counted: { seconds: number; upload: number; download: number };
}

/** The whole state of one router. The other modules are functions over it. */
export class Machine {
  readonly version: string;
  readonly quirks: Quirks;
  readonly random: Random;
  readonly journal = new Journal();
  readonly menus = new Map<string, Menu>();
  readonly tables = new Map<string, Table>();
  readonly sessions = new Map<string, Session>();
  readonly homes = new Map<string, Home>();
  readonly cookieExpiry = new Map<StoredRow, number>();
  readonly restLogins = new Map<string, { caller: Caller; account: string; until: number }>();
  readonly modeChoices: ModeChoices = { chosen: {} };
  readonly phone = new Phone(this);
  /** When each scheduler entry that will run early was added. */
  readonly earlyTimers = new WeakMap<object, number>();
  readonly rebootWatchers = new Set<() => void>();
  gmtOffset: number;

  /** Seconds that have really passed, whatever the router's clock says. */
  elapsed = 0;
  bootedAt = -(3 * DAY + 4 * 3600 + 12 * 60);
  boots = 0;
  /** The true wall time when `elapsed` was 0, and how far the router's clock is from it. */
  epoch: number;
  clockError = 0;
  /** When the time service answers: in the past once the clock is synchronised. */
  syncAt = -Infinity;
  /** Set while the disk is full, with the rows that will not survive a reboot. */
  fullDisk?: { refuses: boolean; unsaved: [Table, StoredRow][] };
  nextJob = 0x126;
  beforeStatement?: () => void;

  constructor(readonly options: MachineOptions) {
    this.version = options.version ?? CURRENT_VERSION;
    if (!/^[67]\.\d+/.test(this.version)) throw new Error(`"${this.version}" is not a version such as 7.24`);
    this.quirks = { ...DEFAULT_QUIRKS, ...options.quirks };
    this.random = new Random(options.seed ?? 1);
    this.gmtOffset = options.gmtOffset ?? -new Date().getTimezoneOffset() * 60;
    this.epoch = options.now ? toWall(options.now) : Math.floor(Date.now() / 1000) + this.gmtOffset;
  }

  get wall(): number {
    return this.epoch + this.elapsed + this.clockError;
  }

  get synchronised(): boolean {
    return this.syncAt <= this.elapsed;
  }

  /** The same instant in another zone, or in summer time. */
  changeZone(gmtOffset: number): void {
    this.epoch += gmtOffset - this.gmtOffset;
    this.gmtOffset = gmtOffset;
  }

  atLeast(major: number, minor: number): boolean {
    const [ownMajor = 0, ownMinor = 0] = this.version.split('.').map((part) => parseInt(part, 10));
    return ownMajor > major || (ownMajor === major && ownMinor >= minor);
  }

  date(wall = this.wall): string {
    return this.atLeast(7, 10) ? isoDate(wall) : namedDate(wall);
  }

  dateTime(wall = this.wall): string {
    return `${this.date(wall)} ${timeOfDay(wall)}`;
  }

  table(menu: string): Table {
    const table = this.tables.get(menu);
    if (!table) throw new Error(`This router has no menu ${menu}`);
    return table;
  }

  /** The stored settings of a menu that is one record. */
  settings(menu: string): StoredRow {
    const table = this.table(menu);
    return table.get('*0') ?? table.add({ ...this.menus.get(menu)?.defaults, '.id': '*0' });
  }

  /** The journal, unless it is turned off. */
  get recording(): Journal | undefined {
    return this.options.journal === false ? undefined : this.journal;
  }

  install(menus: Record<string, Menu>): void {
    for (const [path, menu] of Object.entries(menus)) {
      this.menus.set(path, menu);
      this.tables.set(path, new Table(menu.key ?? 'name'));
    }
  }
}
