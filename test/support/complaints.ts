import { lastFailedLogin } from '@/hotspot/check/log-lines';
import { lookUp } from '@/hotspot/check/lookup';
import { readTypedCode } from '@/hotspot/check/typed-code';
import { verdictOf } from '@/hotspot/check/verdict';
import { readWhereabouts } from '@/hotspot/check/whereabouts';
import { log } from '@/routeros/menus/log';
import { evidenceOn } from './evidence';
import { routerWithPlan } from './plans';
import { batchOf } from './sample-records';
import { connect } from './simulators';

export const CODE = 'k7m3p2';
export const OLD_PHONE = '02:00:5E:00:00:01';
export const NEW_PHONE = '06:00:5E:00:00:09';

/** A router that runs our scripts, reached through a real client, and what a test asks about its voucher. */
export async function counter(protocol, options = {}) {
  const router = routerWithPlan(options);
  const { simulator, run } = await connect(protocol, { router });
  const find = (text = CODE) => lookUp(run, readTypedCode(text));
  return {
    router,
    run,
    faults: simulator.faults,
    find,
    login: (mac = OLD_PHONE) => router.customers.login({ name: CODE, mac }),
    shown: async () => (await find()).readings[0].user,
    async verdict(text = CODE) {
      const { readings, device } = await find(text);
      const failure = lastFailedLogin(readings[0].user.name, await log.list(run));
      const whereabouts = await readWhereabouts(run, device?.macAddress, failure?.address);
      return verdictOf(readings[0], await evidenceOn(run), {
        device: device?.macAddress,
        failure,
        ...whereabouts,
      });
    },
  };
}

export const kioskBatch = (codes, fields = {}) =>
  batchOf(codes, { createdAt: Date.UTC(2027, 0, 2, 12), seller: 'Kiosk', ...fields });
