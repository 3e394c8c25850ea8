import type { SocketListener } from './types';

export interface Inbox extends SocketListener {
  listen(listener: SocketListener): void;
  /** Delivers nothing more. */
  mute(): void;
}

/** Keeps a socket's events until someone listens, and lets none through after the close. */
export function createInbox(): Inbox {
  let listener: SocketListener | undefined;
  let ended = false;
  let muted = false;
  const early: Uint8Array[] = [];

  return {
    onData(bytes) {
      if (ended || muted) return;
      if (listener) listener.onData(bytes);
      else early.push(bytes);
    },
    onClose() {
      if (ended || muted) return;
      ended = true;
      listener?.onClose();
    },
    listen(next) {
      for (const bytes of early.splice(0)) if (!muted) next.onData(bytes);
      listener = next;
      if (ended && !muted) next.onClose();
    },
    mute() {
      muted = true;
    },
  };
}
