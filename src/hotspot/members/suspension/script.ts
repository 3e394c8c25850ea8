import { DAY } from '@/routeros/values/duration';
import { quoted, scriptMenu } from '@/routeros/values/script-text';
import { DUE_PATTERN, LATE, MEMBER_MARK } from '../../comment/member';
import { after, readClock, secondsOfMoment, stampAt } from '../../scripts/calendar';
import { compact } from '../../scripts/compact';
import { LIVE, REHEARSAL, type Edition } from '../../scripts/edition';
import { seal } from '../../scripts/seal';
import { KINDS } from '../logins';
import type { KindName, LoginKind } from '../logins/login-kind';
import type { Rules } from '../member';

// Each kind of login has a scheduler entry of its own. A script that names a missing menu does not start at all, so
// PPP inside the vouchers' monitor would stop every expiry on a router without that package.
//
// It remembers nothing. Each run makes the rows agree with the date, in one write each, so a power cut leaves none
// half done, and what a wrong clock did is undone by the first run after it is right again.

/** Marks the self-test's logins, which the installed script must not touch. */
export const TEST_MARK = 'hotspot-test-member:';

const DATE_LENGTH = 10;
const LATE_PATTERN = ' late[(]';

/** Patterns for the dates before the last one that is still served, and for the rest. The router then does the search. */
const splitDates = `
  ${secondsOfMoment('Edge', 'Now')}
  :set Edge ($Edge - ($graceDays * ${DAY}))
  ${stampAt('Edge')}
  :local Last ([:pick $Stamp 7 11] . "-" . [:pick [:tostr (101 + [:find $Months [:pick $Stamp 0 3]])] 1 3] . "-" . [:pick $Stamp 4 6])
  :local Unpaid "x"
  :local Paid $Last
  :foreach Place in=(2 , 3 , 5 , 6 , 8 , 9) do={
    :local Start ("|" . [:pick $Last 0 $Place] . "[")
    :local Above ([:tonum [:pick $Last $Place ($Place + 1)]] + 1)
    :set Unpaid ($Unpaid . $Start . [:pick "x0123456789" 0 $Above] . "]")
    :set Paid ($Paid . $Start . [:pick "0123456789x" $Above 11] . "]")
  }`;

type Pieces = LoginKind['script'] & { menu: string };

/** Cuts the comment into `$Head`, the plan `$Was` in our mark, and `$Rest`. */
function readLogin({ menu }: Pieces, mark: string): string {
  const head = mark.length + DATE_LENGTH;
  return `
    :local Comment [${menu} get $Login comment]
    :local Head [:pick $Comment 0 ${head}]
    :local Rest ${after('Comment', head)}
    :local Was ""
    :if ($Rest ~ "^${LATE_PATTERN}.*[)];") do={
      :set Was [:pick $Rest ${LATE.open.length} [:find $Rest "${LATE.close}"]]
      :set Rest ${after('Rest', `([:find $Rest "${LATE.close}"] + ${LATE.close.length})`)}
    }
    :local Who [${menu} get $Login name]`;
}

/** A payment may have been taken since the search. */
const requireStill = ({ menu }: Pieces, pattern: string): string => `
  :if (!(($Comment ~ ${pattern}) && ([${menu} get $Login comment] = $Comment))) do={:error "changed"}`;

const lateComment = (plan: string): string =>
  `comment=($Head . "${LATE.open}" . ${plan} . "${LATE.close}" . $Rest)`;

/** Where the other plan is missing, or would not hold it, the login is disabled. */
function suspend(pieces: Pieces, mark: string, moves: boolean): string {
  const { menu, canMove, disconnect } = pieces;
  const move = `
    :if (${canMove} && (!($Plan ~ "[)];"))) do={
      :do {
        ${menu} set $Login profile=$latePlan ${lateComment('$Plan')}
        :set Moved true
      } on-error={}
    }`;
  return `
    :local Plan [:tostr [${menu} get $Login profile]]
    ${moves ? ':if ($Plan = $latePlan) do={:error "moved already"}' : ''}
    ${readLogin(pieces, mark)}
    :if ($Was != "") do={:set Plan $Was}
    ${requireStill(pieces, '$Unpaid')}
    :local Moved false
    ${moves ? move : ''}
    :if (!$Moved) do={
      :do {
        ${menu} set $Login disabled=yes profile=$Plan ${lateComment('""')}
      } on-error={
        # Its plan has been deleted or renamed.
        ${menu} set $Login disabled=yes ${lateComment('""')}
      }
    }
    ${disconnect}`;
}

/** A login that the operator suspended has no mark, and one that was moved keeps whatever else was done to it. */
const restore = (pieces: Pieces, mark: string): string => `
  ${readLogin(pieces, mark)}
  ${requireStill(pieces, '$Paid')}
  :if ($Was = "") do={
    ${pieces.menu} set $Login disabled=no comment=($Head . $Rest)
  } else={
    ${pieces.menu} set $Login profile=$Was comment=($Head . $Rest)
    ${pieces.disconnect}
  }`;

function write(kind: KindName, { graceDays, latePlan }: Rules, edition: Edition, mark: string): string {
  const pieces = { ...KINDS[kind].script, menu: scriptMenu(KINDS[kind].logins.path) };
  const moves = pieces.canMove !== undefined && latePlan !== '';
  const each = (conditions: string, body: string): string => `
    :foreach Login in=[${pieces.menu} find where ${conditions} and comment~"^${mark}${DUE_PATTERN}"${pieces.only}] do={
      :do {${body}
      } on-error={}
    }`;
  const body = compact(`
    ${readClock(edition)}
    :if ($Trusted) do={
      ${splitDates}
      :set Unpaid ("^${mark}(" . $Unpaid . ")")
      :set Paid ("^${mark}(" . $Paid . ")[0-9-]*${LATE_PATTERN}.*[)];")
      ${each('disabled=no and comment~$Unpaid', suspend(pieces, mark, moves))}
      ${each('comment~$Paid', restore(pieces, mark))}
    }`);
  // The operator's text stays out of `compact`, which rewrites what looks like code.
  return seal(`:local graceDays ${graceDays};${moves ? `:local latePlan ${quoted(latePlan)};` : ''}${body}`);
}

export const suspensionScript = (kind: KindName, rules: Rules): string =>
  write(kind, rules, LIVE, MEMBER_MARK);

export const rehearsalScript = (kind: KindName, rules: Rules): string =>
  write(kind, rules, REHEARSAL, TEST_MARK);
