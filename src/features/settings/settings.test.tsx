import { BackHandler, Platform } from 'react-native';
import { fileSystem } from '@test/device/expo-file-system';
import { screenLock, SecurityLevel } from '@test/device/expo-local-authentication';
import { screenCapture } from '@test/device/expo-screen-capture';
import { secureStore } from '@test/device/expo-secure-store';
import { sqlite } from '@test/device/expo-sqlite';
import {
  choose,
  fill,
  launchApp,
  navigate,
  openRouter,
  press,
  saveSettings,
  screen,
  see,
  seeNo,
  storedData,
  toggle,
  waitFor,
} from '@test/support/app';
import { setAppState } from '@test/support/app-state';
import { phoneNetwork } from '@test/support/phone-network';
import { sampleRouter } from '@test/support/sample-records';
import { sharing } from '@/platform/share';
import { unlock } from '@/platform/unlock';
import { saveRouter } from '@/storage/saved-routers';
import { put } from '@/storage/table';
import { routers } from '@/storage/tables/routers';
import { salesMarks } from '@/storage/tables/sales';
import { settings } from '@/storage/tables/settings';
import { palettes } from '@/ui/theme';
import project from '../../../package.json';

const LOCKED = 'Hotspot Monitor is locked';

afterEach(() => {
  jest.restoreAllMocks();
  phoneNetwork.reset();
});

const stored = (expected) =>
  waitFor(async () => expect((await storedData()).get(settings)).toMatchObject(expected));
const saveCafe = async () => saveRouter(await storedData(), sampleRouter(), 'secret');
const exportCodes = () => sharing.file({ name: 'codes.csv', mimeType: 'text/csv', content: 'k7m3p2' });
const lockSwitch = () => screen.getByRole('switch', { name: 'App lock' });

const realNow = Date.now;
async function stayAway(minutes) {
  await setAppState('background');
  const ahead = Date.now() - realNow() + minutes * 60_000;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ahead);
  await setAppState('active');
}

describe('Settings', () => {
  test('saves both intervals, the alert topics and the theme', async () => {
    await launchApp();
    await press('Settings');
    await see('Every 3 seconds');
    await see('Every 5 seconds');
    await see(project.version);
    await choose('Dashboard refresh', 'Every 30 seconds');
    await choose('Active sessions refresh', 'Every 60 seconds');
    for (const chip of ['warning', 'router restarted', 'error', 'Dark']) await press(chip);
    await stored({
      dashboardPollSec: 30,
      activePollSec: 60,
      alertTopics: ['warning', 'restart'],
      theme: 'dark',
    });
    await waitFor(() => expect(screen.getByText('Theme')).toHaveStyle({ color: palettes.dark.ink }));
  });

  test.each([
    ['Dashboard refresh', 'dashboardPollSec', 29],
    ['Active sessions refresh', 'activePollSec', 58],
  ])('%s offers every second of its range', async (label, field, choices) => {
    await launchApp('/settings');
    await press(label);
    expect(await screen.findAllByRole('menuitem')).toHaveLength(choices);
    await press('Every 7 seconds', 'menuitem');
    await stored({ [field]: 7 });
  });

  test('shows a failed save, and not the choice that failed', async () => {
    await launchApp('/settings');
    await see('Theme');
    sqlite.failingWrites = true;
    await press('Dark');
    await see('Not saved');
    expect(screen.getByRole('button', { name: 'Automatic' })).toBeSelected();
    sqlite.failingWrites = false;
    await press('Dark');
    await seeNo('Not saved');
  });

  test('Clear all data asks first, then removes records, passwords and exports, even with a router open', async () => {
    const mark = { revision: '1', kept: 1, phoneOnly: 1 };
    await openRouter('dashboard', {
      prepare: async (_, routerId) => (await storedData()).save([put(salesMarks, { routerId }, mark)]),
    });
    await screen.findByRole('tab', { name: 'Dashboard' });
    await navigate('/settings');
    await exportCodes();
    await press('Clear all data');
    await see(/1 sale is kept only on this device/);
    await press('Cancel');
    expect((await storedData()).list(routers)).toHaveLength(1);

    await press('Clear all data');
    await press('Clear everything');
    await see('No routers yet');
    expect(sqlite.file.exec('SELECT * FROM records')).toEqual([]);
    expect([secureStore.items.size, fileSystem.files.size]).toEqual([0, 0]);
  });
});

describe('a launch', () => {
  test('removes the files that were exported before it', async () => {
    await exportCodes();
    await launchApp();
    await waitFor(() => expect(fileSystem.files.size).toBe(0));
  });

  test('that cannot read storage deletes no password, and offers Retry', async () => {
    await saveCafe();
    const before = new Map(secureStore.items);
    sqlite.failingReads = true;
    await launchApp();
    await see('Your saved data could not be read');
    sqlite.failingReads = false;
    await press('Retry');
    await see('Cafe');
    expect(secureStore.items).toEqual(before);
  });
});

describe('the app lock', () => {
  test('turns on only with a screen lock, and off only after asking', async () => {
    screenLock.level = SecurityLevel.NONE;
    await launchApp('/settings');
    await toggle('App lock');
    await see(/First set a PIN/);
    expect(lockSwitch()).not.toBeChecked();

    screenLock.level = SecurityLevel.SECRET;
    await toggle('App lock');
    await waitFor(() => expect(lockSwitch()).toBeChecked());

    screenLock.answer = 'user_cancel';
    await toggle('App lock');
    await see(/Not confirmed/);
    await stored({ appLock: true });

    screenLock.answer = 'success';
    await toggle('App lock');
    await stored({ appLock: false });
  });

  test('is not turned off by clearing all data without the owner', async () => {
    await saveSettings({ appLock: true });
    await launchApp('/settings');
    await press('Clear all data');
    screenLock.answer = 'user_cancel';
    await press('Clear everything');
    await see(/Not confirmed/);
    await stored({ appLock: true });
  });

  test('on a computer says that it is for phones, and locks nobody out', async () => {
    jest.replaceProperty(unlock, 'supported', false);
    await saveSettings({ appLock: true });
    await launchApp('/settings');
    await see(/Only in the phone app/);
    expect(screen.queryByRole('switch', { name: 'App lock' })).toBeNull();
  });

  test('holds a link to a router at launch, through every failed prompt, and then follows it', async () => {
    screenLock.answer = 'user_cancel';
    const { router } = await openRouter('dashboard', { prepare: () => saveSettings({ appLock: true }) });
    await see('It was not unlocked. Try again.');
    for (const answer of ['authentication_failed', 'lockout', 'throws']) {
      const { prompts } = Object.assign(screenLock, { answer });
      await waitFor(async () => {
        await press('Unlock');
        expect(screenLock.prompts).toBeGreaterThan(prompts);
      });
    }
    screenLock.level = SecurityLevel.NONE;
    await press('Unlock');
    await see(/no longer has a screen lock/);
    expect(screen.queryByText('Cafe', { includeHiddenElements: true })).toBeNull();
    expect(phoneNetwork.dialled).toEqual([]);

    Object.assign(screenLock, { level: SecurityLevel.BIOMETRIC_STRONG, answer: 'success' });
    await press('Unlock');
    await screen.findByRole('tab', { name: 'Dashboard' });
    await waitFor(() => expect(router.journal.requests).not.toEqual([]));
  });

  test('covers a form and its sheet after over 5 minutes away, and gives both back', async () => {
    const onBack = jest.spyOn(BackHandler, 'addEventListener');
    await saveSettings({ appLock: true });
    await launchApp();
    await press('Add');
    await fill({ Name: 'Half typed' });
    await press('Back');
    await see('Discard your changes?');
    screenLock.answer = 'user_cancel';

    await stayAway(4);
    expect(screen.queryByText(LOCKED)).toBeNull();
    await stayAway(6);
    await see(/not unlocked/);
    expect([screen.queryByLabelText('Name'), screen.queryByText('Discard your changes?')]).toEqual([
      null,
      null,
    ]);
    expect(onBack.mock.lastCall[1]()).toBe(true);

    screenLock.answer = 'success';
    await press('Unlock');
    await press('Cancel');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Half typed');
  });

  test('lets no poll leave while it covers a Dashboard', async () => {
    const { router } = await openRouter('dashboard', {
      prepare: () => saveSettings({ appLock: true, dashboardPollSec: 2 }),
    });
    const { requests } = router.journal;
    const polls = () => requests.filter(({ menu }) => menu === '/system/resource').length;
    await waitFor(() => expect(polls()).toBe(2));
    screenLock.answer = 'user_cancel';
    await stayAway(6);
    await see(/not unlocked/);
    // That nothing happens can only be shown by letting a poll's time pass.
    await new Promise((resume) => setTimeout(resume, 2500));
    const whileLocked = polls();

    screenLock.answer = 'success';
    await press('Unlock');
    await waitFor(() => expect(polls()).toBeGreaterThan(whileLocked));
    expect(whileLocked).toBe(2);
  });

  test('never appears while it is off', async () => {
    await launchApp();
    await see('No routers yet');
    await stayAway(60);
    expect([screen.queryByText(LOCKED), screenLock.prompts]).toEqual([null, 0]);
  });
});

describe('screen privacy', () => {
  const blocked = (expected) => waitFor(() => expect(screenCapture.keys.size > 0).toBe(expected));

  test("iOS's app switcher gets a full blur", async () => {
    await launchApp();
    await waitFor(() => expect(screenCapture.blur).toBe(1));
  });

  test('Android blocks screenshots on each screen with a password, in the background, and with the lock on', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await saveCafe();
    secureStore.items.clear();
    await launchApp();
    for (const opener of ['Add', /^Cafe/]) {
      await press(opener);
      await screen.findByLabelText('Password');
      await blocked(true);
      await press('Back');
      await blocked(false);
    }
    await navigate('/backup');
    await blocked(true);
    await press('Back');
    await blocked(false);
    await setAppState('background');
    await blocked(true);
    await setAppState('active');
    await blocked(false);
    await press('Settings');
    await toggle('App lock');
    await blocked(true);
  });
});
