import { OTHER_QUIRKS } from '@simulator/core';
import { Storage } from '@/storage/storage';
import { factoryRouter, networkOf } from '@test/support/new-hotspot';
import { scriptErrors } from '@test/support/plans';
import { checkHotspot } from '../setup/check-hotspot';

// There is no screen to keep smooth, and each turn of the event loop would be paid thousands of times.
jest.mock('@/lib/in-slices', () => ({
  ...jest.requireActual('@/lib/in-slices'),
  yieldToScreen: async () => undefined,
}));
jest.setTimeout(300_000);

const DONE = { kind: 'done', published: true, refused: [] };

/** A whole set-up, and each way to cut it. For a read it makes no difference which half is lost. */
async function rehearse(options, answers) {
  const cuts = [];
  let nth = 0;
  const { router, owner } = await factoryRouter(options, ({ menu, verb }) => {
    nth++;
    for (const loss of verb === 'print' ? ['request'] : ['request', 'reply'])
      cuts.push({ nth, loss, menu, verb });
  });
  const before = networkOf(router);
  expect(await owner.setUp(answers)).toEqual(DONE);
  return { cuts, before, whole: networkOf(router) };
}

/** From the cut on the link is down, until `link.isDown` is cleared. */
async function cutAt(options, { nth, loss }) {
  const link = { sent: 0, isDown: false };
  const place = await factoryRouter(options, () => {
    if (++link.sent !== nth) return link.isDown ? 'request' : undefined;
    link.isDown = true;
    return loss;
  });
  return { ...place, link, pause: place.owner.link.pause };
}

/** Before the timer starts, the owner presses the button again. */
async function resume(options, cut, answers) {
  const { router, owner, link, pause } = await cutAt(options, cut);
  owner.link.pause = (seconds) => ((link.isDown = false), pause(seconds));
  const outcome = await owner.setUp(answers).catch(() => ((link.isDown = false), owner.setUp(answers)));
  return { router, outcome };
}

const restart = async (owner) =>
  void (owner.target = { ...owner.target, storage: await Storage.open(owner.database) });

test.each(['6.49', '7.24'])(
  'on %s, a cut at any request of making the plans leaves each made once',
  async (version) => {
    const options = { version, radio: 'none' };
    const { cuts, whole } = await rehearse(options);
    const made = cuts.findLastIndex(
      ({ menu, verb }) => menu === '/ip/hotspot/user/profile' && verb === 'add',
    );
    expect(made).toBeGreaterThan(50);
    for (const cut of cuts.slice(0, made + 1)) {
      const { router, outcome } = await resume(options, cut);
      const names = ['/ip/hotspot/user/profile', '/ip/hotspot/user'].flatMap((menu) =>
        router.rows(menu).map(({ name }) => name),
      );
      expect([cut, outcome, networkOf(router), names]).toEqual([
        cut,
        DONE,
        whole,
        ['default', '1 day', 'default-trial'],
      ]);
    }
  },
);

describe.each([
  ['6.49', 'wireless', OTHER_QUIRKS],
  ['6.49', 'none', {}],
  ['7.12', 'wifi', {}],
  ['7.24', 'wifi', OTHER_QUIRKS],
  ['7.24', 'wireless', {}],
  ['7.24', 'none', OTHER_QUIRKS],
])('on %s with radio %s', (version, radio, quirks) => {
  const options = { version, radio, quirks };
  const answers = { plans: [] };
  let cuts, before, whole;
  beforeAll(async () => void ({ cuts, before, whole } = await rehearse(options, answers)));

  test('a link that breaks at any request, and comes back, lets set-up finish', async () => {
    expect(cuts.length).toBeGreaterThan(100);
    for (const cut of cuts) {
      const { router, outcome } = await resume(options, cut, answers);
      expect([cut, outcome, networkOf(router)]).toEqual([cut, DONE, whole]);
    }
  });

  // Between them these leave every state that a cut can leave the router in.
  test('a phone that dies after any write leaves all or nothing, and can start again', async () => {
    const writes = cuts.filter(({ loss }) => loss === 'reply');
    for (const [index, cut] of writes.entries()) {
      const { router, owner, link, pause } = await cutAt(options, cut);
      owner.link.pause = (seconds) => (link.isDown ? Promise.reject(new Error('dead')) : pause(seconds));
      await expect(owner.setUp(answers)).rejects.toThrow(/dead|offline/);
      const isLast = cut === writes.at(-1);
      link.isDown = false;
      await pause(0);
      expect([cut, (await checkHotspot(owner.target.run)).length === 0]).toEqual([cut, isLast]);

      if (index % 2 === 0) router.powerCut();
      router.clock.advance('12m');
      expect([cut, networkOf(router), scriptErrors(router)]).toEqual([cut, isLast ? whole : before, []]);
      await restart(owner);
      expect([cut, await owner.setUp(answers), networkOf(router)]).toEqual([cut, DONE, whole]);
    }
  });

  test.each([false, true])(
    'an app that restarts goes on; if it dies again (%s), both tries are undone',
    async (diesAgain) => {
      let addsLeft = 8;
      const { router, owner } = await factoryRouter(options, ({ verb }) =>
        (verb === 'add' ? --addsLeft : addsLeft) < 0 ? 'request' : undefined,
      );
      const { pause } = owner.link;
      owner.link.pause = (seconds) => (addsLeft < 0 ? Promise.reject(new Error('dead')) : pause(seconds));
      await expect(owner.setUp(answers)).rejects.toThrow('dead');
      expect(networkOf(router)).not.toEqual(before);
      addsLeft = diesAgain ? 3 : Infinity;
      await restart(owner);
      await owner.setUp(answers).catch(() => undefined);
      router.clock.advance('12m');
      expect(networkOf(router)).toEqual(diesAgain ? before : whole);
    },
  );
});
