import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';
import { endOfWriting, type RelayAnswer } from '../src/platform/socket/relay-protocol';
import { dial, parseTarget } from './dial';

/** Passes bytes both ways, reading from each side no faster than the other takes them. */
function join(page: WebSocket, peer: Socket): void {
  peer.on('data', (bytes) => {
    peer.pause();
    page.send(bytes, () => peer.resume());
  });
  page.on('message', (message: Buffer, isBinary) => {
    if (!peer.writable) return;
    if (isBinary && !peer.write(message)) page.pause();
    if (!isBinary && message.toString() === endOfWriting) peer.end();
  });
  peer.on('drain', () => page.resume());
  peer.on('finish', () => page.resume());

  page.on('close', () => peer.destroy());
  peer.on('close', () => {
    page.resume();
    page.close();
  });
}

/** Carries one connection for the page, as src/platform/socket/relay-protocol.ts describes. */
export function relay(page: WebSocket): void {
  const answer = (message: RelayAnswer): void => page.send(JSON.stringify(message));

  page.on('error', () => page.terminate());
  page.once('message', (request: Buffer) => {
    const target = parseTarget(request.toString());
    if (target) return join(page, dial(target, answer));
    answer({ fault: 'unreachable' });
    page.close();
  });
}
