import { newDevice } from '@test/support/books';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { profiles } from '@/routeros/menus/profiles';
import { sites } from '@/storage/tables/sites';
import { saveShop } from '../books/shop';
import { NO_TERMS } from '../plan';
import { sendEntries } from '../sales/send';
import { copySales } from '../sales/sync';
import { planColour } from './plan-colour';
import { saveProfile } from './save-profile';

const DRAFT = {
  sharedUsers: 1,
  sessionTimeout: 0,
  speed: { download: 0, upload: 0, extras: '' },
  terms: NO_TERMS,
};

test.each(TRANSPORTS)(
  "over %s, a plan's colour follows its name, and reaches another device",
  async (protocol) => {
    const { run } = await connect(protocol, { site: 'empty' });
    const [first, second] = [await newDevice({ run }), await newDevice({ run })];
    const save = async (oldName, draft) =>
      saveProfile(first, (await profiles.list(run, { name: oldName }))[0], { ...DRAFT, ...draft });
    const onSecond = async () => {
      await sendEntries(first);
      await copySales(second);
      return second.storage.get(sites, { routerId: second.routerId });
    };
    await saveShop(first, { wifiName: 'Guests', language: 'ar' });
    await save('Day', { name: 'Day', colour: 'green' });
    await save('Day', { name: 'Daytime' });
    const site = await onSecond();
    expect([planColour(site, 'Day'), planColour(site, 'Daytime')]).toEqual([undefined, 'green']);
    expect(site).toMatchObject({ wifiName: 'Guests', language: 'ar' });

    await saveShop(first, { wifiName: '' });
    await save('Daytime', { name: 'Daytime', colour: '' });
    const cleared = await onSecond();
    expect([planColour(cleared, 'Daytime'), cleared.wifiName]).toEqual([undefined, undefined]);
  },
);
