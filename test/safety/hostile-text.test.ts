import Papa from 'papaparse';
import { PROFILES, USERS } from '@simulator/core/paths';
import { backupOf, phoneWith, putRouter, savedRouter } from '@test/support/backups';
import { targetOn } from '@test/support/evidence';
import { HOSTILE_TEXTS } from '@test/support/hostile-text';
import { commentOf, DAY_PLAN, scriptErrors } from '@test/support/plans';
import { english, sampleVoucher, sampleWording, unwatched } from '@test/support/sample-vouchers';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { sheetHtml } from '@/features/printing/sheet-html';
import { voucherMessage } from '@/features/printing/wording';
import { takeSnapshot } from '@/hotspot/backup/take-snapshot';
import { readUser } from '@/hotspot/check/lookup';
import { renew } from '@/hotspot/check/renew';
import { unguardCell } from '@/hotspot/documents/csv';
import { savePlan } from '@/hotspot/expiry/save-plan';
import { redact } from '@/hotspot/logs/redact';
import { loginLink } from '@/hotspot/printing/login-link';
import { openSalesCopy } from '@/hotspot/sales/copy';
import { buildReport } from '@/hotspot/figures/report';
import { SALES_COLUMNS, salesCsv } from '@/hotspot/figures/sales-csv';
import { Takings } from '@/hotspot/figures/takings';
import { removeUsers } from '@/hotspot/users/change-users';
import { createUser } from '@/hotspot/users/save-user';
import { log } from '@/routeros/menus/log';

const SORTED = [...HOSTILE_TEXTS].sort();
const planOf = (text) => `${text} plan`;

test.each(TRANSPORTS)(
  'over %s, hostile names and comments are sold, reported, renewed and removed as text',
  async (protocol) => {
    const { router, run } = await connect(protocol, { site: 'empty', now: '2027-01-07 14:05:09' });
    const storage = await phoneWith([putRouter(savedRouter())]);
    const target = { run, storage, routerId: 'r' };
    const made = [];
    for (const text of HOSTILE_TEXTS) {
      await savePlan(target, { fields: { name: planOf(text) }, terms: DAY_PLAN });
      const fields = { name: text, password: text, profile: planOf(text), comment: `vc:b1 ${text}` };
      made.push((await createUser(run, fields)).user);
      expect(
        router.customers.loginByUrl(loginLink('http://wifi.example', { code: text, password: text })).ok,
      ).toBe(true);
      expect(commentOf(router, text)).toBe(`jan/08/2027 14:05:09 vc:b1 ${text}`);
    }

    const backup = await backupOf(storage, { r: await takeSnapshot(target) });
    expect(backup.snapshots.get('r').users.map(({ password }) => password)).toEqual(HOSTILE_TEXTS);
    const takings = new Takings((await openSalesCopy(storage, 'r')).ledger);
    const { byPlan } = await buildReport(takings, { first: 0, last: Infinity });
    expect(byPlan.map(({ subject }) => subject).sort()).toEqual(HOSTILE_TEXTS.map(planOf).sort());
    const [, ...rows] = Papa.parse(await salesCsv(takings.within(), SALES_COLUMNS, String), {
      skipEmptyLines: true,
    }).data;
    expect(rows.flat().filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    expect(rows.map((row) => unguardCell(row[2])).sort()).toEqual(SORTED);

    router.clock.advance('25h');
    for (const user of made) {
      const { user: shown } = await readUser(run, user);
      expect(shown.timeLimit).toBe(1);
      await renew(await targetOn(run), shown, { profile: shown.profile, timeLimit: 0, dataLimit: 0 });
      expect(commentOf(router, user.name).replace(/^vc-renewed-\w+ /, '')).toBe(`vc:b1 ${user.name}`);
    }
    await removeUsers(run, made);
    expect(router.rows(USERS).map(({ name }) => name)).toEqual(['default-trial']);
    expect(router.rows(PROFILES)).toHaveLength(HOSTILE_TEXTS.length + 1);
    expect([scriptErrors(router), router.machine.boots]).toEqual([[], 0]);
  },
);

test('a hostile log line gives an alert of one line, with no control or direction mark', async () => {
  const { router, run } = await connect('api', { site: 'empty' });
  for (const text of HOSTILE_TEXTS) router.log('script,info', text);
  const entries = await log.list(run, { topics: 'script,info' });
  expect(entries.map(({ message }) => message)).toEqual(HOSTILE_TEXTS);
  const alerts = await redact(run, entries);
  expect(alerts.filter((text) => text === '' || /[\p{Cc}\u202e]/u.test(text))).toEqual([]);
  expect(alerts).toContain('</title><script>alert(1)</script>&lt;');
});

test.each(HOSTILE_TEXTS)('%j stays text in a translated sentence', (text) => {
  const sentence = (router, other) => english.t('logs:alerts.toast', { router, text: other });
  const expected = (router, other) =>
    sentence('\0', '\x01')
      .split('\0')
      .map((part) => part.split('\x01').join(other))
      .join(router);
  expect(sentence(text, 'fan')).toBe(expected(text, 'fan'));
  expect(sentence('{{text}}', text)).toBe(expected('{{text}}', text));
  expect(english.t('check:verdict.tied', { returnObjects: true, device: text }).text).toContain(text);
  expect(voucherMessage(sampleVoucher(text), sampleWording(), true)).toContain(`: ${text}\n`);
});

test('a login too long for a QR code is printed without one', async () => {
  const style = { paper: 'a4', design: 'qr', logo: undefined, rightToLeft: false };
  const page = await sheetHtml(
    [sampleVoucher('ق'.repeat(255)), sampleVoucher()],
    sampleWording(),
    style,
    unwatched(),
  );
  expect([page.match(/<article/g).length, page.match(/<svg/g).length]).toEqual([2, 1]);
});
