import { createRouter } from '@simulator/core';
import { demoClient } from '@/features/demo/demo-client';
import { publishShopPage } from '@/features/login-page/publish-shop-page';
import { planSetUp, setUpHotspot } from '@/hotspot/new-hotspot/set-up';
import { memoryDatabase } from '@/platform/database/memory';
import { RouterError } from '@/routeros/failure';
import { Storage } from '@/storage/storage';
import '@/ui/translations/setup';

export const OWN_PASSWORD = 'mango "roof" $42';
export const GUESTS = 'hotspot-monitor-guests';
export const ANSWERS = {
  wifiName: 'Café "Mango" $5',
  country: 'Kenya',
  port: '',
  blocksSharing: true,
  download: 5e6,
  plans: [{ name: '1 day', validity: 86_400, price: 50_000 }],
};

const NETWORK_MENUS =
  /^\/(interface|ip\/(address|pool|dhcp-server|dhcp-server\/network|firewall\/.*|hotspot|hotspot\/profile)$|ipv6\/firewall)/;

/** Everything that the network's part of set-up may touch, and any timer. An empty field counts as an unset one. */
export function networkOf(router) {
  const shown = (row) =>
    Object.entries(row)
      .filter(([name, value]) => value && value !== 'Latvia' && !/^(\.id|mac-address)$/.test(name))
      .map(([name, value]) => `${name}=${value.replace(/(hotspot-monitor-page).*/, '$1')}`)
      .sort()
      .join(' ');
  const menus = [...router.machine.menus.keys()].filter((menu) => NETWORK_MENUS.test(menu));
  const timers = router.rows('/system/scheduler').filter(({ name }) => name.includes('-undo-'));
  return [
    ...menus.flatMap((menu) => router.rows(menu).map((row) => `${menu} ${shown(row)}`)).sort(),
    ...timers,
  ];
}

/** A phone and its owner, who types the new password into the phone as soon as the Wi-Fi asks for it. */
export async function ownerOf(router, run, hangUp = () => undefined) {
  const database = memoryDatabase();
  const owner = {
    database,
    target: { run, storage: await Storage.open(database), routerId: 'cafe' },
    rejoins: true,
    link: {
      async pause(seconds) {
        router.clock.advance(seconds);
        if (owner.rejoins && router.wifiNetworks().some(({ key }) => key === OWN_PASSWORD))
          router.phone.key = OWN_PASSWORD;
      },
      async logInAfresh() {
        hangUp();
        await run({ menu: '/system/identity', verb: 'print' });
      },
    },
    async setUp(answers = {}) {
      const port = router.wifiNetworks().length > 0 ? '' : 'ether5';
      const plan = await planSetUp(run, { ...ANSWERS, port, ...answers });
      return setUpHotspot(owner.target, plan, {
        ...owner.link,
        password: OWN_PASSWORD,
        publish: publishShopPage,
      });
    },
  };
  return owner;
}

/** A factory router in this process, for tests that need thousands of runs. `cut` may lose a request or its reply. */
export async function factoryRouter(options, cut) {
  const router = createRouter({ site: 'factory', deviceMode: 'advanced', journal: false, ...options });
  const client = demoClient(router);
  const run = async (command, runOptions) => {
    const [loss, { drops }] = [cut(command), router.phone];
    const lost = new RouterError({ kind: 'offline', cause: 'closed' });
    if (loss === 'request' || !router.phone.reaches(8728)) throw lost;
    const rows = await client.run(command, runOptions).catch((error) => {
      throw loss ? lost : error;
    });
    if (loss || drops !== router.phone.drops || !router.phone.reaches(8728)) throw lost;
    return rows;
  };
  return { router, owner: await ownerOf(router, run) };
}
