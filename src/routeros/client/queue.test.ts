import { failureOf } from '@test/support/scripted-servers';
import { RouterError } from '../failure';
import { createQueue } from './queue';

const read = (menu) => ({ menu, verb: 'print' });
const write = (menu) => ({ menu, verb: 'add' });
const POLL = { priority: 'poll' };
const settle = () => new Promise(setImmediate);

function queueWith(parallelReads) {
  const sent = [];
  const queue = createQueue(
    ({ menu }, options) => new Promise((resolve, reject) => sent.push({ menu, options, resolve, reject })),
    parallelReads,
  );
  const answer = (index, rows = []) => (sent[index].resolve(rows), settle());
  return { ...queue, sent, answer, menus: () => sent.map(({ menu }) => menu) };
}

test('an action goes ahead of waiting polls, and actions keep their order', async () => {
  const { run, answer, menus } = queueWith(1);
  run(read('running'), POLL);
  run(read('poll'), POLL);
  run(write('first'));
  run(read('second'));
  for (const index of [0, 1, 2]) await answer(index);
  expect(menus()).toEqual(['running', 'first', 'second', 'poll']);
});

test('identical waiting polls share one request, but never join one that is already sent', async () => {
  const { run, answer, menus } = queueWith(1);
  run(read('a'), POLL);
  const waiting = Array.from({ length: 20 }, () => run(read('a'), POLL));
  await answer(0, [{ n: 'old' }]);
  await answer(1, [{ n: 'new' }]);
  expect(menus()).toEqual(['a', 'a']);
  expect(await Promise.all(waiting)).toEqual(Array(20).fill([{ n: 'new' }]));
});

test('identical writes are all sent', async () => {
  const { run, answer, menus } = queueWith(1);
  for (let count = 0; count < 3; count++) run(write('a'), POLL);
  await answer(0);
  await answer(1);
  expect(menus()).toEqual(['a', 'a', 'a']);
});

test('reads overlap, while a write waits for earlier reads and holds back later ones', async () => {
  const { run, answer, menus } = queueWith(8);
  [read('a'), read('b'), write('w'), write('x'), read('c')].forEach((command) => run(command));
  await answer(1);
  expect(menus()).toEqual(['a', 'b']);
  await answer(0);
  expect(menus()).toEqual(['a', 'b', 'w']);
  await answer(2);
  expect(menus()).toEqual(['a', 'b', 'w', 'x']);
  await answer(3);
  expect(menus()).toEqual(['a', 'b', 'w', 'x', 'c']);
});

test('a signal drops a waiting command, but not a sent one or a poll that another caller shares', async () => {
  const { run, answer, menus } = queueWith(1);
  const controller = new AbortController();
  const { signal } = controller;
  const sent = run(write('sent'), { signal });
  const dropped = [
    failureOf(run(write('dropped'), { signal })),
    failureOf(run(read('shared'), { ...POLL, signal })),
  ];
  const shared = run(read('shared'), POLL);
  controller.abort();
  await answer(0, [{ ret: '*1' }]);
  await answer(1, [{ n: '1' }]);
  expect(await Promise.all(dropped)).toEqual([{ kind: 'cancelled' }, { kind: 'cancelled' }]);
  expect([await sent, await shared]).toEqual([[{ ret: '*1' }], [{ n: '1' }]]);
  expect(menus()).toEqual(['sent', 'shared']);
});

test.each([{ kind: 'timeout' }, { kind: 'unauthorized' }, { kind: 'offline', cause: 'unreachable' }])(
  'after $kind the waiting reads fail at once, and a waiting write still gets its try',
  async (failure) => {
    const { run, sent, menus } = queueWith(1);
    const reads = ['a', 'b', 'c'].map((menu) => failureOf(run(read(menu))));
    run(write('w'));
    sent[0].reject(new RouterError(failure));
    expect(await Promise.all(reads)).toEqual([failure, failure, failure]);
    expect(menus()).toEqual(['a', 'w']);
  },
);

test('closing cancels what waits and what comes later', async () => {
  const { run, close, menus } = queueWith(1);
  run(read('a'));
  const waiting = failureOf(run(write('b')));
  close();
  expect([await waiting, await failureOf(run(read('c')))]).toEqual([
    { kind: 'cancelled' },
    { kind: 'cancelled' },
  ]);
  expect(menus()).toEqual(['a']);
});
