// Each break takes one safeguard out of the app, by replacing a piece of its source text in memory.
// When you change that piece, give the break the new text. `breaks.test.ts` fails until then.
import { OF_THE_BOOKS } from './books/breaks.mjs';

const inHotspot = (name, file, from, to) => ({ name, file: `src/hotspot/${file}.ts`, from, to });
const inRouterOs = (name, file, from, to) => ({ name, file: `src/routeros/${file}.ts`, from, to });
const inConnection = (name, file, from, to) => ({ name, file: `src/connection/${file}.ts`, from, to });

const OF_THE_VOUCHER_MODEL = [
  inHotspot(
    'overlook a time limit',
    'voucher/status',
    'usage.timeLeft === 0) finishedBy',
    'false) finishedBy',
  ),
  inHotspot('overlook a limit on all data', 'voucher/usage', 'left.dataLeft === 0 ||', ''),
  inHotspot('overlook a limit on uploads', 'voucher/usage', 'left.uploadLeft === 0 ||', ''),
  inHotspot('overlook a limit on downloads', 'voucher/usage', '|| left.downloadLeft === 0', ''),
  inHotspot('count a renewed voucher as stock', 'voucher/status', '|| renewalTag(comment) !== undefined', ''),
  inHotspot(
    'print by the counters alone',
    'printing/chosen-cards',
    "status.stage !== 'unused'",
    'user.uptime > 0',
  ),
  inHotspot(
    'export by the counters alone',
    'users/portable-user',
    "status.stage !== 'unused'",
    'timeUsed > 0',
  ),
  inHotspot(
    'show a finished ticket as valid',
    'counter/ticket',
    "stage !== 'finished' && !user.disabled) return { kind: stage,",
    "true) return { kind: stage === 'unused' ? stage : 'in-use',",
  ),
  inHotspot('call a finished code fine', 'check/verdict', 'if (finishedBy) return', 'if (false) return'),
  inConnection(
    'list a user as it was before a write',
    'user-table/index',
    'if (news) await changes.take(news);',
    '',
  ),
  inConnection(
    'not read a user again after a lost reply',
    'user-table/changes',
    'return this.doubt(news.about);',
    'return;',
  ),
];

const OF_THE_TERMS = [
  inHotspot(
    'edit a plan without keeping its terms',
    'expiry/save-plan',
    'await addKeptTerms(run, change);',
    ';',
  ),
  inHotspot(
    "print the plan's terms, not the voucher's",
    'voucher/own-terms',
    'if (!plan.kept) return',
    'return',
  ),
  inHotspot('keep no terms for lost cards', 'expiry/kept-terms', 'cardsMadeFor(profile, evidence))', '[])'),
  inHotspot(
    'keep terms on a full disk',
    'expiry/kept-terms',
    '!hasDiskRoom(await resource.only(run), 0)',
    'false',
  ),
  inHotspot('leave kept terms out of a backup', 'backup/saved-terms', 'key === undefined ?', 'true ?'),
  inHotspot('restore a later batch on earlier terms', 'backup/saved-terms', 'others.length === 0', 'true'),
  inHotspot('lose a renamed plan in a restore', 'backup/latest-state', 'idThen === batch.profileId', 'false'),
  inHotspot('lose a plan that was edited and renamed', 'batches/follow-plans', 'kept !== undefined ||', ''),
  inHotspot('lose a renamed plan in Batches', 'batches/follow-plans', 'if (!plan) continue;', 'continue;'),
  inHotspot(
    'repair the plan of a cut-off self-test',
    'expiry/check',
    '.find(isRehearsalPlan)',
    '.find(() => false)',
  ),
];

const OF_THE_CLOCK = [
  inHotspot(
    'leave stamps behind when the clock jumps',
    'scripts/monitor/move-stamps',
    "${eachRunning(moveOne(edition), has('InDoubt', 'User'))}",
    ':set Latest $Latest',
  ),
  inHotspot(
    'move a stamp that came after the jump',
    'scripts/monitor/move-stamps',
    '${skipIfStampedSince}',
    '',
  ),
  inHotspot(
    'leave older stamps in the old zone',
    'scripts/monitor/clock-watch',
    ':local Turn ((${ZERO} + $Offset) - $Zone)',
    ':local Turn ${ZERO}',
  ),
  inHotspot(
    "delete on the clock's word",
    'scripts/monitor/endings',
    '$Measured && ${planRemoves}',
    '${planRemoves}',
  ),
  inHotspot('end no voucher at its stamp', 'scripts/monitor/index', '${endOverdue(edition)}', ''),
  inHotspot(
    'judge by a clock that the phone disputes',
    'clock/reading',
    'clock?.doubt ? undefined : clock?.now',
    'clock?.now',
  ),
  inHotspot('believe a clock that no monitor has seen', 'clock/reading', '&& !unseenSinceBoot', ''),
  inHotspot('remove what a wrong clock may have ended', 'users/finished-vouchers', '&& !mayReopen', ''),
  inHotspot(
    "remove an ending in doubt by the router's clock alone",
    'voucher/status',
    'sureTimeOf(evidence)',
    'evidence.now',
  ),
  inHotspot('add time before a new zone is followed', 'check/top-up', 'await readRouterTime(run)', 'fresh'),
  inHotspot('add time before a restart is followed', 'clock/reading', '|| moveIsDue', ''),
  inHotspot('restore stamps in the old zone', 'backup/survey', 'withStampMoved(saved, lead)', 'saved'),
];

export const BREAKS = [
  inHotspot('show unconfirmed codes', 'batches/batch', "state === 'confirmed' &&", ''),
  inHotspot(
    'trust a script without reading back',
    'users/add-users',
    "jobs.slice(0, sent), { state: 'pending' }",
    "jobs.slice(0, sent), { state: 'added' }",
  ),
  inHotspot('take any namesake for our user', 'users/add-users', 'isOwnUser(asListed(user), other)', 'true'),
  inHotspot(
    'resume without looking on the router',
    'batches/resume-batches',
    'if (own.length === 0) continue;',
    'continue;',
  ),
  inHotspot(
    'send an unanswered code again under its old name',
    'batches/resume-batches',
    "code.state === 'unknown' || code.taken || code.deletedAt",
    'code.taken',
  ),
  inHotspot(
    'not know our own code once it is renewed',
    'users/new-user',
    '|| beforeRenewals(note) === comment',
    '',
  ),
  inHotspot(
    'issue codes on a full disk',
    'users/disk-room',
    '!hasDiskRoom(board, newUsers * BYTES_PER_USER)',
    'false',
  ),
  inHotspot('not notice lost codes', 'stock/vanished', 'return vanished;', 'return [];'),
  inHotspot(
    'put back a code that was sold',
    'stock/vanished',
    '|| issuedCodeWasUsed(code.name, records)',
    '',
  ),
  inHotspot(
    'delete before noting it on the phone',
    'batches/deletions',
    'await begin(target, targets, why)',
    "{ id: '', announced: false }",
  ),
  inHotspot(
    'delete by id alone',
    'users/change-users',
    'const moved = await',
    'for (const { id, name } of jobs) if (found.has(id)) found.get(id).name = name; const moved = await',
  ),
  inHotspot('call a user with a new id gone', 'users/change-users', 'moved.has(job)', 'false'),
  inHotspot(
    'void without checking each voucher again',
    'users/change-users',
    'qualifies && !qualifies(user)',
    'false',
  ),
  inHotspot('void a login that waits for its stamp', 'voucher/status', 'evidence.waiting.size > 0', 'false'),
  inHotspot(
    'delete a login that waits, with its sale',
    'users/change-users',
    'await this.keepSales(due)',
    'due',
  ),
  inHotspot(
    'renew a login that waits, and lose its sale',
    'check/renew',
    'await recordWaitingSale(run, user);',
    '',
  ),
  inHotspot('repeat a fix without looking', 'check/apply-fix', 'fix.alreadyApplied?.(fresh.user)', 'false'),
  inHotspot('take any new comment for our renewal', 'check/apply-fix', 'fix.shows ?? ', ''),
  inHotspot('clear sales by id alone', 'sales/clear', 'names.get(id) === name', 'true'),
  inHotspot(
    'hold a sale twice',
    'sales/record-set',
    'export class RecordSet {',
    'export class RecordSet { size = 0; has = () => false; add = () => ++this.size > 0; } class Unused {',
  ),
  inHotspot("use the other router's sales", 'sales/copy', 'last?.routerId === routerId &&', 'last &&'),
  {
    name: 'let an old backup overwrite a batch',
    file: 'src/storage/tables/batches.ts',
    from: 'if (!here) return',
    to: 'return',
  },
  inHotspot(
    'put back spent codes from a backup',
    'backup/survey',
    'latest.removed.has(asRead(user.name)) || latest.used.has(asRead(user.name))',
    'false',
  ),
  inHotspot(
    'stamp by a clock that is not trusted',
    'scripts/on-login',
    ':if ($Trusted) do={ ${stampAndSell',
    ':if (true) do={\n${stampAndSell',
  ),
  inHotspot(
    'record a sale with no saved row first',
    'scripts/first-login',
    '/system script add name=$Key comment=($Tag . $Who) source=$Entry',
    ':set Entry $Entry',
  ),
  inRouterOs(
    'take a cut-off API reply as whole',
    'api/session',
    'hungUp(error) && rows.length > 0 ? cutOff : error',
    'rows.length > 0 ? undefined : error',
  ),
  inRouterOs('believe one 404 page', 'rest/transport', "reply.missing !== 'page-404'", 'true'),
  inHotspot(
    'sell the plan of a cut-off self-test',
    'profiles/plans-on-sale',
    '&& !isRehearsalPlan(profile)',
    '',
  ),
  inRouterOs(
    'take a login page for an empty list',
    'rest/reply',
    "throw new RouterError({ kind: 'not-router', cause: 'login-page' });",
    'return { rows, empty: false };',
  ),
  inRouterOs(
    'write to the router that was opened first',
    'client/index',
    'return { run: withEmptyPasswords(queue.run,',
    `const first = (globalThis.firstRun ??= queue.run), close = queue.close;
    queue.close = () => (delete globalThis.firstRun, close());
    return { run: withEmptyPasswords((command, options) => (isRead(command) ? queue.run : first)(command, options),`,
  ),
  {
    name: 'carry on after a failed save',
    file: 'src/storage/storage.ts',
    from: 'this.database.write([FORMAT_RECORD, ...due])',
    to: 'this.database.write([FORMAT_RECORD, ...due]).catch(() => undefined)',
  },
  ...OF_THE_VOUCHER_MODEL,
  ...OF_THE_TERMS,
  ...OF_THE_CLOCK,
  ...OF_THE_BOOKS,
];
