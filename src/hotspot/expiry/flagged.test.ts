import { SCHEDULER } from '@simulator/core/paths';
import { memoryDatabase } from '@/platform/database/memory';
import { Storage } from '@/storage/storage';
import { DAY_PLAN, phoneTimeOf } from '@test/support/plans';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { paste } from '@test/support/terminal';
import { FLAGGED } from '../setup/device-mode';
import { checkExpiry } from './check';
import { savePlan } from './save-plan';

describe.each(TRANSPORTS)('over %s', (protocol) => {
  async function site(options) {
    const { router, run } = await connect(protocol, { site: 'empty', ...options });
    const target = { run, storage: await Storage.open(memoryDatabase()), routerId: 'cafe' };
    const save = (name) => savePlan(target, { fields: { name }, terms: DAY_PLAN });
    const block = async () => (await checkExpiry(target, phoneTimeOf(router))).monitorBlock;
    return { router, save, block };
  }

  test('a flagged router is its own cause, and its command lets the plan be saved', async () => {
    const { router, save, block } = await site({ flagged: true });
    expect(await save('Day')).toMatchObject({ reason: 'flagged' });
    expect([await block(), router.journal.writes]).toEqual(['flagged', []]);
    paste(router, FLAGGED.commands);
    router.powerCut();
    expect(await save('Day')).toMatchObject({ kind: 'saved' });
  });

  test("a router that does not show its device mode is known by its refusal's words", async () => {
    const { save } = await site({ flagged: true, version: '7.12' });
    expect(await save('Day')).toMatchObject({ reason: 'flagged' });
  });

  test('a monitor that was running before the flag serves new plans too', async () => {
    const { router, save, block } = await site();
    await save('Day');
    router.machine.modeChoices.chosen.flagged = 'true';
    expect(await save('Other')).toMatchObject({ kind: 'saved' });
    expect([await block(), router.rows(SCHEDULER).length]).toEqual([undefined, 1]);
  });
});
