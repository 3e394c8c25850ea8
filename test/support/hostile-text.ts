/** Texts that mean something to a script, an address, a page, a spreadsheet, a printer or a translation. */
export const HOSTILE_TEXTS = [
  'a"; /system reboot; "',
  "it's `x` \\ \\22",
  '$[/user remove admin] $name',
  '</title><script>alert(1)</script>&lt;',
  '=cmd|" /C calc"!A0',
  '../../user?name=x&.proplist=password#%2A+',
  '=.id=*1,*2 .tag=7 ?#|',
  'one\r\nHost: elsewhere\r\n\r\ntwo',
  '\x1b@\x1dV\x00\x07',
  '😀👩‍👧',
  '\u202eمرحبا שלום',
  '{{name}} {{- router}} $t(common:retry) $& $1',
  '__proto__',
  'constructor',
];
