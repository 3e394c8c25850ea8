import { greet } from '@/routeros/connection-test/greet';
import type { Endpoint } from '@/routeros/endpoint';
import type { Certificate } from '@/routeros/tls/certificate';
import { readCertificate } from '@/routeros/tls/read-certificate';

/** Brief, since Save must also work far from the router. */
const PATIENCE = { timeoutMs: 3000 };

/** Undefined unless the router's service answers: a hotspot's login page has a certificate too. */
export async function certificateToApprove(endpoint: Endpoint): Promise<Certificate | undefined> {
  try {
    const certificate = await readCertificate(endpoint, PATIENCE);
    await greet(endpoint, PATIENCE);
    return certificate;
  } catch {
    return undefined;
  }
}
