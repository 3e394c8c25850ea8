import { has } from '../calendar';
import type { Edition } from '../edition';
import { findUser, isFirstLogin, leaveWaiting } from '../first-login';
import { readTerms } from './vouchers';

// Looking up a user reads the whole table, so only a session that may be a first login gets a look-up.

/** Declares `$Suspects`, the names of those who have just logged in, and `$Cleared`, those of them with a stamp. */
export const findNewSessions = `
  :local Sessions [/ip hotspot active find]
  :local Suspects ("","")
  :local Cleared ("","")
  :foreach Session in=$Sessions do={
    :do {
      :if ([/ip hotspot active get $Session uptime] < 3m) do={:set Suspects ($Suspects , [/ip hotspot active get $Session user])}
    } on-error={}
  }`;

/** For a stamped `$User`. */
export const clearOfSuspicion = `
  :if ([:len $Suspects] > 2) do={
    :local Name [/ip hotspot user get $User name]
    :if ${has('Suspects', 'Name')} do={:set Cleared ($Cleared , $Name)}
  }`;

/** Each run also takes one older session in turn, for someone who was online before the plan had its script. */
export const noteMissedLogins = (edition: Edition): string => `
  :do {
    :local Turn ((([:tonum [:pick $Now 12 14]] * 60) + [:tonum [:pick $Now 15 17]]) % [:len $Sessions])
    :set Suspects ($Suspects , [/ip hotspot active get ($Sessions->$Turn) user])
  } on-error={}
  :foreach Who in=$Suspects do={
    :if (!${has('Cleared', 'Who')}) do={
      :set Cleared ($Cleared , $Who)
      :do {
        ${findUser}
        :local Plan [/ip hotspot user get $User profile]
        :if (${isFirstLogin} && ${has('OurPlans', 'Plan')}) do={
          ${readTerms(edition)}
          ${leaveWaiting('($Terms . $Plan)')}
        }
      } on-error={}
    }
  }`;
