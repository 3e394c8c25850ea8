import type { Run } from '@/routeros/command';
import { addresses } from '@/routeros/menus/addresses';
import { hasIpv6 } from '@/routeros/menus/firewall';
import { bridgePorts } from '@/routeros/menus/ports';
import { serverProfiles, servers } from '@/routeros/menus/servers';
import { disableFasttrack } from '../setup/check-limits';
import { blockSharing, guardNetwork, guardRouter, rejectIpv6 } from '../setup/guest-rules';
import { marked, type Wish } from '../setup/step';
import { GUESTS, type Port, type Subnet, type Survey } from './survey';
import { guestWifi, joinGuests, lockOwnWifi, wifiCountry } from './wifi-wishes';

export interface NetworkAnswers {
  wifiName: string;
  /** Its English name, as routers list it. */
  country: string;
  /** For the customers' access points; empty for none. */
  port: string;
  blocksSharing: boolean;
}

const NAMED = { name: GUESTS };

function guestNetwork({ network, gateway, pool }: Subnet): Wish[] {
  const about = { purpose: 'guest-network', subject: network } as const;
  const key = { comment: marked("customers' network") };
  const address = network.replace(/.*\//, `${gateway}/`);
  return [
    { ...about, menu: '/interface/bridge', key: NAMED, after: { disabled: 'no' } },
    { ...about, menu: addresses.path, key, after: { address, interface: GUESTS } },
    { ...about, menu: '/ip/pool', key: NAMED, after: { ranges: pool } },
    {
      ...about,
      menu: '/ip/dhcp-server/network',
      key,
      after: { address: network, gateway, 'dns-server': gateway },
    },
    {
      ...about,
      menu: '/ip/dhcp-server',
      key: NAMED,
      after: { interface: GUESTS, 'address-pool': GUESTS, 'lease-time': '1h', disabled: 'no' },
    },
    {
      ...about,
      menu: '/ip/firewall/nat',
      key,
      after: { chain: 'srcnat', action: 'masquerade', 'src-address': network },
    },
  ];
}

/** It has no DNS name, which a phone with private DNS could not look up. PAP is for QR codes. */
function hotspot({ gateway }: Subnet): Wish[] {
  const about = { purpose: 'add-server', subject: gateway, key: NAMED } as const;
  const loginBy = 'cookie,http-chap,http-pap,mac-cookie';
  return [
    { ...about, menu: serverProfiles.path, after: { 'hotspot-address': gateway, 'login-by': loginBy } },
    { ...about, menu: servers.path, after: { interface: GUESTS, profile: GUESTS, disabled: 'no' } },
  ];
}

const guestPort = ({ name, isBridged }: Port): Wish =>
  isBridged
    ? {
        purpose: 'guest-port',
        subject: name,
        menu: bridgePorts.path,
        key: { interface: name },
        after: { bridge: GUESTS },
      }
    : joinGuests('guest-port', name, name);

/**
 * Customers get a bridge of their own, so the owner's network never meets the login page. Nobody is let onto it
 * before it is guarded, and what can drop the phone comes last.
 */
export async function networkWishes(run: Run, survey: Survey, answers: NetworkAnswers): Promise<Wish[]> {
  const { radios, ports, subnet } = survey;
  const [withIpv6, fasttrack] = await Promise.all([hasIpv6(run), disableFasttrack(run)]);
  const rules = [
    ...guardRouter(GUESTS, withIpv6),
    ...guardNetwork(GUESTS),
    ...(withIpv6 ? [rejectIpv6(GUESTS)] : []),
    ...(answers.blocksSharing ? [blockSharing(GUESTS)] : []),
  ];
  return [
    ...guestNetwork(subnet),
    ...rules.map((rule) => ({ ...rule, subject: '' })),
    ...fasttrack,
    ...hotspot(subnet),
    ...ports.filter(({ name }) => name === answers.port).map(guestPort),
    ...wifiCountry(radios, answers.country),
    ...guestWifi(radios, answers.wifiName),
    ...lockOwnWifi(radios),
  ];
}
