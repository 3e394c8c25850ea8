import https from 'node:https';
import { checkServerIdentity } from 'node:tls';
import { phoneNetwork, route } from '../support/phone-network';

/** The system's HTTPS stack: it checks the chain and the name, and trusts only `phoneNetwork.authorities`. */
export function fetch(address, { method, headers, body, redirect, signal }) {
  return new Promise((resolve, reject) => {
    if (redirect !== 'manual') throw new Error('This request would follow redirects.');
    const url = new URL(address);
    const host = url.hostname.replace(/^\[|\]$/g, '');
    const target = route(host, Number(url.port || 443));
    if (typeof target === 'string') throw new Error(`fetch failed: ${target}`);

    const request = https.request(
      {
        ...target,
        method,
        headers,
        path: url.pathname + url.search,
        agent: false,
        ca: phoneNetwork.authorities,
        checkServerIdentity: (_, certificate) => checkServerIdentity(host, certificate),
      },
      (response) => {
        const chunks = response[Symbol.asyncIterator]();
        resolve({ status: response.statusCode, body: { getReader: () => ({ read: () => chunks.next() }) } });
      },
    );
    const abort = () => request.destroy(new Error('The operation was aborted.'));
    signal.addEventListener('abort', abort);
    request.on('close', () => signal.removeEventListener('abort', abort));
    request.on('error', (error) => reject(new Error(`fetch failed: ${error.message}`)));
    request.end(body);
  });
}
