import { stopTimers } from '@test/support/phone-timers';
import { apiServer, clientFor, restServer } from '@test/support/scripted-servers';
import { until } from '@test/support/until';
import { setInFront, timeLimit } from './foreground';
import { yieldToScreen } from './in-slices';
import { sleep } from './sleep';

const pass = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

function setAway(away) {
  setInFront(!away);
  stopTimers(away);
}

afterEach(() => setInFront(true));

test('in the background a timer stops, but paced work goes on', async () => {
  const slept = jest.fn();
  void sleep(0).then(slept);
  const begunInFront = yieldToScreen();
  setAway(true);
  await Promise.all([begunInFront, yieldToScreen(), pass(20)]);
  expect(slept).not.toHaveBeenCalled();
  setAway(false);
  await until(() => slept.mock.calls.length === 1);
});

test('a limit that ran out in the background starts over on the return, and then holds', async () => {
  const expired = jest.fn();
  timeLimit(5, expired);
  setAway(true);
  await pass(20);
  setAway(false);
  expect(expired).not.toHaveBeenCalled();
  await until(() => expired.mock.calls.length === 1);
});

test.each([
  ['rest', (held) => restServer((_, response) => void held().then(() => response.end('[{"name":"cafe"}]')))],
  ['api', (held) => apiServer((call) => held().then(() => call.reply(['!re', '=name=cafe'], ['!done'])))],
])('%s: a reply that waited for the return is not a timeout', async (_, start) => {
  const replyMs = 1500;
  const server = await start(async () => {
    setAway(true);
    await pass(replyMs + 50);
    setAway(false);
  });
  const { run } = clientFor(server.endpoint, { replyMs });
  expect(await run({ menu: '/system/identity', verb: 'print' })).toEqual([{ name: 'cafe' }]);
});
