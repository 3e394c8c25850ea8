import { relayPath, tokenMetaName } from './relay-protocol';

const tokenIn = (page: Document): string =>
  page.querySelector(`meta[name="${tokenMetaName}"]`)?.getAttribute('content') ?? '';

let token: string | undefined;

function dial(offered: string): Promise<WebSocket> {
  return new Promise((resolve, reject) => {
    const link = new WebSocket(`ws://${location.host}${relayPath}`, offered);
    link.binaryType = 'arraybuffer';
    link.onopen = () => resolve(link);
    link.onclose = reject;
  });
}

async function dialAnew(): Promise<WebSocket> {
  try {
    return await dial((token ??= tokenIn(document)));
  } catch {
    // A restarted relay has a new token. Reloading would fetch it too, but would lose the passwords.
    const page = await (await fetch('/')).text();
    token = tokenIn(new DOMParser().parseFromString(page, 'text/html'));
    return dial(token);
  }
}

let spare: WebSocket | undefined;

/** Opens a WebSocket to the relay that served this page. One is kept ready, so that a tap on a router waits for none. */
export async function openRelayLink(): Promise<WebSocket> {
  const ready = spare;
  spare = undefined;
  const link = ready?.readyState === WebSocket.OPEN ? ready : await dialAnew();
  dial(token ?? '').then(
    (next) => (spare ? next.close() : (spare = next)),
    () => undefined,
  );
  return link;
}
