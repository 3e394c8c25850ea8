import { writeDuration } from '@/routeros/values/duration';
import { COUNTED_MARK } from '../comment/stamp';
import { writeMoney } from '../money';
import { writeMinutes, type PlanTerms } from '../plan';
import { digits, secondsOfMoment, stampAt } from './calendar';
import type { Edition } from './edition';

// Pieces of script that the on-login hook and the monitor share. A first login that is still to be
// stamped is an `$Order`: the plan's `orderHead`, then the sale's fields from the price to the plan.

export const ORDER_HEAD_LENGTH = 9;

/** `S` when the sale is recorded, then the validity in minutes. */
export function orderHead(validity: number, recordsSales: boolean): string {
  return (recordsSales ? 'S' : 'N') + writeMinutes(validity);
}

const TERMS_END = '|@';

/** `$Terms` as a script holds them: an order with no device and no plan, and a mark for where it ends. */
export function writeTerms(
  { validity, price }: Pick<PlanTerms, 'validity' | 'price'>,
  sold: boolean,
): string {
  const fields = [writeMoney(price), '', '', validity > 0 ? writeDuration(validity) : '', TERMS_END];
  return orderHead(validity, sold) + fields.join('-|-');
}

export const termsIn = (text: string, from: number | string): string =>
  `[:pick $${text} ${from} [:find $${text} "${TERMS_END}"]]`;

/** Starts the name, and is the comment, of each row that keeps earlier terms: see `expiry/kept-terms.ts`. */
export const KEPT_TERMS = 'hotspot-terms';

/** Replaces `$Terms` with those kept for all who have this `$Note`, or for `$Who` alone. Whether to sell is the plan's. */
export const preferKeptTerms = (key: string): string => `
  :foreach Name in=("",$Who) do={
    :foreach Saved in=[/system script find where name=("${KEPT_TERMS}" . ${key} . $Bar . $Name . $Bar . $Note)] do={
      :local Source [/system script get $Saved source]
      :set Terms ([:pick $Terms 0 1] . ${termsIn('Source', 1)})
    }
  }`;

/** Looks up `$Who`. `$Key` names this one sale: a renewal has a new comment, and so a new key. */
export const findUser = `
  :local User [/ip hotspot user find where name=$Who]
  # Each hotspot server can have a user of this name. The one that is online and has no stamp is meant.
  :if ([:len $User] > 1) do={
    :foreach Session in=[/ip hotspot active find where user=$Who] do={
      :local Server [/ip hotspot active get $Session server]
      :foreach Own in=[/ip hotspot user find where name=$Who and server=$Server] do={
        :if (([:tostr [/ip hotspot user get $Own comment]] . "vc") ~ "^(vc|up)") do={:set User [/ip hotspot user find where name=$Who and server=$Server]}
      }
    }
  }
  :local Note [:tostr [/ip hotspot user get $User comment]]
  :local Key ($Tag . $Who . $Bar . $Note . $Bar)`;

/** Whether this login starts a validity. An empty comment counts too. */
export const isFirstLogin = '(([:len $User] = 1) && (($Note . "vc") ~ "^(vc|up)"))';

/** The row that asks the monitor to stamp this login once the clock is trusted. */
export const leaveWaiting = (order: string): string =>
  `/system script add name=($Key . "wait") comment=($Tag . $Who) source=${order}`;

export const addSale = ({ salesComment }: Edition): string =>
  `/system script add name=[:pick $Entry 21 [:len $Entry]] comment="${salesComment}" source=[:pick $Entry 21 32]`;

/**
 * Carries out `$Order` with `$Stamp`. The stamp and the sale are first saved together, in a row whose name the router
 * keeps unique. Whoever finds that name taken, after a power cut or in a second login at the same moment,
 * finishes the work with the row's values, and the router refuses the repeated sale.
 */
export const sellOnce = (sell: string): string => `
  :local Entry ([:pick $Order 0 1] . $Stamp . [:pick $Now 0 11] . $Bar . [:pick $Now 12 20] . $Bar . $Who . $Bar . [:pick $Order ${ORDER_HEAD_LENGTH} [:len $Order]] . $Bar . $Note)
  :do {
    /system script add name=$Key comment=($Tag . $Who) source=$Entry
  } on-error={
    :foreach Saved in=[/system script find where name=$Key] do={:set Entry [/system script get $Saved source]}
  }
  :if ([:tostr [/ip hotspot user get $User comment]] = $Note) do={
    :if ($Entry ~ "^S") do={
      :do {${sell}} on-error={}
    }
    /ip hotspot user set $User comment=([:pick $Entry 1 21] . " " . $Note)
  }`;

/** A voucher that was made with no validity is only marked as counted. */
export const stampAndSell = (sell: string): string => `
  ${secondsOfMoment('Ends', 'Now')}
  :local Minutes ${digits('Order', 1, ORDER_HEAD_LENGTH)}
  :set Ends ($Ends + ($Minutes * 60))
  ${stampAt('Ends')}
  :if ($Minutes = 0) do={:set Stamp "${COUNTED_MARK}"}
  ${sellOnce(sell)}`;

/** Runs `finish` on the `$Order` of each row that `$Tag` marks, and removes the row. */
export const finishWaiting = (tag: string, finish: string): string => `
  :foreach Row in=[/system script find where comment~("^" . $Tag)] do={
    :do {
      :local Who [/system script get $Row comment]
      :set Who [:pick $Who ${tag.length} [:len $Who]]
      ${findUser}
      # Once the user is stamped or renewed, the row has another key.
      :if ([:typeof [:find [/system script get $Row name] $Key]] = "num") do={
        :local Order [/system script get $Row source]
        ${finish}
      }
    } on-error={}
    # A login, or another run, may have removed it.
    :do {/system script remove $Row} on-error={}
  }`;
