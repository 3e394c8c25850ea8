import type { SocketFault } from './types';

/*
 * A browser cannot open TCP connections, so the `hotspot-monitor` command opens them for it.
 * One WebSocket carries one connection, and offers the token as its subprotocol.
 * The page sends a `SocketTarget` and gets a `RelayAnswer`, both as JSON text.
 * After that, binary messages are the connection's bytes.
 */

export const relayPath = '/relay';

/** The served page holds the token in the meta element of this name. */
export const tokenMetaName = 'relay-token';

/** The text message by which the page says that it has no more to write. */
export const endOfWriting = 'end';

/** `peerKey` is in Base64. */
export type RelayAnswer = { fault: SocketFault } | { peerKey?: string; trusted?: boolean };
