import type { Row } from './table';

export interface Request {
  /** Such as `/ip/hotspot/user`; empty for `execute`. */
  menu: string;
  verb: string;
  /** The rows to act on are in `.id`, separated by commas. */
  args?: Readonly<Row>;
  /** Query words, without the binary API's leading `?`. */
  query?: readonly string[];
  proplist?: readonly string[];
}

export interface Reply {
  rows: Row[];
  ret?: string;
}

export type Via = 'rest-api' | 'api' | 'local' | 'script';

/** What a router was asked and what it did, for tests and the benchmark. Seeding leaves no trace. */
export class Journal {
  requests: (Request & { user: string; via: Via })[] = [];
  /** Changes made by commands and scripts. */
  writes: { menu: string; verb: string; id?: string; name?: string; user: string; via: Via }[] = [];
  /** Logins to the router itself. */
  logins: { user: string; via: Via; ok: boolean }[] = [];
  /** Logins to the hotspot that were let in. */
  customerLogins: { name: string; mac: string; time: string }[] = [];
  rowsWritten = 0;
  rowsPrinted = 0;
  fieldsPrinted = 0;

  clear(): void {
    Object.assign(this, new Journal());
  }
}
