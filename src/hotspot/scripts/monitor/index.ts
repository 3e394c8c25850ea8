import { readClock } from '../calendar';
import { compact } from '../compact';
import { LIVE, type Edition } from '../edition';
import { addSale, finishWaiting, stampAndSell } from '../first-login';
import { seal } from '../seal';
import { loadNote, readUptimeAndZone, watchClock } from './clock-watch';
import { endOverdue, settleEndings } from './endings';
import { findNewSessions, noteMissedLogins } from './missed-logins';
import { moveStamps } from './move-stamps';
import { findPlans, findVouchers } from './vouchers';

/**
 * The one scheduler script that serves every plan on a router. Whatever judges a date goes under `$Steady`: there
 * `$Clock`, the time in seconds, is trusted, and the stamps have followed its last jump.
 */
function write(edition: Edition): string {
  const body = compact(`
    :local Tag "${edition.tag}"
    :local Bar "-|-"
    # Read before the clock, so that a jump which another run deals with is not taken for a second one.
    ${loadNote(edition)}
    ${readClock(edition)}
    ${readUptimeAndZone}
    ${findPlans}
    ${findNewSessions}
    :local Steady false
    :do {
      ${watchClock(edition)}
      ${findVouchers}
      ${moveStamps(edition)}
      :if ($Steady) do={
        ${endOverdue(edition)}
        ${settleEndings(edition)}
      }
    } on-error={:set Steady false}
    ${noteMissedLogins(edition)}
    :if ($Steady) do={
      ${finishWaiting(edition.tag, stampAndSell(addSale(edition)))}
    }`);
  return seal(body);
}

const written = new Map<Edition, string>();

export function monitorScript(edition = LIVE): string {
  const script = written.get(edition) ?? write(edition);
  written.set(edition, script);
  return script;
}
