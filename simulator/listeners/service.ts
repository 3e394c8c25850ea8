import type { Duplex } from 'node:stream';
import type { Request } from '../core/journal';
import type { Router } from '../core/router';
import type { Fault, Faults } from './faults';
import { workMs, type Cost } from './link';
import type { Network } from './network';
import type { Wire } from './wire';

export const CLIENT_ADDRESS = '127.0.0.1';

export const FRONTS = [
  'router',
  'login-302',
  'login-200',
  'login-404',
  'bypassed-client',
  'rest-off',
  'address-refused',
] as const;
/** What answers on the ports. Behind a login page the API's ports are reset, as for a client not logged in. */
export type Front = (typeof FRONTS)[number];

export interface Connection {
  /** The wire, or TLS over it. */
  stream: Duplex;
  wire: Wire;
  secure: boolean;
  /** False once a change to the router has cut this client off. */
  reachable(): boolean;
}

/** How one protocol words the answers that a fault can call for. */
export interface Exchange {
  request: Request;
  /** Carries the request out. `refusal` is the text to turn it down with instead. */
  perform(refusal?: string): Uint8Array;
  unauthorized(): Uint8Array;
  loginPage(status: number): Uint8Array;
  /** What goes before and after so many bytes of filler. */
  oversized(bytes: number): [Uint8Array, Uint8Array];
}

const MODE_POLL_MS = 50;

const FILLER = Buffer.alloc(65_536, 'x');

/** What the listeners share: the router, the faults, and the router's one processor. */
export class Service {
  front: Front = 'router';
  cost?: Cost;
  private busyUntil = 0;
  private inFlight = 0;
  private readonly timers = new Set<NodeJS.Timeout>();

  constructor(
    readonly router: Router,
    readonly network: Network,
    readonly faults: Faults,
  ) {}

  /** Never resolves once the simulator has closed. */
  wait(ms: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        this.timers.delete(timer);
        resolve();
      }, ms);
      this.timers.add(timer);
    });
  }

  stop(): void {
    this.timers.forEach(clearTimeout);
  }

  /** Counts a request as in flight until its reply has been sent. */
  track(reply: Promise<unknown>): void {
    const { traffic } = this.network;
    traffic.mostInFlight = Math.max(traffic.mostInFlight, ++this.inFlight);
    void reply.finally(() => this.inFlight--);
  }

  async answer(connection: Connection, exchange: Exchange): Promise<void> {
    const { stream, wire } = connection;
    if (!connection.reachable()) return this.cutOff(wire);
    const fault = this.faults.take(exchange.request);
    const { boots } = this.router.machine;
    if (fault?.kind === 'meanwhile') fault.run(exchange.request);
    if (fault?.kind === 'silent') return wire.goSilent();
    if (fault?.kind === 'lost-request' || boots !== this.router.machine.boots) return wire.reset();
    if (fault?.kind === 'oversized')
      return this.flood(stream, fault.bytes, ...exchange.oversized(fault.bytes));

    const { modeChoices } = this.router.machine;
    const earlier = modeChoices.pending;
    let reply = await this.replyTo(exchange, fault);
    if (exchange.request.verb === 'update' && modeChoices.pending && modeChoices.pending !== earlier) {
      await this.awaitButton(wire);
      if (boots === this.router.machine.boots) reply = exchange.perform('update canceled');
    }
    if (fault?.kind === 'late-reply') await (fault.until ?? this.wait(fault.ms ?? 0));
    const lostPower = boots !== this.router.machine.boots && exchange.request.verb !== 'reboot';
    if (lostPower) wire.reset();
    else if (!connection.reachable()) this.cutOff(wire);
    else if (!stream.writable) return;
    else if (fault?.kind === 'cut-reply')
      stream.end(reply.subarray(0, Math.min(fault.atByte, reply.length - 1)));
    else if (fault?.kind !== 'lost-reply') stream.write(reply);
    else if (fault.silently) wire.goSilent();
    else stream.end();
  }

  cutOff(wire: Wire): void {
    if (this.router.quirks.cutOffConnection === 'silent') wire.goSilent();
    else wire.reset();
  }

  /** An update of the device mode is not answered until it lapses. Its confirmation restarts the router. */
  private async awaitButton(wire: Wire): Promise<void> {
    const { machine } = this.router;
    const { pending } = machine.modeChoices;
    const waits = (): boolean => machine.modeChoices.pending === pending && pending?.boots === machine.boots;
    while (pending && waits() && machine.elapsed <= pending.until) {
      if (wire.destroyed && machine.quirks.abandonedModeUpdate === 'cancelled')
        machine.modeChoices.pending = undefined;
      else await this.wait(MODE_POLL_MS);
      this.router.catchUp();
    }
  }

  private async replyTo(exchange: Exchange, fault: Fault | undefined): Promise<Uint8Array> {
    if (fault?.kind === 'unauthorized') return exchange.unauthorized();
    if (fault?.kind === 'login-page') return exchange.loginPage(fault.status ?? 200);
    const startedAt = Math.max(this.busyUntil, performance.now());
    const before = workMs(this.router.journal, this.cost);
    const reply = exchange.perform(fault?.kind === 'refused' ? fault.message : undefined);
    this.busyUntil = startedAt + workMs(this.router.journal, this.cost) - before;
    if (this.busyUntil - performance.now() >= 1) await this.wait(this.busyUntil - performance.now());
    return reply;
  }

  private async flood(stream: Duplex, bytes: number, head: Uint8Array, tail: Uint8Array): Promise<void> {
    const send = (chunk: Uint8Array): Promise<unknown> =>
      new Promise((resolve) =>
        stream.writable ? stream.write(chunk, () => setImmediate(resolve)) : resolve(undefined),
      );
    await send(head);
    for (let left = bytes; left > 0 && stream.writable; left -= FILLER.length)
      await send(FILLER.subarray(0, left));
    await send(tail);
  }
}
