import type { DateStyle, Plan } from './foreign-plans';

// Mikhmon's behaviour, in scripts written for this simulator.

export function onLogin({ name, mode, price, sellingPrice = 0, validity, lock }: Plan): string {
  const sale = [
    '$Day',
    '$Clock',
    '$Guest',
    `"${price}"`,
    '$Ip',
    '$Device',
    `"${validity}"`,
    `"${name}"`,
    '$Label',
  ];
  return `:put (",${mode},${price},${validity},${sellingPrice},,${lock ? 'Enable' : 'Disable'},");
:local Guest [:tostr $user]; :local Ip [:tostr $address]; :local Device [:tostr $"mac-address"];
:local Day [/system clock get date]; :local Clock [:tostr [/system clock get time]];
:foreach Card in=[/ip hotspot user find where name=$Guest] do={
  :local Label [:tostr [/ip hotspot user get $Card comment]];
  :if (($Label = "") || ($Label ~ "^(vc|up)")) do={
    /system scheduler add name=$Guest interval="${validity}";
    :foreach Timer in=[/system scheduler find where name=$Guest] do={
      /ip hotspot user set $Card comment=[:tostr [/system scheduler get $Timer next-run]];
      /system scheduler remove $Timer;
    };
    /system script add name=(${sale.join(' . "-|-" . ')}) source=$Day comment="mikhmon";${
      lock ? '\n    /ip hotspot user set $Card mac-address=$Device;' : ''
    }
  };
}`;
}

const digits = (text: string, from: number, to: number): string => `[:tonum [:pick ${text} ${from} ${to}]]`;

/** An expression that orders the stamp in `text` to the minute. */
function minuteOf(style: DateStyle, text: string): string {
  const month = `([:find "janfebmaraprmayjunjulaugsepoctnovdec" [:pick ${text} 0 3]] / 3)`;
  const parts =
    style === 'iso'
      ? [
          digits(text, 0, 4),
          digits(text, 5, 7),
          digits(text, 8, 10),
          digits(text, 11, 13),
          digits(text, 14, 16),
        ]
      : [digits(text, 7, 11), month, digits(text, 4, 6), digits(text, 12, 14), digits(text, 15, 17)];
  return parts.reduce((sum, part) => `((${sum} * 100) + ${part})`);
}

/** Reads one date style only, and silently does nothing on a router or a stamp that has the other. */
export function monitor({ name, mode }: Plan, style: DateStyle): string {
  const date =
    style === 'iso' ? '20[0-9][0-9]-[0-9][0-9]-[0-9][0-9]' : '[a-z][a-z][a-z]/[0-9][0-9]/20[0-9][0-9]';
  return `:local Present ([/system clock get date] . " " . [:tostr [/system clock get time]]);
:if ($Present ~ "^${date} ") do={
  :local Minute ${minuteOf(style, '$Present')};
  :foreach Card in=[/ip hotspot user find where profile="${name}" and comment~"^${date} [0-9][0-9]:[0-9][0-9]"] do={
    :local Ends [:tostr [/ip hotspot user get $Card comment]];
    :if ((${minuteOf(style, '$Ends')} < $Minute) && ([:tostr [/ip hotspot user get $Card limit-uptime]] != "00:00:01")) do={
      :local Guest [:tostr [/ip hotspot user get $Card name]];
      /ip hotspot user ${mode === 'remc' ? 'remove $Card' : 'set $Card limit-uptime="1s"'};
      /ip hotspot active remove [/ip hotspot active find where user=$Guest];
    };
  };
}`;
}
