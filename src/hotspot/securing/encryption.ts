import { sleep } from '@/lib/sleep';
import type { Run } from '@/routeros/command';
import { failedWith, RouterError, type Failure } from '@/routeros/failure';
import { APP_NAME } from '@/routeros/menus/access';
import { certificates, ipServices, type IpService, type RouterCertificate } from '@/routeros/menus/services';
import type { Certificate } from '@/routeros/tls/certificate';
import { readCertificate } from '@/routeros/tls/read-certificate';

/** The encrypted API: RouterOS 6 has it too, a hotspot does not take over its port, and it opens no web page. */
export interface Encryption {
  service: IpService;
  services: IpService[];
  /** The certificate that the service has. It may be the owner's, and is never replaced. */
  inUse: RouterCertificate | undefined;
  /** Ours, which a run that was cut off may have left unsigned. */
  own: RouterCertificate | undefined;
}

const PAUSE_MS = 500;
/** A small board needs minutes to sign. */
const SIGNING_TRIES = 600;
const SETTLING_TRIES = 4;

export async function readEncryption(run: Run): Promise<Encryption> {
  const [services, all] = await Promise.all([ipServices.list(run), certificates.list(run)]);
  const service = services.find(({ name }) => name === 'api-ssl');
  if (!service) throw new RouterError({ kind: 'unsupported', detail: 'api-ssl' });
  const named = (wanted: string): RouterCertificate | undefined => all.find(({ name }) => name === wanted);
  return { service, services, inUse: named(service.certificate), own: named(APP_NAME) };
}

async function patiently<Result>(
  tries: number,
  passing: Failure['kind'][],
  attempt: () => Promise<Result>,
): Promise<Result> {
  for (let left = tries; ; left--) {
    try {
      return await attempt();
    } catch (error) {
      if (left <= 1 || !failedWith(error, ...passing)) throw error;
      await sleep(PAUSE_MS);
    }
  }
}

async function signedFingerprint(run: Run, own: RouterCertificate | undefined): Promise<string> {
  if (own?.fingerprint) return own.fingerprint;
  const template = { name: APP_NAME, 'common-name': APP_NAME, 'key-size': '2048', 'days-valid': '3650' };
  const number = own?.id ?? (await certificates.add(run, template));
  await run({ menu: certificates.path, verb: 'sign', args: { number } }, { long: true }).catch(
    (error: unknown) => {
      // Signing outlasts REST's minute, and may still be under way from a run that was cut off.
      if (!failedWith(error, 'timeout') && !(own && failedWith(error, 'refused'))) throw error;
    },
  );
  return patiently(SIGNING_TRIES, ['not-found'], async () => {
    const fingerprint = (await certificates.get(run, number))?.fingerprint;
    if (!fingerprint) throw new RouterError({ kind: 'not-found' });
    return fingerprint;
  });
}

/** Resolves with the fingerprint that the router lists for the service's certificate. */
export async function turnOnEncryption(run: Run, { service, inUse, own }: Encryption): Promise<string> {
  const fingerprint = inUse?.fingerprint ?? (await signedFingerprint(run, own));
  const args = { ...(!inUse && { certificate: APP_NAME }), ...(service.disabled && { disabled: 'no' }) };
  // A certificate that was just signed may be refused at first.
  await patiently(SETTLING_TRIES, ['refused'], () => ipServices.set(run, service.id, args));
  return fingerprint;
}

/** Undefined if nothing answers there with a certificate, even after the service has had time to start. */
export function certificateAt(address: { host: string; port: number }): Promise<Certificate | undefined> {
  return patiently(SETTLING_TRIES, ['certificate'], () => readCertificate(address)).catch(() => undefined);
}
