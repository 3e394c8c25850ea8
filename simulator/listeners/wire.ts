import type { Socket } from 'node:net';
import { Duplex } from 'node:stream';
import type { Network } from './network';

const SEGMENT_BYTES = 8192;

/** Runs steps in order, each no sooner than its time. */
class Timeline {
  private readonly steps: { at: number; run: () => void }[] = [];
  private timer?: NodeJS.Timeout;

  add(at: number, run: () => void): void {
    this.steps.push({ at, run });
    if (!this.timer) this.drain();
  }

  stop(): void {
    clearTimeout(this.timer);
    this.steps.length = 0;
  }

  private drain(): void {
    this.timer = undefined;
    while (this.steps[0] && this.steps[0].at <= performance.now()) this.steps.shift()?.run();
    if (this.steps[0]) this.timer ??= setTimeout(() => this.drain(), this.steps[0].at - performance.now());
  }
}

/** A client's connection as the router sees it: counted, slowed by the link, and able to go dead. */
export class Wire extends Duplex {
  private silent: boolean;
  private readonly incoming = new Timeline();
  private readonly outgoing = new Timeline();

  constructor(
    private readonly socket: Socket,
    private readonly network: Network,
  ) {
    super({ allowHalfOpen: false });
    this.silent = network.down === 'silent';
    network.wires.add(this);
    network.traffic.connections++;
    // Loopback connects at once, so the handshake's round trip is added to the first bytes.
    const connectedAt = performance.now() + (network.link?.roundTripMs ?? 0);
    socket.on('data', (chunk: Buffer) => {
      if (this.silent) return;
      network.traffic.bytesIn += chunk.length;
      const at = network.link ? network.inbound.arrival(network.link, chunk.length, connectedAt) : 0;
      this.incoming.add(at, () => this.push(chunk));
    });
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      this.outgoing.stop();
      this.incoming.add(0, () => {
        network.wires.delete(this);
        setImmediate(() => this.destroy());
      });
    });
  }

  /** Nothing passes any more, in either direction, and the client is not told. */
  goSilent(): void {
    this.silent = true;
  }

  reset(): void {
    this.incoming.stop();
    this.outgoing.stop();
    this.silent = true;
    if (this.socket.writableEnded) this.socket.destroy();
    else if (!this.socket.destroyed) this.socket.resetAndDestroy();
    this.destroy();
  }

  override _read(): void {}

  override _write(chunk: Buffer, _encoding: string, done: () => void): void {
    if (this.silent || this.socket.destroyed) return done();
    const { link, outbound, traffic } = this.network;
    traffic.bytesOut += chunk.length;
    if (!link) return void this.socket.write(chunk, () => done());
    for (let start = 0; start < chunk.length; start += SEGMENT_BYTES) {
      const segment = chunk.subarray(start, start + SEGMENT_BYTES);
      this.outgoing.add(outbound.arrival(link, segment.length), () => this.socket.write(segment));
    }
    done();
  }

  override _final(done: () => void): void {
    this.hangUp();
    done();
  }

  override _destroy(_error: Error | null, done: () => void): void {
    this.hangUp();
    done();
  }

  private hangUp(): void {
    if (!this.silent) this.outgoing.add(0, () => this.socket.end());
  }
}
