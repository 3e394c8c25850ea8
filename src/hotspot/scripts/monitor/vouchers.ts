import type { Profile } from '@/routeros/menus/profiles';
import type { HotspotUser } from '@/routeros/menus/users';
import { ENDED_MARK, endsOnAnyProfile, MOVED_MARK } from '../../comment/stamp';
import { KEPT_FIELD, KEPT_KEY_LENGTH, termsOf } from '../../plan';
import { after, digits, has, nameTheMonth, secondsOfMoment, STAMP_PATTERN } from '../calendar';
import type { Edition } from '../edition';
import { ORDER_HEAD_LENGTH, orderHead, termsIn, preferKeptTerms } from '../first-login';
import { requireSameNote } from './clock-watch';

// Pieces of the monitor that find stamped users and read one of them.

/** Ended, perhaps by a wrong clock. `days` is a pattern for the start of the mark's last part. */
export const findInDoubt = (days: string): string =>
  `[/ip hotspot user find where limit-uptime=1s and comment~($Shape . " ${ENDED_MARK}") and comment~("[0-9]s(" . ${days} . ")")]`;

const planNames = (name: string, pattern: string): string => `
  :local ${name} ("","")
  :foreach Profile in=[/ip hotspot user profile find where on-login~${pattern}] do={
    :set ${name} ($${name} , [/ip hotspot user profile get $Profile name])
  }`;

/** Plans are known by the tag in their script, so a rename changes nothing. */
export const findPlans = `
  ${planNames('OurPlans', '$Tag')}
  ${planNames('ExpiringPlans', '",(rem|remc|ntf|ntfc),"')}`;

export const findVouchers = `
  :local Shape "${STAMP_PATTERN}"
  :local Stamped [/ip hotspot user find where comment~$Shape]
  :local Expired [/ip hotspot user find where limit-uptime=1s and comment~$Shape]`;

/** Both lists are in the table's order, so one pass leaves out the expired without asking the router about them. */
export const eachRunning = (body: string, orAlso = 'false'): string => `
  :local Next 0
  :foreach User in=$Stamped do={
    :local Runs ([:tostr $User] != [:tostr ($Expired->$Next)])
    :if (!$Runs) do={:set Next ($Next + 1)}
    :if ($Runs || ${orAlso}) do={
      :do {${body}
      } on-error={}
    }
  }`;

/** Declares `$Comment`, and `$Ends` for its stamp in seconds. */
export const readEnd = `
  :local Comment [:tostr [/ip hotspot user get $User comment]]
  :if (!($Comment ~ $Shape)) do={:error "renewed"}
  :local Written $Comment
  ${nameTheMonth('Written')}
  ${secondsOfMoment('Ends', 'Written')}`;

const takeMark = (name: string, mark: string): string => `
  :local ${name} ""
  :if (($Rest ~ "^ ${mark}") && ($Rest ~ ";")) do={
    :set ${name} [:pick $Rest 0 ([:find $Rest ";"] + 1)]
    :set Rest ${after('Rest', `[:len $${name}]`)}
  }`;

/**
 * Cuts `$Comment` into `$Head`, `$EndedMark`, `$MovedMark` and `$Rest`. Fails for a user that is not ours to touch:
 * one that another tool's monitor ends, or whose comment only looks like a voucher's.
 */
export const readOurs = ({ voucherNote }: Edition): string => `
  :local Head [:pick $Comment 0 ([:find $Comment " "] + 9)]
  :local Rest ${after('Comment', '[:len $Head]')}
  ${takeMark('EndedMark', ENDED_MARK)}
  ${takeMark('MovedMark', MOVED_MARK)}
  :local Plan [:tostr [/ip hotspot user get $User profile]]
  # The hook leaves a space after the stamp of an empty comment.
  :if (!(${has('OurPlans', 'Plan')} || ((!${has('ExpiringPlans', 'Plan')}) && (($Rest . "vc:") ~ "^ (${voucherNote})")))) do={:error "not ours"}`;

/** The same rule for the app. Without `allProfiles`, it leaves out the vouchers that are on other profiles. */
export function monitorEnds(
  ourPlans: readonly Profile[],
  allProfiles?: readonly Profile[],
): (user: Pick<HotspotUser, 'profile' | 'comment'>) => boolean {
  const ours = new Set(ourPlans.map(({ name }) => name));
  const expiring = new Set(allProfiles?.filter((plan) => termsOf(plan).validity > 0).map(({ name }) => name));
  const adopts = ours.size > 0 && allProfiles !== undefined;
  return ({ profile, comment }) =>
    ours.has(profile) || (adopts && !expiring.has(profile) && endsOnAnyProfile(comment));
}

/** Declares `$Script` as the hook of `$Plan`, `$Terms` for `$Who` with `$Note`, and their longest validity in seconds. */
export const readTerms = ({ tag }: Edition): string => `
  :local Script ""
  :local Terms "${orderHead(0, false)}"
  :local Longest 0
  :foreach Profile in=[/ip hotspot user profile find where name=$Plan and on-login~$Tag] do={
    :set Script [/ip hotspot user profile get $Profile on-login]
    :set Terms ${termsIn('Script', `([:find $Script $Tag] + ${tag.length})`)}
  }
  :if ($Script ~ ",${KEPT_FIELD}") do={
    :local Kept ${after('Script', `([:find $Script ",${KEPT_FIELD}"] + ${1 + KEPT_FIELD.length})`)}
    :set Longest (${digits('Kept', KEPT_KEY_LENGTH, KEPT_KEY_LENGTH + ORDER_HEAD_LENGTH - 1)} * 60)
    ${preferKeptTerms(`[:pick $Kept 0 ${KEPT_KEY_LENGTH}]`)}
  }
  :local Validity (${digits('Terms', 1, ORDER_HEAD_LENGTH)} * 60)
  :if ($Validity > $Longest) do={:set Longest $Validity}`;

/** After `readOurs`. */
export const readStampedTerms = (edition: Edition): string => `
  :local Who [/ip hotspot user get $User name]
  :local Note $Rest
  :if ([:len $Rest] > 0) do={:set Note ${after('Rest', 1)}}
  ${readTerms(edition)}`;

/** The app, or another run, may have changed the user since it was read. */
export const ifUnchanged = (write: string): string => `
  ${requireSameNote}
  :if ([:tostr [/ip hotspot user get $User comment]] != $Comment) do={:error "changed"}
  ${write}`;
