import { writeDuration } from '@/routeros/values/duration';
import { writeMoney } from '../../money';
import { NO_TERMS, writePlanHeader, type PlanTerms } from '../../plan';
import { readClock } from './calendar';
import { compact } from './compact';
import { LIVE, type Edition } from './edition';
import { addSale, findUser, isFirstLogin, leaveWaiting, orderHead, stampAndSell } from './first-login';
import { seal } from './seal';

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

/** Empty for a profile with no terms, which stays a plain one. */
export function onLoginScript(terms: PlanTerms, edition = LIVE): string {
  const header = writePlanHeader(terms);
  if (header === writePlanHeader(NO_TERMS)) return '';
  if (terms.validity === 0 && !terms.lockToDevice) return seal(header);
  const body = compact(`
    :local Who [:tostr $user]
    :local Mac [:tostr $"mac-address"]
    ${terms.validity > 0 ? startValidity(terms, edition) : ''}
    ${terms.lockToDevice ? lockToDevice : ''}`);
  return seal(`${header};${body}`);
}
