import { DAY } from '@/routeros/values/duration';
import { NOTE_FIELDS, PADDING, SMALLEST_JUMP, writeClockNote, ZERO } from '../../clock/note';
import { TOLERANCE } from '../../clock/reading';
import { digits, secondsOfMoment, secondsOfTime } from '../calendar';
import type { Edition } from '../edition';

// Stamps follow the clock: when it jumps, they move by as much, so each voucher keeps its time left whichever reading
// was right. `clock/note.ts` explains the variables.

const WIDTH = String(PADDING).length;
const BLANK = writeClockNote({});
const NOTE_TEXT = `("#"${NOTE_FIELDS.map((field) => ` . " " . ($Pad + $${field})`).join('')})`;
/** By how much the first runs of two boots may differ in uptime. Less than the time between runs. */
const FIRST_RUN_SPREAD = 45;

export const loadNote = ({ clockNote }: Edition): string => `
  :local NoteRow [/system script find where name="${clockNote}"]
  :local Pad ${PADDING}
  :local Noted ""
  :foreach Saved in=$NoteRow do={:set Noted [:tostr [/system script get $Saved source]]}
  :local Fields "${BLANK}"
  :if (([:len $Noted] = ${BLANK.length}) && (!($Noted ~ "[^# 0-9]"))) do={:set Fields $Noted}
  ${NOTE_FIELDS.map((field, index) => {
    const at = 2 + index * (WIDTH + 1);
    return `:local ${field} (${digits('Fields', at, at + WIDTH)} % $Pad)`;
  }).join('\n')}`;

/** Fails once another run has dealt with an event: what this one knows is then out of date. */
export const requireSameNote = `
  :foreach Saved in=$NoteRow do={
    :if ([/system script get $Saved source] != $Noted) do={:error "overtaken"}
  }`;

const addNote = ({ clockNote }: Edition, source: string): string =>
  `/system script add name="${clockNote}" comment="${clockNote}" policy=read,write source=${source}`;
const findNote = ({ clockNote }: Edition, also = ''): string =>
  `[/system script find where name="${clockNote}"${also}]`;

export const saveNote = (edition: Edition): string => `
  :set Fields ${NOTE_TEXT}
  :do {/system script set ${findNote(edition, ' and source=$Noted')} source=$Fields} on-error={
    # Editing a row needs every policy that someone has given it, and replacing it does not.
    /system script remove $NoteRow
    ${addNote(edition, '$Fields')}
    :set NoteRow ${findNote(edition)}
  }
  :set Noted $Fields
  ${requireSameNote}`;

const differ = (one: string, other: string | number, by: number): string =>
  `((${one} >= (${other} + ${by})) || (${other} >= (${one} + ${by})))`;
const flag = (name: string, condition: string): string => `
  :set ${name} 0
  :if (${condition}) do={:set ${name} 1}`;

const startNote = (edition: Edition): string => `
  :set Base $Seen
  :set Since $Uptime
  :set Up $Uptime
  :set Zone $Offset
  ${flag('Sure', '$Confirmed')}
  :if ([:len $NoteRow] = 0) do={
    :set Noted ${NOTE_TEXT}
    # On a full disk vouchers are still ended, and none is deleted.
    :do {${addNote(edition, '$Noted')}} on-error={}
    :set NoteRow ${findNote(edition)}
  } else={
    ${saveNote(edition)}
  }`;

/** Nothing measures the time that a router was off, so only a clock that cannot be right counts as a jump. */
const measureRestart = `
  # A clock that was set by hand may have shown local time in the wrong zone.
  :if (($Sure = 0) && ($Offset < $Zone)) do={:set Turn ${ZERO}}
  :local Gap (($Seen + ${2 * ZERO}) - ($Base + $Up + $Turn))
  ${flag('Unsure', `(!$Confirmed) && ($Sure = 1) && ($Drift = ${ZERO})`)}
  :if ($Unsure = 1) do={
    :set OldBefore ${PADDING - 1}
    :set OldAreMarked 0
  } else={
    :if (($Gap + ${SMALLEST_JUMP}) < ${ZERO}) do={:set Leap $Gap}
    # The clock had been put back, and is now far enough on to have been put right.
    :if (($Drift < ${ZERO}) && (($Gap + $Drift + ${SMALLEST_JUMP}) >= ${2 * ZERO})) do={:set Leap (${2 * ZERO} - $Drift)}
  }
  :set Ran ($Ran + $Up)
  :set Base $Seen
  :set Since $Uptime
  ${flag('Reopens', '$Confirmed')}`;

/** In whole minutes, so that a jump and its return cancel out. */
const measureJump = `
  :local Step (((($Seen + ${ZERO + 30}) - $Base) / 60) * 60)
  :set Base (($Base + $Step) - ${ZERO})
  :set Leap (($Step + ${ZERO}) - $Turn)
  ${flag('Reopens', `$Leap < ${ZERO}`)}`;

/** `$Turn` is the change of zone, which moves every stamp, and `$Leap` the rest of the jump. */
const planMove = `
  :local Turn ((${ZERO} + $Offset) - $Zone)
  :local Leap ${ZERO}
  :set OldBefore (($Base + $Since) - ${SMALLEST_JUMP})
  ${flag('OldAreMarked', `($Unsure = 1) || ($Drift < ${ZERO})`)}
  :if ($Restarted = 1) do={${measureRestart}
  } else={${measureJump}
  }
  :set MoveBy (($Turn + $Leap) - ${ZERO})
  :set MoveOldBy $Turn
  # This boot's clock may have been ahead from its start, so older stamps never move back further than they went on.
  :if ($Unsure = 0) do={
    :if ($Drift > ${ZERO}) do={:set MoveOldBy (($MoveOldBy + ${ZERO}) - $Drift)}
    :set Drift (($Drift + $Leap) - ${ZERO})
    :if ($Drift > ${ZERO}) do={:set MoveOldBy (($MoveOldBy + $Drift) - ${ZERO})}
  }
  :if (($Restarted = 1) && ($Confirmed || ($Drift > ${ZERO}))) do={:set Drift ${ZERO}}
  :if ${differ('$MoveBy', ZERO, TOLERANCE)} do={
    :set JumpAt $Clock
    :set JumpBy $MoveBy
  }
  ${flag('Sure', '$Confirmed')}
  :set Zone $Offset
  :set Up $Uptime
  :set Restarted 0
  :set Moving 1
  :set Moves ($Moves + 1)
  :set MoveAt $Clock`;

/** Notes a restart or a jump. Declares `$Clock` and `$Uptime`, and sets `$Steady`. */
export const watchClock = (edition: Edition): string => `
  ${secondsOfMoment('Clock', 'Now')}
  ${secondsOfTime('Uptime', '$UptimeThen')}
  :local Seen ($Clock - $Uptime)
  :local Apart ${differ('$Seen', '$Base', SMALLEST_JUMP)}
  :local Offset ${DAY}
  # West of Greenwich it may come as a number near 2^32.
  :if ([:typeof $ZoneThen] = "num") do={:set Offset (($ZoneThen + ${DAY}) % ${2 ** 32})}
  :set Steady ($Trusted && ($Moving = 0))
  :if (($Base > 0) && ($Restarted = 0) && (($Uptime < $Up) || ($Apart && ($Up < ${edition.firstRunBy}) && ($Uptime < ($Up + ${FIRST_RUN_SPREAD}))))) do={
    :set Restarted 1
    :if (!$Steady) do={${saveNote(edition)}
    }
  }
  :if ($Steady) do={
    :if ($Base = 0) do={${startNote(edition)}
    } else={
      :local Event ($Apart || ($Restarted = 1))
      :if ($Event) do={${planMove}
      }
      :if ($Event || ($Zone != $Offset)) do={
        :set Zone $Offset
        ${saveNote(edition)}
      }
    }
  }`;

/** Straight after `readClock`. A clock that jumps between the readings is left to the next run. */
export const readUptimeAndZone = `
  :local UptimeThen [/system resource get uptime]
  :local ZoneThen ""
  :do {:set ZoneThen [/system clock get gmt-offset]} on-error={}
  :set Trusted ($Trusted && ([:pick [:tostr [/system clock get time]] 0 2] = [:pick $Now 12 14]))`;
