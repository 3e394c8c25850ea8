import { writeDuration } from '@/routeros/values/duration';
import { COUNTED_MARK } from '../comment/stamp';
import { writeMoney } from '../money';
import { countsWithoutValidity, NO_TERMS, writePlanHeader, type PlanTerms } from '../plan';
import { readClock } from './calendar';
import { compact } from './compact';
import { LIVE, type Edition } from './edition';
import {
  addSale,
  findUser,
  finishWaiting,
  isFirstLogin,
  leaveWaiting,
  orderHead,
  sellOnce,
  stampAndSell,
} from './first-login';
import { seal } from './seal';

const whoLoggedIn = `
  :local Who [:tostr $user]
  :local Mac [:tostr $"mac-address"]`;

const lockToDevice = `
  :do {
    :local Holder [/ip hotspot user find where name=$Who]
    :if ([:len $Holder] = 1) do={
      :if (!([:tostr [/ip hotspot user get $Holder mac-address]] ~ "[1-9A-F]")) do={
        /ip hotspot user set $Holder mac-address=$Mac
      }
    }
  } on-error={}`;

/** Mikhmon finds a month's sales by their owner, which not every caller may set. */
const addOwnedSale = (edition: Edition): string =>
  `:do {${addSale(edition)} owner=([:pick $Entry 21 24] . [:pick $Entry 28 32])} on-error={${addSale(edition)}}`;

function startValidity(terms: PlanTerms, edition: Edition): string {
  const beforeDevice = `${orderHead(terms.validity, terms.recordsSales)}${writeMoney(terms.price)}-|-`;
  const afterDevice = `-|-${writeDuration(terms.validity)}-|-`;
  return `
    # The monitor reads this line, for a login that the hook missed.
    :local Terms "${edition.tag}${beforeDevice}-|-${afterDevice}|@"
    :local Tag "${edition.tag}"
    :local Bar "-|-"
    :do {
      ${findUser}
      :if ${isFirstLogin} do={
        :local Order ("${beforeDevice}" . [:tostr $address] . $Bar . $Mac . "${afterDevice}" . [/ip hotspot user get $User profile])
        ${readClock(edition)}
        :if ($Trusted) do={
          ${stampAndSell(addOwnedSale(edition))}
          /system script remove [find where name=$Key]
        } else={
          ${leaveWaiting('$Order')}
        }
      }
    } on-error={}`;
}

/**
 * For a plan without a validity, which has no monitor: each login notes itself if it is a first one, and then
 * finishes every sale that is waiting, whether for the clock or since a power cut.
 */
function countSales(terms: PlanTerms, edition: Edition): string {
  const finish = `
    :local Stamp "${COUNTED_MARK}"
    ${sellOnce(addOwnedSale(edition))}
    /system script remove [find where name=$Key]`;
  return `
    :local Tag "${edition.countingTag}"
    :local Bar "-|-"
    :do {
      ${whoLoggedIn}
      ${terms.lockToDevice ? lockToDevice : ''}
      ${findUser}
      :if ${isFirstLogin} do={
        # One that was in use before the plan counted sales is no new sale. The minute allows for a late hook.
        :local New (([/ip hotspot user get $User uptime] < 1m) && (!($Note ~ "^vc-renewed-(imported|restored)")))
        :foreach Session in=[/ip hotspot active find where user=$Who] do={
          :do {
            :if ([/ip hotspot active get $Session uptime] >= 1m) do={:set New false}
          } on-error={}
        }
        :if ($New) do={
          ${leaveWaiting(`("${orderHead(0, true)}${writeMoney(terms.price)}-|-" . [:tostr $address] . $Bar . $Mac . $Bar . $Bar . [/ip hotspot user get $User profile])`)}
        }
      }
    } on-error={}
    ${readClock(edition)}
    :if ($Trusted) do={
      # Another login may have removed the row.
      ${finishWaiting(edition.countingTag, finish, ':do {/system script remove $Row} on-error={}')}
    }`;
}

/** Empty for a profile with no terms, which stays a plain one. */
export function onLoginScript(terms: PlanTerms, edition = LIVE): string {
  const header = writePlanHeader(terms);
  if (header === writePlanHeader(NO_TERMS)) return '';
  if (countsWithoutValidity(terms)) return seal(`${header};${compact(countSales(terms, edition))}`);
  if (terms.validity === 0 && !terms.lockToDevice) return seal(header);
  const body = compact(`
    ${whoLoggedIn}
    ${terms.validity > 0 ? startValidity(terms, edition) : ''}
    ${terms.lockToDevice ? lockToDevice : ''}`);
  return seal(`${header};${body}`);
}
