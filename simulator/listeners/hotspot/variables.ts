import { loginMethods } from '../../core/admission';
import type { Machine, Session } from '../../core/machine';
import { endOf } from '../../core/sessions';
import type { Row } from '../../core/table';
import { formatDuration } from '../../core/time';
import { bytesLeft } from '../../core/usage';

const yesNo = (holds: boolean): string => (holds ? 'yes' : 'no');

function time(name: string, seconds: number): Row {
  const known = Number.isFinite(seconds);
  return { [name]: known ? formatDuration(seconds) : '', [`${name}-secs`]: known ? String(seconds) : '0' };
}

/** What every page is told. `address` is the hotspot's own, and `wanted` is where the visitor was going. */
export function commonVariables(
  machine: Machine,
  host: Row,
  session: Session | undefined,
  { address, wanted }: { address: string; wanted: string },
): Row {
  const methods = loginMethods(machine, host.server);
  const login = `http://${address}/login`;
  return {
    hostname: address,
    'server-address': address,
    'server-name': host.server ?? '',
    'plain-passwd': yesNo(methods.includes('http-pap')),
    'ssl-login': 'no',
    'link-login-only': login,
    'link-login': wanted ? `${login}?dst=${encodeURIComponent(wanted)}` : login,
    'link-orig': wanted,
    'link-status': `http://${address}/status`,
    'link-logout': `http://${address}/logout`,
    username: session?.row.user ?? '',
    ip: host.address ?? '',
    mac: host['mac-address'] ?? '',
    'login-by': session?.row['login-by'] ?? '',
    'logged-in': yesNo(session !== undefined),
    trial: yesNo(methods.includes('trial')),
    ...time('uptime', session ? machine.elapsed - session.startedAt : Infinity),
    ...time('session-time-left', session ? endOf(session) - machine.elapsed : Infinity),
  };
}

/** Only the status and logout pages are told these. */
export function trafficVariables({ quirks }: Machine, { row, upload, download }: Session): Row {
  const left = new Map(bytesLeft(row, upload, download));
  return {
    'bytes-in': String(upload),
    'bytes-out': String(download),
    'remain-bytes-in': String(left.get('limit-bytes-in') ?? '---'),
    'remain-bytes-out': String(left.get('limit-bytes-out') ?? '---'),
    'remain-bytes-total': String(
      left.get('limit-bytes-total') ?? (quirks.noTotalLimit === 'empty' ? '' : '---'),
    ),
  };
}
