import { giveCookie } from '../core/cookies';
import { connectHost, type Device } from '../core/hosts';
import { USERS } from '../core/paths';
import type { Router } from '../core/router';
import { rowAt } from '../core/rows';
import { startSession, transfer } from '../core/sessions';

interface Visit extends Device {
  seconds: number;
  upload: number;
  download: number;
}

/** A session that began before the simulation did, so no hook runs for it. Returns its address. */
export function putOnline(
  { machine }: Router,
  name: string,
  { seconds, upload, download, ...device }: Visit,
): string {
  const host = connectHost(machine, device, seconds + 40);
  const session = startSession(machine, rowAt(machine, USERS, name), host, 'http-chap', seconds);
  giveCookie(machine, session.row, false, '3d');
  transfer(machine, session, upload, download);
  return host.address ?? '';
}
