import type { Run } from '@/routeros/command';
import type { Login } from '@/routeros/endpoint';
import { accounts, groups } from '@/routeros/menus/accounts';
import { certificates, ipServices } from '@/routeros/menus/services';
import { writeFlag } from '@/routeros/values/scalars';
import { saveRouter } from '@/storage/saved-routers';
import type { SavedRouter } from '@/storage/tables/routers';
import { loggedIn, noteSecuring, savedRouter, type Device, type Securing } from './device';
import { readEncryption } from './encryption';
import { isDeviceAccount } from './own-account';
import { isAdministrator } from './rights';
import type { SecuringOutcome } from './secure-connection';

async function removeRows(run: Run, { account, found, madeCertificate }: Securing): Promise<void> {
  for (const menu of [accounts, groups])
    for (const { id } of await menu.list(run, { name: account })) await menu.remove(run, id);
  const othersNeedIt = (await accounts.list(run)).some(({ name }) => isDeviceAccount(name));
  if (!found || othersNeedIt) return;

  const { service, services, own } = await readEncryption(run);
  // A certificate that someone has put there since is its owner's.
  if (service.certificate === own?.name || service.certificate === found.certificate)
    await ipServices.set(run, service.id, {
      certificate: found.certificate,
      disabled: writeFlag(found.disabled),
    });
  const usedElsewhere = services.some(
    ({ id, certificate }) => id !== service.id && certificate === own?.name,
  );
  if (own && madeCertificate && !usedElsewhere) await certificates.remove(run, own.id);
}

/** Goes back to the old service under this login, which is saved first, and only then clears the router. */
export async function undoSecuring(device: Device, administrator: Login): Promise<SecuringOutcome> {
  const { securing } = savedRouter(device);
  if (!securing) return { kind: 'done' };
  const { username, password } = administrator;
  const way: Partial<SavedRouter> = securing.left
    ? { ...securing.left, useHttps: false, allowSelfSigned: false, pinnedKey: undefined }
    : {};
  return loggedIn(device, way, administrator, async (run) => {
    if (!(await isAdministrator(run, username))) return { kind: 'not-administrator' };
    await saveRouter(device.storage, { ...savedRouter(device), ...way, username }, password);
    await removeRows(run, securing);
    await noteSecuring(device, undefined);
    return { kind: 'done' };
  });
}
