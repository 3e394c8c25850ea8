import type { Run } from '@/routeros/command';
import { serviceName } from '@/routeros/connection-test/remedies';
import type { Login } from '@/routeros/endpoint';
import type { SavedRouter } from '@/storage/tables/routers';
import { loggedIn, savedRouter, type Device } from './device';
import { certificateAt, readEncryption, turnOnEncryption, type Encryption } from './encryption';
import { beginSecuring, isDeviceAccount, moveToOwnAccount } from './own-account';
import { isAdministrator } from './rights';

export type SecuringStep = 'certificate' | 'service' | 'trust' | 'account';

export interface SecuringPlan {
  /** Only what is still to do. */
  steps: SecuringStep[];
  /** The encrypted service's port on the router, where a tunnel hides the port that leads to it. */
  forwardedTo?: number;
  /** Whether the saved login is enough. */
  isAdministrator: boolean;
}

/** After any but `done`, the saved router is as it was. */
export type SecuringOutcome =
  { kind: 'done' | 'not-administrator' } | { kind: 'unreachable' | 'other-key'; port: number };

function isForwarded({ protocol, port }: SavedRouter, { services }: Encryption): boolean {
  return services.find(({ name }) => name === serviceName({ protocol, tls: false }))?.port !== port;
}

export async function planSecuring(run: Run, router: SavedRouter): Promise<SecuringPlan> {
  const account: SecuringStep[] = isDeviceAccount(router.username) ? [] : ['account'];
  const plan = { steps: account, isAdministrator: await isAdministrator(run, router.username) };
  if (router.useHttps) return plan;
  const encryption = await readEncryption(run);
  const { service, inUse, own } = encryption;
  const steps: SecuringStep[] = [];
  if (!inUse && !own?.fingerprint) steps.push('certificate');
  if (!inUse || service.disabled) steps.push('service');
  const forwardedTo = isForwarded(router, encryption) ? service.port : undefined;
  return { ...plan, steps: [...steps, 'trust', ...account], forwardedTo };
}

async function encrypt(device: Device, run: Run): Promise<{ fingerprint: string; port: number }> {
  const { port, protocol } = savedRouter(device);
  const encryption = await readEncryption(run);
  const { service, inUse, own } = encryption;
  await beginSecuring(device, {
    left: { port, protocol },
    found: { certificate: inUse?.name ?? 'none', disabled: service.disabled },
    madeCertificate: !inUse && !own,
  });
  return { fingerprint: await turnOnEncryption(run, encryption), port: service.port };
}

/**
 * Nothing that works is taken away, so no step can lock the phone out, and after a cut it can be run again.
 * Encryption comes first, so that the new password never travels in clear text.
 */
export async function secureConnection(
  device: Device,
  administrator: Login,
  forwardedPort?: number,
): Promise<SecuringOutcome> {
  const { host, useHttps } = savedRouter(device);
  const listed = await loggedIn(device, {}, administrator, async (run) => {
    if (!(await isAdministrator(run, administrator.username))) return 'not-administrator';
    return useHttps ? undefined : encrypt(device, run);
  });
  if (listed === 'not-administrator') return { kind: listed };

  let way: Partial<SavedRouter> | undefined;
  if (listed) {
    const port = forwardedPort ?? listed.port;
    const shown = await certificateAt({ host, port });
    if (shown?.fingerprint !== listed.fingerprint) return { kind: shown ? 'other-key' : 'unreachable', port };
    way = { port, protocol: 'api', useHttps: true, allowSelfSigned: true, pinnedKey: shown.keyHash };
  }
  await moveToOwnAccount(device, administrator, way);
  return { kind: 'done' };
}
