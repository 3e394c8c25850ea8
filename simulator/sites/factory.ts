import { FILES, FILTER, IPV6_FILTER, NAT, SERVER_PROFILES, SERVERS } from '../core/paths';
import { radioPackage, SECURITY_PROFILES, wifiPath, WIRELESS } from '../core/radios';
import type { Router } from '../core/router';

const STICKER_KEY = 'sample-Wifi-4417';
const SSID = 'MikroTik-4A17C2';
const PORTS = ['ether2', 'ether3', 'ether4', 'ether5'];

const KNOWN = { 'connection-state': 'established,related,untracked' };
const INVALID = { action: 'drop', 'connection-state': 'invalid', comment: 'defconf: drop invalid' };
const ACCEPT_KNOWN = { ...KNOWN, action: 'accept', comment: 'defconf: accept established,related,untracked' };
const NOT_LAN = {
  action: 'drop',
  'in-interface-list': '!LAN',
  comment: 'defconf: drop all not coming from LAN',
};

function addFirewall(router: Router): void {
  const input = [ACCEPT_KNOWN, INVALID, { protocol: 'icmp', comment: 'defconf: accept ICMP' }, NOT_LAN];
  const forward = [
    {
      action: 'fasttrack-connection',
      'connection-state': 'established,related',
      comment: 'defconf: fasttrack',
    },
    ACCEPT_KNOWN,
    INVALID,
    {
      action: 'drop',
      'connection-state': 'new',
      'in-interface-list': 'WAN',
      comment: 'defconf: drop all from WAN',
    },
  ];
  for (const rule of input) router.add(FILTER, { chain: 'input', ...rule });
  for (const rule of forward) router.add(FILTER, { chain: 'forward', ...rule });
  const masquerade = { action: 'masquerade', 'out-interface-list': 'WAN', comment: 'defconf: masquerade' };
  router.add(NAT, { chain: 'srcnat', ...masquerade });
  // On RouterOS 6, switching the IPv6 package on adds no rules.
  for (const chain of router.machine.atLeast(7, 0) ? ['input', 'forward'] : [])
    for (const rule of [ACCEPT_KNOWN, INVALID, NOT_LAN]) router.add(IPV6_FILTER, { chain, ...rule });
}

/** Older boards come with an open network, and newer ones with the key on their sticker. */
function addRadios(router: Router): string[] {
  const { machine } = router;
  const kind = radioPackage(machine);
  if (kind === 'none') return [];
  if (kind === 'wireless') router.add(SECURITY_PROFILES, { '.id': '*0', name: 'default', default: 'true' });
  const [menu, prefix, values] =
    kind === 'wireless'
      ? [
          WIRELESS,
          'wlan',
          { mode: 'ap-bridge', ssid: SSID, country: 'etsi', 'frequency-mode': 'regulatory-domain' },
        ]
      : [
          wifiPath(machine),
          'wifi',
          {
            'configuration.mode': 'ap',
            'configuration.ssid': SSID,
            'security.authentication-types': 'wpa2-psk,wpa3-psk',
            'security.passphrase': STICKER_KEY,
          },
        ];
  return [1, 2].map((number) => {
    const name = prefix + number;
    router.set(menu, router.add(menu, { name, 'default-name': name, ...values }), { disabled: 'no' });
    return name;
  });
}

/** A home router as it leaves its box, plugged into a modem, with the phone on its Wi-Fi or its second port. */
export function seedFactorySite(router: Router): void {
  const { machine } = router;
  for (const menu of [SERVERS, '/ip/pool']) machine.table(menu).clear();
  router.remove(SERVER_PROFILES, 'hsprof1');
  router.remove('/interface', 'wlan1');
  const files = machine.table(FILES);
  for (const file of files.all()) if (file.name !== 'flash') files.remove(file);
  router.set('/system/ntp/client', '', { enabled: 'no', servers: undefined, 'server-dns-names': undefined });
  if (machine.atLeast(7, 17) && !machine.options.deviceMode)
    machine.modeChoices.chosen = { mode: 'home', hotspot: 'false', scheduler: 'false', fetch: 'false' };

  const comment = 'defconf';
  for (const name of PORTS.slice(1))
    router.add('/interface', { name, type: 'ether', running: 'false', 'mac-address': machine.random.mac() });
  const radios = addRadios(router);
  for (const name of [...PORTS.slice(1), ...radios])
    router.add('/interface/bridge/port', { bridge: 'bridge', interface: name, comment });
  for (const [list, name] of Object.entries({ WAN: 'ether1', LAN: 'bridge' })) {
    router.add('/interface/list', { name: list, comment });
    router.add('/interface/list/member', { list, interface: name, comment });
  }
  router.set('/ip/address', '*1', { address: '192.168.88.1/24', network: '192.168.88.0', comment });
  router.add('/ip/pool', { name: 'default-dhcp', ranges: '192.168.88.10-192.168.88.254' });
  router.add('/ip/dhcp-server', {
    name: 'defconf',
    interface: 'bridge',
    'address-pool': 'default-dhcp',
    disabled: 'no',
  });
  router.add('/ip/dhcp-server/network', { address: '192.168.88.0/24', gateway: '192.168.88.1', comment });
  addFirewall(router);
  Object.assign(router.phone, { on: radios[0] ?? PORTS[0], key: STICKER_KEY });
}
