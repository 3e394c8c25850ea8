import { nativeEvents, TcpSockets } from '@test/support/native-sockets';

const EVENTS = ['connect', 'data', 'written', 'end', 'error', 'close'];
const IDS_PER_PHONE = 100_000;
let phones = 0;

/** The faked socket module, for one phone. Each counts its sockets from 0, and so does the test's own client. */
export function createSockets(emit) {
  const first = ++phones * IDS_PER_PHONE;
  const ids = new Set();
  const relays = EVENTS.map((event) => [
    event,
    (details) => ids.has(details.id) && emit(event, { ...details, id: details.id - first }),
  ]);
  for (const [event, relay] of relays) nativeEvents.on(event, relay);
  const methods = Object.entries(TcpSockets).map(([name, method]) => [
    name,
    (id, ...rest) => {
      ids.add(first + id);
      return method(first + id, ...rest);
    },
  ]);
  return {
    module: Object.fromEntries(methods),
    stop() {
      for (const [event, relay] of relays) nativeEvents.off(event, relay);
      ids.forEach((id) => TcpSockets.destroy(id));
    },
  };
}
