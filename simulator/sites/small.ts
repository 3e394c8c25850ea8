import { logHotspot } from '../core/log';
import { PROFILES, USERS } from '../core/paths';
import type { Router } from '../core/router';
import { putOnline } from './online';

/** One plan, an unused, a spent and an online voucher, a member of staff, and a short log. */
export function seedSmallSite(router: Router): void {
  router.add(PROFILES, { name: '1h', 'rate-limit': '512k/2M', 'session-timeout': '1h' });
  const voucher = (name: string): Record<string, string> => ({
    name,
    password: name,
    profile: '1h',
    'limit-uptime': '1h',
    comment: 'vc:b1',
  });
  router.add(USERS, voucher('B482913'));
  router.add(USERS, { ...voucher('B771204'), uptime: '1h', 'bytes-in': '8120331', 'bytes-out': '154002817' });
  router.add(USERS, voucher('B305518'));
  router.add(USERS, { name: 'staff', password: 'counter-42', comment: 'Front desk' });
  const device = { mac: '02:00:00:00:00:17', address: '10.5.50.2', hostName: 'Galaxy-A14' };
  putOnline(router, 'B482913', { ...device, seconds: 750, upload: 1_048_576, download: 20_971_520 });

  router.log('system,info', 'router rebooted');
  logHotspot(
    router.machine,
    'B771204',
    '10.5.50.3',
    'logged out: session timeout',
    router.quirks.logoutAccountTopic,
  );
  router.log('system,error,critical', 'login failure for user root from 203.0.113.7 via ssh');
  router.log('dhcp,warning', 'dhcp1 offering lease 10.5.50.4 for 02:00:00:00:00:31 without success');
  router.log('hotspot,info,debug', 'B000000 (10.5.50.4): login failed: invalid username or password');
  router.log('hotspot,info,debug', 'B482913 (10.5.50.2): trying to log in by http-chap');
  router.log('hotspot,account,info,debug', 'B482913 (10.5.50.2): logged in');
}
