import { DAY, WEEK } from '@/routeros/values/duration';
import { MONTH_NAMES } from '@/routeros/values/wall-time';
import type { Edition } from './edition';

// Pieces of script. A moment is text such as `jan/07/2027 14:05:09`. For sums it becomes seconds since the year 0,
// with years counted from March: the leap day comes last, and the months' lengths follow (153 × month + 2) / 5.
// Right until 2100.

const pick = (variable: string, from: number, to: number): string => `[:pick $${variable} ${from} ${to}]`;
export const digits = (variable: string, from: number, to: number): string =>
  `[:tonum ${pick(variable, from, to)}]`;
/** The text from a position to its end. */
export const after = (variable: string, from: number | string): string =>
  `[:pick $${variable} ${from} [:len $${variable}]]`;
export const has = (list: string, item: string): string => `([:typeof [:find $${list} $${item}]] = "num")`;

const twoDigits = (number: string, base = 100): string => `[:pick [:tostr (${base} + ${number})] 1 3]`;
const timeOfDay = (text: string, at: number): string =>
  `(${digits(text, at, at + 2)} * 3600) + (${digits(text, at + 3, at + 5)} * 60) + ${digits(text, at + 6, at + 8)}`;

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

/** Declares `name` as the seconds of a moment. */
export const secondsOfMoment = (name: string, moment: string): string => `
  :local ${name} (([:find $Months ${pick(moment, 0, 3)}] + 10) % 12)
  :set ${name} ((((((${digits(moment, 7, 11)} - ($${name} / 10)) * 1461) / 4) + ((($${name} * 153) + 2) / 5) + (${digits(moment, 4, 6)} - 1)) * ${DAY}) + ${timeOfDay(moment, 12)})`;

/** Declares `$Stamp` as the moment of so many seconds. */
export const stampAt = (seconds: string): string => `
  :local Year (((($${seconds} / ${DAY}) * 4) + 3) / 1461)
  :local Day (((($${seconds} / ${DAY}) - (($Year * 1461) / 4)) * 5) + 2)
  :local Stamp (($Months->((($Day / 153) + 2) % 12)) . "/" . ${twoDigits('(($Day % 153) / 5)', 101)} . "/" . ($Year + ($Day / 1530)) . " " . ${twoDigits(`(($${seconds} / 3600) % 24)`)} . ":" . ${twoDigits(`(($${seconds} / 60) % 60)`)} . ":" . ${twoDigits(`($${seconds} % 60)`)})`;

/** Declares `name` as the seconds of a time, through its text `1w2d03:04:05`: RouterOS 6 has no other way. */
export function secondsOfTime(name: string, time: string): string {
  const text = `${name}Text`;
  const take = (unit: string, seconds: number): string => `
    :if ($${text} ~ "${unit}") do={
      :set ${name} ($${name} + ([:tonum [:pick $${text} 0 [:find $${text} "${unit}"]]] * ${seconds}))
      :set ${text} ${after(text, `([:find $${text} "${unit}"] + 1)`)}
    }`;
  return `
    :local ${name} 0
    :local ${text} [:tostr ${time}]
    ${take('w', WEEK)}
    ${take('d', DAY)}
    :if ($${text} ~ ":") do={:set ${name} ($${name} + ${timeOfDay(text, 0)})}`;
}

/** Sets `$Now`, `$Confirmed` when a time service has set the clock since the last boot, and `$Trusted`. */
export const readClock = ({ clockWait }: Edition): string => `
  :local Months (${MONTH_NAMES.map((name) => `"${name}"`).join(',')})
  # Asked before the time is read, since the clock may jump at any moment until it is trusted.
  :local Confirmed false
  :do {
    :if ([/system ntp client get enabled]) do={
      # RouterOS 6 has no status, and fails when asked for it.
      :do {
        :set Confirmed ([/system ntp client get status] = "synchronized")
      } on-error={
        :set Confirmed ([:typeof [/system ntp client get last-adjustment]] = "time")
      }
    } else={
      :set Confirmed ([/ip cloud get update-time] && ([:typeof [/ip cloud get public-address]] = "ip"))
    }
  } on-error={}
  :local Date [/system clock get date]
  :local Now ($Date . " " . [/system clock get time])
  ${nameTheMonth('Now')}
  # Midnight may have fallen between the date and the time.
  :local Whole ($Date = [/system clock get date])
  # A clock that was never set shows 1970.
  :local Trusted (($Confirmed || ([/system resource get uptime] >= ${clockWait}s)) && $Whole && ($Now ~ "/20[0-9]"))`;
