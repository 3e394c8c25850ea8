import { inSlices, mapInSlices } from './in-slices';

afterEach(() => jest.restoreAllMocks());

/** Runs loops on a clock that only their steps move, and gives the work done between the screen's turns. */
async function stretchesOf(loops) {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  const turns = [0];
  const screen = setInterval(() => turns.push(now));
  await loops(() => (now += 0.05));
  turns.push(now);
  clearInterval(screen);
  await new Promise((resolve) => setTimeout(resolve));
  return turns.slice(1).map((turn, index) => turn - turns[index]);
}

test.each([
  ['one long loop', (step) => inSlices(Array(6000), step)],
  ['loops side by side', (step) => Promise.all([1, 2, 3].map(() => inSlices(Array(2000), step)))],
  [
    'short loops in a row',
    async (step) => {
      for (let loop = 0; loop < 30; loop++) await inSlices(Array(200), step);
    },
  ],
])('%s cannot keep the screen waiting', async (_, loops) => {
  expect(Math.max(...(await stretchesOf(loops)))).toBeLessThan(75);
});

test('the results keep their order', async () => {
  const numbers = Array.from({ length: 500 }, (_, index) => index);
  expect(await mapInSlices(numbers, String)).toEqual(numbers.map(String));
});
