import type { Request } from '../core/journal';
import type { Network } from './network';

export type FaultKind =
  /** The request is carried out, then the connection closes (or goes silent) in place of the reply. */
  | { kind: 'lost-reply'; silently?: boolean }
  /** The connection is reset before the request is carried out. */
  | { kind: 'lost-request' }
  /** The request is carried out; the connection closes after so many bytes of the reply, never all. */
  | { kind: 'cut-reply'; atByte: number }
  /** The request is not carried out, and its connection never speaks again. */
  | { kind: 'silent' }
  /** The request is carried out, and its reply waits so long, or until the promise settles. */
  | { kind: 'late-reply'; ms?: number; until?: Promise<unknown> }
  /** A 401, or on the binary API a refused login or `!fatal`, whatever the credentials. */
  | { kind: 'unauthorized' }
  | { kind: 'login-page'; status?: 200 | 302 | 404 }
  /** A reply that goes on for so many bytes: one JSON string, or one API word. */
  | { kind: 'oversized'; bytes: number }
  /** The router turns the command down with this text. */
  | { kind: 'refused'; message: string }
  /** Runs just before the request does: a second phone's edit, a login, a reboot. */
  | { kind: 'meanwhile'; run: (request: Request) => void };

export type Fault = FaultKind & {
  /** Which requests count; all but the API's login when left out. A REST `PUT` is the verb `add`. */
  match?: { menu?: string; verb?: string } | ((request: Request) => boolean);
  /** Strikes the nth request that counts, from 1. */
  nth?: number;
  /** And so many in a row from there; `Infinity` until cleared. */
  times?: number;
};

function counts({ match }: Fault, request: Request): boolean {
  if (typeof match === 'function') return match(request);
  if (request.verb === 'login' && match?.verb !== 'login') return false;
  return (match?.menu ?? request.menu) === request.menu && (match?.verb ?? request.verb) === request.verb;
}

export class Faults {
  private armed: { fault: Fault; seen: number; struck: number }[] = [];

  constructor(private readonly network: Network) {}

  /** The result says how often the fault has struck. */
  add(fault: Fault): { readonly struck: number } {
    const entry = { fault, seen: 0, struck: 0 };
    this.armed.push(entry);
    return entry;
  }

  /** Every connection, open or new, is reset or goes silent. */
  linkDown(how: 'reset' | 'silent' = 'reset'): void {
    this.network.down = how;
    for (const wire of this.network.wires) {
      if (how === 'reset') wire.reset();
      else wire.goSilent();
    }
  }

  /** New connections work again. Those that went silent are reset. */
  linkUp(): void {
    if (this.network.down) this.dropConnections();
    this.network.down = undefined;
  }

  dropConnections(): void {
    for (const wire of this.network.wires) wire.reset();
  }

  clear(): void {
    this.armed = [];
    this.linkUp();
  }

  /** The fault, if any, that strikes this request. */
  take(request: Request): Fault | undefined {
    const due = this.armed.filter(
      (entry) =>
        counts(entry.fault, request) &&
        ++entry.seen >= (entry.fault.nth ?? 1) &&
        entry.struck < (entry.fault.times ?? 1),
    )[0];
    if (due) due.struck++;
    return due?.fault;
  }
}
