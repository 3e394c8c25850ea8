import { PPP_PROFILES, PPPOE_SERVERS } from '../core/paths';
import type { Router } from '../core/router';

/** A PPPoE server, the plan `Home`, and `Unpaid`, whose addresses come from a pool of their own. */
export function addPppoe(router: Router): void {
  router.add('/ip/pool', { name: 'homes', ranges: '10.20.0.2-10.20.255.254' });
  router.add('/ip/pool', { name: 'unpaid', ranges: '10.99.0.2-10.99.255.254' });
  const gateway = { 'local-address': '10.20.0.1', 'only-one': 'yes' };
  router.add(PPP_PROFILES, { name: 'Home', ...gateway, 'remote-address': 'homes', 'rate-limit': '2M/10M' });
  router.add(PPP_PROFILES, {
    name: 'Unpaid',
    ...gateway,
    'remote-address': 'unpaid',
    'rate-limit': '64k/64k',
  });
  router.add(PPPOE_SERVERS, { 'service-name': 'homes', interface: 'ether2', disabled: 'no' });
}
