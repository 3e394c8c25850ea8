import { HOUR } from '@/routeros/values/duration';
import { ZERO } from '../../clock/note';
import { ENDED_MARK, MOVED_MARK } from '../../comment/stamp';
import { has, secondsOfTime, stampAt } from '../calendar';
import type { Edition } from '../edition';
import { saveNote } from './clock-watch';
import { eachRunning, findInDoubt, ifUnchanged, readEnd, readOurs, readStampedTerms } from './vouchers';

/** A jump is seen at the next run, at most this long after it. */
const SEEN_WITHIN = 90;

/** Fails for a voucher that the hook stamped after the jump: it began just now, and has had no more use than that. */
const skipIfStampedSince = `
  :if ((($Ends + ${SEEN_WITHIN}) >= ($MoveAt + $Validity)) && ($Ends <= ($Latest + $Validity))) do={
    ${secondsOfTime('Used', '[/ip hotspot user get $User uptime]')}
    :foreach Session in=[/ip hotspot active find where user=$Who] do={
      ${secondsOfTime('Online', '[/ip hotspot active get $Session uptime]')}
      :if ($Online > $Used) do={:set Used $Online}
    }
    :if (($Ends + $Used) <= ($Latest + $Validity + ${SEEN_WITHIN})) do={:error "stamped since"}
  }`;

/** The mark says that this move has reached the stamp. With `h`, it says that the stamp is from an earlier boot. */
const moveOne = (edition: Edition): string => `
  ${readEnd}
  ${readOurs(edition)}
  :if ($MovedMark ~ (":" . $Moves . "[h;]")) do={:error "moved"}
  ${readStampedTerms(edition)}
  ${skipIfStampedSince}
  :local IsOld ($Ends < ($OldBefore + $Longest))
  :if ($OldAreMarked = 1) do={:set IsOld ($MovedMark ~ "h")}
  :local Moved (($Ends + $MoveBy) - ${ZERO})
  :local Close ";"
  :if ($IsOld) do={
    :set Moved (($Ends + $MoveOldBy) - ${ZERO})
    :set Close "h;"
  }
  # A clock that catches up must not give an ended voucher a stamp that is still to come.
  :if ((!$Runs) && ($Moved > $Ends) && ($Moved > $MoveAt)) do={:set Moved $Ends}
  ${stampAt('Moved')}
  ${ifUnchanged(`/ip hotspot user set $User comment=($Stamp . $EndedMark . " ${MOVED_MARK}" . $Moves . $Close . $Rest)`)}`;

const reopenOne = (edition: Edition): string => `
  ${readEnd}
  ${readOurs(edition)}
  :if ($Ends > $MoveAt) do={
    :local Limit [:pick $EndedMark ${1 + ENDED_MARK.length} ([:find $EndedMark "s"] + 1)]
    ${ifUnchanged('/ip hotspot user set $User limit-uptime=$Limit comment=($Head . $MovedMark . $Rest)')}
  }`;

/** The marks of older stamps stay for as long as a later jump will need them. */
const clearMarks = (edition: Edition): string => `
  :foreach User in=[/ip hotspot user find where comment~$Shape and comment~" ${MOVED_MARK}"] do={
    :do {
      :local Comment [/ip hotspot user get $User comment]
      ${readOurs(edition)}
      :if (!(($MovedMark ~ "h") && (($Unsure = 1) || ($Drift < ${ZERO})))) do={
        ${ifUnchanged('/ip hotspot user set $User comment=($Head . $EndedMark . $Rest)')}
      }
    } on-error={}
  }`;

/** Carries out the move that the note describes. A run that repeats it, or follows a power cut, moves none twice. */
export const moveStamps = (edition: Edition): string => `
  :if ($Moving = 1) do={
    :local InDoubt ${findInDoubt('":"')}
    :local Latest ($MoveAt + 30)
    :if (($Clock > $MoveAt) && ($Clock < ($MoveAt + ${HOUR}))) do={:set Latest ($Clock + 30)}
    :if (($MoveBy != ${ZERO}) || ($MoveOldBy != ${ZERO}) || ($Unsure = 1)) do={
      ${eachRunning(moveOne(edition), has('InDoubt', 'User'))}
    }
    :if ($Reopens = 1) do={
      :foreach User in=$InDoubt do={
        :do {${reopenOne(edition)}
        } on-error={}
      }
    }
    :set Moving 0
    ${saveNote(edition)}
    ${clearMarks(edition)}
  }`;
