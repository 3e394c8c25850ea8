import { ACTIVE, USERS } from '@simulator/core/paths';
import { startBrowserApp } from '@test/support/browser';
import { button, field } from '@test/support/journeys';
import { salesOf } from '@test/support/plans';
import { simulate } from '@test/support/simulators';
import { until } from '@test/support/until';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

const OWN_PASSWORD = 'mango roof ladder';

test.each([
  ['6.49', 'wireless'],
  ['7.12', 'none'],
  ['7.24', 'wifi'],
])(
  'a factory router of %s with radio %s sells a voucher within 20 taps, and it works',
  async (version, radio) => {
    const { router, host, ports, login } = await simulate({ site: 'factory', version, radio });
    const { page, errors, foreignRequests } = await app.open({ locale: 'en-KE' });
    // The page counts for itself, and a field is tapped before it is typed into.
    await page.evaluate(() => {
      window.taps = 0;
      addEventListener('pointerdown', () => window.taps++, true);
    });
    const tap = (name) => button(page, name).last().click();
    const type = async (name, text) => {
      await field(page, name).click();
      await field(page, name).fill(text);
    };

    await tap('Add');
    await type('Host', `${host}:${ports.api}`);
    await type('Username', login.username);
    await type('Password', login.password);
    await tap('Save');
    await tap('Connect');
    await tap(/^127\.0\.0\.1/);
    await tap('Set up hotspot');
    if (version === '7.24') {
      await tap('Fix');
      await tap('Ask the router');
      await until(() => router.machine.modeChoices.pending);
      router.powerCut();
    }
    await type('Shop name', 'Mango Café');
    await type('3 hours', '20');
    await type('1 day', '50');
    if (radio === 'wireless') await type('Password for your own Wi-Fi', OWN_PASSWORD);
    await tap('Continue');
    await page.getByText(/^What changes on/).waitFor();
    expect(router.journal.writes).toEqual([]);
    await tap('Set up hotspot');
    if (radio === 'wireless') {
      await until(() => !router.phone.reaches(8728));
      await page.getByText('Waiting for the router', { exact: true }).waitFor();
      router.phone.key = OWN_PASSWORD;
    }
    await tap(/^Sell 1 day/);
    await page.getByRole('img', { name: /^QR code/ }).waitFor();
    const taps = await page.evaluate(() => window.taps);
    expect(taps).toBe({ '6.49': 15, '7.12': 14, '7.24': 16 }[version]);
    expect(taps).toBeLessThanOrEqual(20);
    const [{ name: code }] = router.rows(USERS, { profile: '1 day' });
    await page.getByText(code, { exact: true }).first().waitFor();

    const guest = await app.open({ path: `http://${host}:${ports.hotspot}/` });
    await guest.page.getByText('Mango Café').first().waitFor();
    await guest.page.getByText(/(Ksh|KES)\s?50/).waitFor();
    const typed = code.replace(/[a-z]/, (letter) => letter.toUpperCase());
    expect(typed).not.toBe(code);
    await guest.page.locator('[name=username]').fill(typed);
    await guest.page.locator('[name=connect]').click();
    await guest.page.getByText('You are online', { exact: true }).waitFor();
    expect(router.rows(ACTIVE)).toMatchObject([{ user: code, server: 'hotspot-monitor-guests' }]);
    expect(salesOf(router)).toEqual([expect.stringContaining(code)]);
    const from = router.wifiNetworks().find(({ ssid }) => ssid === 'Mango Café')?.name ?? 'ether5';
    expect(router.trace({ from, to: '203.0.113.5', authorized: true })).toBe('delivered');
    expect([...errors, ...guest.errors, ...foreignRequests]).toEqual([]);
  },
  120_000,
);
