import { HOSTS, USERS } from '../core/paths';
import type { Random } from '../core/random';
import type { Router } from '../core/router';
import { transfer } from '../core/sessions';

const MODELS =
  'Galaxy-A14 Galaxy-A05s Redmi-12C TECNO-SPARK-20 Infinix-HOT-30 iPhone OPPO-A58 itel-A70 moto-g24 realme-C55 LAPTOP-7K2Q iPad'.split(
    ' ',
  );
const SECONDS_BETWEEN_ARRIVALS = 40;

export const deviceName = (random: Random): string => random.pick(MODELS);

/**
 * As real time passes, sessions use data and customers come and go. They hold only the vouchers
 * that were unused when this was called, so whatever is made in the app stays as it was made.
 */
export function enliven(router: Router): void {
  const { machine, customers } = router;
  const { random, sessions } = machine;
  const usual = sessions.size;
  const online = new Set([...sessions.values()].map(({ user }) => user.name));
  const waiting = router
    .rows(USERS, { uptime: '0s' })
    .filter(({ name, comment }) => comment?.startsWith('vc') && !online.has(name))
    .map(({ name = '' }) => name);
  const happens = (seconds: number, every: number): boolean => random.between(1, every) <= seconds;

  function leave(): void {
    const { row } = random.pick([...sessions.values()]);
    customers.logout(row['.id'], random.pick(['keepalive timeout', 'keepalive timeout', 'user request']));
    for (const host of machine.table(HOSTS).named(row['mac-address'] ?? ''))
      machine.table(HOSTS).remove(host);
  }

  function arrive(): void {
    const [name = ''] = waiting.splice(random.between(0, waiting.length - 1), 1);
    const device = { mac: random.mac(), hostName: deviceName(random) };
    if (random.chance(15))
      customers.login({ ...device, name: name.slice(0, -1), password: name.slice(0, -1) });
    customers.login({ ...device, name });
  }

  router.onTimePassed = (passed) => {
    const seconds = Math.min(passed, 300);
    for (const session of [...sessions.values()]) {
      const appetite = 1 + (Number(session.row.address?.split('.')[3]) % 7) ** 2;
      const download = seconds * appetite * random.between(1000, 9000);
      transfer(machine, session, Math.round(download / random.between(6, 14)), download);
    }
    if (sessions.size > usual && happens(seconds, SECONDS_BETWEEN_ARRIVALS)) leave();
    if (waiting.length && sessions.size < usual + 6 && happens(seconds, SECONDS_BETWEEN_ARRIVALS)) arrive();
  };
}
