import { Buffer } from 'buffer';
import { createInbox } from './inbox';
import { openRelayLink } from './relay-link.web';
import { endOfWriting, type RelayAnswer } from './relay-protocol';
import { SocketError, type Connect, type Socket, type SocketFault } from './types';

function socketOver(link: WebSocket, peerKey?: string, trusted?: boolean): Socket {
  const inbox = createInbox();
  link.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => inbox.onData(new Uint8Array(data));
  link.onclose = () => inbox.onClose();

  function send(message: Uint8Array | string): void {
    if (link.readyState === WebSocket.OPEN) link.send(message as Uint8Array<ArrayBuffer> | string);
  }

  return {
    peerKey: peerKey === undefined ? undefined : Uint8Array.from(Buffer.from(peerKey, 'base64')),
    trusted,
    listen: inbox.listen,
    write: send,
    end: () => send(endOfWriting),
    close() {
      inbox.mute();
      link.close();
    },
  };
}

export const connect: Connect = ({ host, port, tls }, { timeoutMs, signal }) =>
  new Promise((resolve, reject) => {
    if (signal?.aborted) return reject(new SocketError('cancelled'));

    let link: WebSocket | undefined;
    let waiting = true;
    const cancel = (): void => fail('cancelled');
    const deadline = setTimeout(() => fail('timeout'), timeoutMs);
    signal?.addEventListener('abort', cancel);

    function stopWaiting(): void {
      waiting = false;
      clearTimeout(deadline);
      signal?.removeEventListener('abort', cancel);
    }

    function fail(fault: SocketFault): void {
      stopWaiting();
      link?.close();
      reject(new SocketError(fault));
    }

    function askForTarget(opened: WebSocket): void {
      if (!waiting) return opened.close();
      link = opened;
      opened.onclose = () => fail('unreachable');
      opened.onmessage = ({ data }: MessageEvent<string>) => {
        const answer = JSON.parse(data) as RelayAnswer;
        if ('fault' in answer) return fail(answer.fault);
        stopWaiting();
        resolve(socketOver(opened, answer.peerKey, answer.trusted));
      };
      opened.send(JSON.stringify({ host, port, tls }));
    }

    openRelayLink().then(askForTarget, () => fail('unreachable'));
  });
