import { startSimulator } from '@simulator/listeners';
import { addPppoe } from '@simulator/sites/pppoe';
import { NO_TERMS } from '@/hotspot/plan';
import { onLoginScript } from '@/hotspot/scripts/on-login';
import { pick } from '../pick';
import { Scene } from '../scene';
import { MONITOR, SCHEDULER, START, TIME_LIMIT, VALIDITY } from '../site';
import { PROFILES } from '../vouchers';
import { Notebook } from './notebook';

export const PLAN = 'Day';
export const SELLERS = ['Kiosk', 'Warung "Sari"'];

/** One router with a plan for vouchers, and one for each kind of member. */
export async function openShop({ setup, quirks }) {
  const [protocol, version] = setup.split(' ');
  const simulator = await startSimulator({
    ...{ site: 'empty', version, now: START, gmtOffset: 0 },
    quirks: Object.fromEntries(quirks),
  });
  const { router, host, ports, login } = simulator;
  const terms = { price: 4_000_000, sellingPrice: 5_000_000, validity: VALIDITY, timeLimit: TIME_LIMIT };
  router.add(PROFILES, {
    name: PLAN,
    'on-login': onLoginScript({ ...NO_TERMS, ...terms, onExpiry: 'keep' }),
  });
  router.add(PROFILES, { name: 'Home' });
  addPppoe(router);
  router.add(SCHEDULER, { ...MONITOR, policy: 'read,write' });
  router.clock.advance(60);
  const endpoint = { host, port: protocol === 'api' ? ports.api : ports.http, protocol, tls: false };
  return { id: 'shop', simulator, router, model: new Notebook(router), endpoint, login };
}

/** The notebook judges when the schedule is over, and what happens meanwhile is a whole step on the other phone. */
export class ShopScene extends Scene {
  constructor(world, { faults = [], ...step }, meanwhile) {
    // The link is shared, so these faults wait until the other phone has had its own.
    super(world, world.sites[0], { ...step, faults: meanwhile ? [] : faults });
    Object.assign(this, { who: step.phone, meanwhile, faults });
  }

  async confirm() {
    const { meanwhile, world, phone } = this;
    this.meanwhile = undefined;
    if (!meanwhile) return;
    await meanwhile();
    world.control.pickUp(phone);
    this.arm(this.faults);
  }

  onOtherPhone() {
    return new ShopScene(this.world, { phone: 1 - this.who });
  }

  /** An amount that no other payment has, and how it is paid. */
  newPayment(choice) {
    const tender = pick(['cash', 'transfer', 'cash'], choice);
    return { amount: 1_000_000 + 1000 * ++this.world.serial, tender, tenders: [tender], phone: this.who };
  }

  judge() {}
}
