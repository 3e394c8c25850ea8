import { filePicker } from '@test/device/expo-document-picker';
import { fill, openRouter, press, screen, see, storedData, waitFor } from '@test/support/app';
import { sampleLogo } from '@test/support/sample-vouchers';
import { sites } from '@/storage/tables/sites';

const saved = async (routerId) => (await storedData()).get(sites, { routerId });

test('shop details are saved as they are typed and chosen, and can be cleared again', async () => {
  const { routerId } = await openRouter('more');
  await press('Shop details');
  await see(/router's own: http:\/\/wifi.example/);
  await fill({ 'Hotspot name': ' Harbour Cafe ', 'Login address': 'my wifi' });
  await press('Save');
  await see(/Enter the name or IP address/);
  await fill({ 'Login address': 'Cafe.Example/login' });
  await press(/^Currency/);
  await fill({ Search: 'rupiah' });
  await press(/^Indonesian rupiah/);
  await see(/Prices look like Rp\s5,000/);
  filePicker.file = { name: 'logo.jpg', content: sampleLogo() };
  await press('Choose a logo');
  await screen.findByRole('img', { name: 'Logo' });
  await press('Save');
  const details = {
    hotspotName: 'Harbour Cafe',
    currency: 'IDR',
    loginAddress: 'http://cafe.example',
    wifiName: '',
    ownLine: '',
    whereToBuy: '',
    language: '',
    colour: '',
    entryAt: expect.any(Number),
  };
  await waitFor(async () =>
    expect(await saved(routerId)).toEqual({
      ...details,
      logo: `data:image/png;base64,${sampleLogo().toString('base64')}`,
    }),
  );

  await press('Shop details');
  await press('Remove logo');
  await press(/^Currency/);
  await fill({ Search: 'xqz' });
  await press(/^XQZ/);
  await press('Save');
  await waitFor(async () => expect(await saved(routerId)).toEqual({ ...details, currency: 'XQZ' }));
});

test('a file that is too large or no picture is refused with its reason', async () => {
  await openRouter('site');
  filePicker.file = { name: 'photo.png', content: Buffer.alloc(3_000_000) };
  await press('Choose a logo');
  await see(/larger than 2.0 MiB/);
  filePicker.file = { name: 'notes.png', content: 'These are only some notes, not a picture.' };
  await press('Choose a logo');
  await see('This file is not a PNG or JPEG picture.');
  expect(screen.queryByRole('img', { name: 'Logo' })).toBeNull();
});
