import { pick } from './pick';

const [HOUR, YEAR] = [3600, 365 * 86_400];

// No error or zone of the phone's matches an error of the router's: two clocks that tell one lie cannot be found out.
const AT_BOOT = ['1970', -72 * HOUR, -3 * HOUR, 9 * HOUR, YEAR];
const JUMPS = [YEAR, -YEAR, 20 * HOUR, -20 * HOUR, HOUR / 2, -HOUR / 2];
const ZONES = [HOUR, -HOUR, 7 * HOUR, -5 * HOUR, 0];
const PHONE_ERRORS = [2 * YEAR, -2 * YEAR, 30 * HOUR, -30 * HOUR, 0];

export const CLOCK_EVENTS = {
  'router starts with a wrong clock'({ site: { router, model } }, choice) {
    model.vouchers.clockWasWrong = true;
    // Without the time service, the scripts come to believe it after six hours.
    const syncAfter = pick(['1h', '1h', undefined], choice);
    const error = pick(AT_BOOT, choice);
    router.powerCut({ clock: error === '1970' ? error : { behind: 0 }, syncAfter });
    if (error !== '1970') router.clock.jump(error);
  },

  "router's clock jumps"({ site: { router, model } }, choice) {
    model.vouchers.clockWasWrong = true;
    if (router.machine.wall > YEAR * 2) router.clock.jump(pick(JUMPS, choice));
  },

  "router's clock is put right": ({ site }) => site.router.clock.sync(),

  'router changes zone'({ site: { router, model } }, choice) {
    router.clock.shiftZone(pick(ZONES, choice) - router.machine.gmtOffset);
    model.zoneChangedAt = router.machine.elapsed;
  },

  "phone's clock jumps": ({ phone }, choice) => void (phone.clockError = pick(PHONE_ERRORS, choice)),

  'phone changes zone': ({ phone }, choice) => void (phone.zone = pick(ZONES, choice)),
};
