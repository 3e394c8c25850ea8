import { MONTH_NAMES } from '@/routeros/values/wall-time';
import type { Edition } from './edition';

// Pieces of script. A moment is text such as `jan/07/2027 14:05:09`.

const pick = (variable: string, from: number, to: number): string => `[:pick $${variable} ${from} ${to}]`;
const digits = (variable: string, from: number, to: number): string => `[:tonum ${pick(variable, from, to)}]`;
const monthOf = (moment: string): string => `[:find $Months ${pick(moment, 0, 3)}]`;
const twoDigits = (number: string, base = 100): string => `[:pick [:tostr (${base} + ${number})] 1 3]`;

const YEAR = '20[0-9][0-9]';

/** A stamp in either style. Anything else is damaged, and must not be read as a date long past. */
export const STAMP_PATTERN =
  `^((${MONTH_NAMES.join('|')})/[0-3][0-9]/${YEAR}|${YEAR}-(0[1-9]|1[0-2])-[0-3][0-9])` +
  ' [0-2][0-9]:[0-5][0-9]:[0-5][0-9]';

/** Rewrites a moment that starts `2027-01-07` with its month's name. */
export const nameTheMonth = (moment: string): string => `
  :if ($${moment} ~ "^[0-9]") do={
    :set ${moment} (($Months->(${digits(moment, 5, 7)} - 1)) . "/" . ${pick(moment, 8, 10)} . "/" . ${pick(moment, 0, 4)} . ${pick(moment, 10, 19)})
  }`;

/** A number that grows with each minute, since RouterOS cannot order strings. */
export const minuteRank = (moment: string): string =>
  `[:tonum (${pick(moment, 7, 11)} . (10 + ${monthOf(moment)}) . ${pick(moment, 4, 6)} . ${pick(moment, 12, 14)} . ${pick(moment, 15, 17)})]`;

/** Sets `$Now`, and `$Trusted` to whether the clock has been set since the last boot. */
export const readClock = ({ clockWait }: Edition): string => `
  :local Months (${MONTH_NAMES.map((name) => `"${name}"`).join(',')})
  # Asked before the time is read, since the clock may jump at any moment until it is trusted.
  :local Trusted false
  :do {
    :if ([/system ntp client get enabled]) do={
      # RouterOS 6 has no status, and fails when asked for it.
      :do {
        :set Trusted ([/system ntp client get status] = "synchronized")
      } on-error={
        :set Trusted ([:typeof [/system ntp client get last-adjustment]] = "time")
      }
    } else={
      :set Trusted ([:typeof [/ip cloud get public-address]] = "ip")
    }
  } on-error={}
  :local Date [/system clock get date]
  :local Now ($Date . " " . [/system clock get time])
  ${nameTheMonth('Now')}
  # Midnight may have fallen between the date and the time, and a clock that was never set shows 1970.
  :set Trusted (($Trusted || ([/system resource get uptime] >= ${clockWait}s)) && ($Date = [/system clock get date]) && ($Now ~ "/20[0-9]"))`;

/**
 * Gives `$Stamp`, which is `$Minutes` after `$Now`. Years are counted from March, which puts the leap
 * day last and makes the months' lengths follow (153 × month + 2) / 5. Right until 2100.
 */
export const addValidity = `
  :set Minutes ((${digits('Now', 12, 14)} * 60) + ${digits('Now', 15, 17)} + $Minutes)
  :local Month ((${monthOf('Now')} + 10) % 12)
  :local Day ((((${digits('Now', 7, 11)} - ($Month / 10)) * 1461) / 4) + ((($Month * 153) + 2) / 5) + (${digits('Now', 4, 6)} - 1) + ($Minutes / 1440))
  :local Year ((($Day * 4) + 3) / 1461)
  :set Day ((($Day - (($Year * 1461) / 4)) * 5) + 2)
  :set Month ($Day / 153)
  :local Stamp (($Months->(($Month + 2) % 12)) . "/" . ${twoDigits('(($Day % 153) / 5)', 101)} . "/" . ($Year + ($Month / 10)) . " " . ${twoDigits('(($Minutes / 60) % 24)')} . ":" . ${twoDigits('($Minutes % 60)')} . ${pick('Now', 17, 20)})`;
