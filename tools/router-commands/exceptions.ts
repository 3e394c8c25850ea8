export interface Exception {
  /** Each is `/menu`, `/menu/verb` or `/menu/verb argument`. A menu stands for all that is in it. */
  names: string[];
  /** The app sends it only from this version on, so later lists must have it. Otherwise no list needs to. */
  from?: string;
  /** From this version on it is in a package that the lists lack. */
  splitOff?: string;
  source: string;
}

/** What the lists cannot vouch for: they come from virtual routers, and there is none of RouterOS 6. */
export const EXCEPTIONS: Exception[] = [
  {
    names: ['/login'],
    source: 'Part of the binary protocol, and no menu: manual.mikrotik.com, API',
  },
  {
    names: ['server-dns-names', 'primary-ntp', 'secondary-ntp'].map(
      (name) => `/system/ntp/client/set ${name}`,
    ),
    source: 'Sent only to RouterOS 6: help.mikrotik.com/docs/pages/viewpage.action?pageId=40992869',
  },
  {
    names: ['/interface/wifi'],
    from: '7.13',
    source: 'manual.mikrotik.com, WiFi. Used only where the router lists radios there',
  },
  {
    names: ['/interface/wifiwave2'],
    source: 'The name of /interface/wifi before 7.13, in a package of its own: manual.mikrotik.com, WiFi',
  },
  {
    names: ['/interface/wireless'],
    splitOff: '7.13',
    source: 'manual.mikrotik.com, Wireless. Used only where the router lists radios there',
  },
  {
    names: ['/system/package/apply-changes'],
    from: '7.18',
    source: 'manual.mikrotik.com, Packages. Earlier versions are told to reboot',
  },
  {
    names: ['/ip/service/webserver'],
    from: '7.24',
    source: 'manual.mikrotik.com, Services. Advised only to a router that has REST switched off there',
  },
];
