import { COUNTED_MARK } from '../comment/stamp';
import {
  countsWithoutValidity,
  endsVouchers,
  NO_TERMS,
  termsOf,
  writePlanHeader,
  type PlanTerms,
} from '../plan';
import { after, readClock } from './calendar';
import { compact } from './compact';
import { LIVE, type Edition } from './edition';
import {
  addSale,
  findUser,
  finishWaiting,
  isFirstLogin,
  leaveWaiting,
  sellOnce,
  stampAndSell,
  termsIn,
  preferKeptTerms,
  writeTerms,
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

/** Declares `$Order` from `$Terms`, which the device goes into the middle of. */
const orderWithDevice = ({ kept }: PlanTerms): string => `
  ${kept ? preferKeptTerms(`"${kept.key}"`) : ''}
  :local At ([:find $Terms $Bar] + 3)
  :local Order ([:pick $Terms 0 $At] . [:tostr $address] . $Bar . $Mac . ${after('Terms', '($At + 3)')} . [/ip hotspot user get $User profile])`;

function startValidity(terms: PlanTerms, edition: Edition): string {
  return `
    # The monitor reads this line, for a login that the hook missed.
    :local Terms "${edition.tag}${writeTerms(terms, terms.recordsSales)}"
    :local Tag "${edition.tag}"
    :local Bar "-|-"
    :do {
      ${findUser}
      :if ${isFirstLogin} do={
        :set Terms ${termsIn('Terms', edition.tag.length)}
        ${orderWithDevice(terms)}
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
          :local Terms "${writeTerms(terms, true)}"
          :set Terms ${termsIn('Terms', 0)}
          ${orderWithDevice(terms)}
          ${leaveWaiting('$Order')}
        }
      }
    } on-error={}
    ${readClock(edition)}
    :if ($Trusted) do={
      ${finishWaiting(edition.countingTag, finish)}
    }`;
}

/** Empty for a profile with no terms, which stays a plain one. */
export function onLoginScript(wanted: PlanTerms, edition = LIVE): string {
  const header = writePlanHeader(wanted);
  if (header === writePlanHeader(NO_TERMS)) return '';
  // The text must follow from the header alone, which is how a script is known for ours.
  const terms = { ...wanted, recordsSales: termsOf({ onLogin: header }).recordsSales };
  const ends = endsVouchers(terms);
  if (!ends && (countsWithoutValidity(terms) || (terms.kept && terms.recordsSales)))
    return seal(`${header};${compact(countSales(terms, edition))}`);
  if (!ends && !terms.lockToDevice) return seal(header);
  const body = compact(`
    ${whoLoggedIn}
    ${ends ? startValidity(terms, edition) : ''}
    ${terms.lockToDevice ? lockToDevice : ''}`);
  return seal(`${header};${body}`);
}
