import { minuteRank, nameTheMonth, readClock, STAMP_PATTERN } from './calendar';
import { compact } from './compact';
import { LIVE, type Edition } from './edition';
import { addSale, findUser, finishWaiting, isFirstLogin, leaveWaiting, stampAndSell } from './first-login';
import { seal } from './seal';

/** Plans are known by the tag in their script, so a rename changes nothing. */
const readPlan = `
  :local Plan [/ip hotspot user get $User profile]
  :local Terms [/ip hotspot user profile get [find where name=$Plan] on-login]`;

/** Each look-up reads the whole table of users, so older sessions get one only once an hour. */
const noteMissedLogins = ({ tag }: Edition): string => `
  :foreach Row in=[/ip hotspot active find] do={
    :do {
      :if (([/ip hotspot active get $Row uptime] < 3m) || ($Now ~ ":00:")) do={
        :local Who [/ip hotspot active get $Row user]
        ${findUser}
        ${readPlan}
        :if (${isFirstLogin.slice(1, -1)} && ($Terms ~ $Tag)) do={
          ${leaveWaiting(`([:pick $Terms ([:find $Terms $Tag] + ${tag.length}) [:find $Terms "|@"]] . $Plan)`)}
        }
      }
    } on-error={}
  }`;

const endOverdue = `
  :local Expired [/ip hotspot user find where limit-uptime=1s]
  :foreach User in=[/ip hotspot user find where comment~"${STAMP_PATTERN}"] do={
    :do {
      :if ([:typeof [:find $Expired $User]] != "num") do={
        :local Stamp [/ip hotspot user get $User comment]
        ${nameTheMonth('Stamp')}
        :if (${minuteRank('Stamp')} < ${minuteRank('Now')}) do={
          :local Who [/ip hotspot user get $User name]
          ${readPlan}
          :if ($Terms ~ $Tag) do={
            :if ([:pick $Terms 8 11] = "rem") do={
              /ip hotspot user remove $User
            } else={
              /ip hotspot user set $User limit-uptime=1s
            }
            /ip hotspot active remove [find where user=$Who]
          }
        }
      }
    } on-error={}
  }`;

/** The one scheduler script that serves every plan on a router. */
export function monitorScript(edition = LIVE): string {
  const body = compact(`
    :local Tag "${edition.tag}"
    :local Bar "-|-"
    ${readClock(edition)}
    ${noteMissedLogins(edition)}
    :if ($Trusted) do={
      ${finishWaiting(edition.tag, stampAndSell(addSale(edition)), '/system script remove $Row')}
      ${endOverdue}
    }`);
  return seal(body);
}
