import { targetOn } from '@test/support/evidence';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { booksNow } from './books/outbox';
import { noteRouterClock } from './router-now';

test.each(TRANSPORTS)('a clock that falls back to 1970 dates no entry, over %s', async (transport) => {
  const { router, run } = await connect(transport, { site: 'empty', now: '2031-05-07 12:00:00' });
  const target = await targetOn(run);
  await noteRouterClock(run, target.storage, target.routerId);
  router.reboot({ clock: '1970' });
  await noteRouterClock(run, target.storage, target.routerId);
  expect(new Date(booksNow(target) * 1000).toISOString()).toMatch(/^2031-05-07T12/);
});
