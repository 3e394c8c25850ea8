import { DAY, HOUR } from '@/routeros/values/duration';
import { DAYS_OF_DOUBT, SMALLEST_JUMP } from '../../clock/note';
import { DOUBT_DIGITS, ENDED_MARK } from '../../comment/stamp';
import { secondsOfTime } from '../calendar';
import type { Edition } from '../edition';
import { saveNote } from './clock-watch';
import { clearOfSuspicion } from './missed-logins';
import { eachRunning, findInDoubt, ifUnchanged, readEnd, readOurs, readStampedTerms } from './vouchers';

const planRemoves = '($Script ~ "^:put [(][^,],rem")';

/** The days that the router has run in all, so many seconds and days from now, as the mark writes them. */
const runningDay = (seconds: string, days: number): string =>
  `(":" . [:pick [:tostr (${10 ** DOUBT_DIGITS + days} + (($Ran + $Uptime + ${seconds}) / ${DAY}))] 1 ${1 + DOUBT_DIGITS}])`;

/** A validity that began under this boot's watch was measured by the uptime. Any other rests on the clock alone. */
const endOne = (edition: Edition): string => `
  ${readOurs(edition)}
  ${secondsOfTime('Limit', '[/ip hotspot user get $User limit-uptime]')}
  :if ($Limit = 1) do={:error "ended"}
  ${readStampedTerms(edition)}
  :local Measured (($Longest > 0) && (!($MovedMark ~ "h")) && (($Ends + ${SMALLEST_JUMP}) >= ($Base + $Since + $Longest)))
  :local Doubt ""
  :if (!$Measured) do={:set Doubt ${runningDay('$Longest', DAYS_OF_DOUBT + 1)}}
  ${ifUnchanged(`
    :if ($Measured && ${planRemoves}) do={
      /ip hotspot user remove $User
    } else={
      /ip hotspot user set $User limit-uptime=1s comment=($Head . " ${ENDED_MARK}" . $Limit . "s" . $Doubt . ";" . $MovedMark . $Rest)
    }`)}
  /ip hotspot active remove [find where user=$Who]
  :set AnyEnded true`;

export const endOverdue = (edition: Edition): string => `
  :local AnyEnded false
  ${eachRunning(`
    ${readEnd}
    ${clearOfSuspicion}
    :if ($Ends < $Clock) do={${endOne(edition)}
    }`)}
  # So that a router which is often switched off still adds up the time that it has run.
  :if ($AnyEnded && ($Uptime > ($Up + ${HOUR}))) do={
    :set Up $Uptime
    ${saveNote(edition)}
  }`;

/** Deletes, or keeps for good, those whose days of doubt are over. One pattern matches every earlier day. */
export const settleEndings = (edition: Edition): string => `
  :local Tomorrow ${runningDay('0', 1)}
  :local Earlier ":x"
  :foreach Place in=(${Array.from({ length: DOUBT_DIGITS }, (_, index) => index + 1).join(' , ')}) do={
    :set Earlier ($Earlier . "|" . [:pick $Tomorrow 0 $Place] . "[" . [:pick "x0123456789" 0 ([:tonum [:pick $Tomorrow $Place ($Place + 1)]] + 1)] . "]")
  }
  :foreach User in=${findInDoubt('$Earlier')} do={
    :do {
      ${readEnd}
      ${readOurs(edition)}
      :if (($Ends < $Clock) && ($EndedMark ~ ("s(" . $Earlier . ")"))) do={
        ${readStampedTerms(edition)}
        ${ifUnchanged(`
          :if ${planRemoves} do={
            /ip hotspot user remove $User
          } else={
            /ip hotspot user set $User comment=($Head . [:pick $EndedMark 0 [:find $EndedMark "s"]] . "s;" . $Rest)
          }`)}
      }
    } on-error={}
  }`;
