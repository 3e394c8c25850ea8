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

/** Opens a WebSocket to the relay that served this page. */
export async function openRelayLink(): Promise<WebSocket> {
  try {
    return await dial((token ??= tokenIn(document)));
  } catch {
    // A restarted relay has a new token. Reloading would fetch it too, but would lose the passwords.
    const page = await (await fetch('/')).text();
    token = tokenIn(new DOMParser().parseFromString(page, 'text/html'));
    return dial(token);
  }
}
