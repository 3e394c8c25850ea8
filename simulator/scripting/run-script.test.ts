import { runScript, ScriptError } from '.';

function smallRouter(version = '7.20') {
  const tables = {
    '/ip/hotspot/active': [
      { '.id': '*1', user: 'a', uptime: '1m20s' },
      { '.id': '*2', user: 'b', uptime: '2h' },
    ],
    '/ip/hotspot/user': [
      { '.id': '*1', name: '123', 'limit-uptime': '1s' },
      { '.id': '*2', name: 'kiosk', comment: 'vc:1' },
    ],
    '/system/resource': [{ version }],
    '/system/identity': [{ name: 'MikroTik' }],
  };
  const properties = {
    '/ip/hotspot/active': ['user', 'uptime'],
    '/ip/hotspot/user': ['name', 'password', 'profile', 'comment', 'limit-uptime'],
    '/system/identity': ['name'],
  };
  const log = [];
  const get = (menu, id) => {
    const row = tables[menu].find((row) => row['.id'] === id);
    if (!row) throw new ScriptError('no such item');
    return row;
  };
  const host = {
    properties: (menu) => properties[menu],
    rows: (menu) => tables[menu],
    get,
    add: (menu, values) => {
      const id = `*${tables[menu].length + 1}`;
      tables[menu].push({ '.id': id, ...values });
      return id;
    },
    set: (menu, id, values) => {
      if (!id) throw new ScriptError('not enough permissions (9)');
      Object.assign(get(menu, id), values);
    },
    remove: (menu, id) => tables[menu].splice(tables[menu].indexOf(get(menu, id)), 1),
    log: (level, message) => log.push(`${level}: ${message}`),
  };
  return { host, tables, log };
}

const run = (source, quirks = {}, variables = {}) => runScript(source, smallRouter().host, variables, quirks);

test.each([
  ['(10 / 3)', '3'],
  ['(10 % 3)', '1'],
  ['[:tonum "08"]', '8'],
  ['[:typeof [:tonum "23.8"]]', 'nil'],
  ['[:typeof [:tonum ""]]', 'nil'],
  ['[:typeof [:tonum " 100 "]]', 'nil'],
  ['("0123" = "123")', 'false'],
  ['[:tostr 1h30m]', '01:30:00'],
  ['[:tostr 1w7h2s]', '1w07:00:02'],
  ['[:typeof 007]', 'num'],
  ['[:typeof 1d]', 'time'],
  ['[:typeof *1]', 'id'],
  ['[:pick "abcde" 1 3]', 'bc'],
  ['[:find "abc" "b"]', '1'],
  ['[:find "abc" "a"]', '0'],
  ['[:typeof [:find "abc" "x"]]', 'nil'],
  ['[:len "length=8"]', '8'],
  ['("test123" ~ "[0-9]+")', 'true'],
  ['(1 . 2)', '12'],
  ['[:typeof (1 . 2)]', 'str'],
  ['[:typeof $Undeclared]', 'nothing'],
  ['([:tonum "x"] + 1)', '1'],
  ['("a" . [:tonum "x"])', 'a'],
  ['(20270107140509 < 20270107140510)', 'true'],
  ['(!(1 = 2))', 'true'],
  ['[:find ("jan","feb") "feb"]', '1'],
  ['([/ip hotspot user find]->1)', '*2'],
  ['([/ip hotspot active get *1 uptime] < 2m)', 'true'],
  ['[/ip hotspot user find where limit-uptime=1s and name~"^1"]', '*1'],
  ['[:typeof [/ip hotspot user get *1 name]]', 'str'],
  ['"\\"\\\\\\$\\41\\C3\\A9"', '"\\$Aé'],
])('%s is %s', (expression, result) => {
  expect(run(`:put ${expression}`)).toEqual({ output: [result] });
});

test.each([
  [':local X; :put [:typeof $X]', 'nothing'],
  [':local X; :put ($X + 1)', '1'],
  ['{ :local A 1; { :local A 2 }; :put $A }', '1'],
  [':local A 1; :if (true) do={ :set A 2 } else={ :set A 3 }; :put $A', '2'],
  [':local user "a"; :put [/ip hotspot active find where user=$user]', '*1;*2'],
  [':local UserName "a"; :put [/ip hotspot active find where user=$UserName]', '*1'],
  ['/ip hotspot user remove [find where name="none"]; :put [:len [/ip hotspot user find]]', '2'],
  [':put hello', 'hello'],
])('%s prints %s', (source, result) => {
  expect(run(source)).toEqual({ output: [result] });
});

test.each([
  [':put (10 / 0)', 'divide by zero'],
  [':put ("abc" < "xyz")', 'cannot compare if string is less than string'],
  [':put (true || ((1 / 0) = 1))', 'divide by zero'],
  [':if ("yes") do={}', 'conditional is not boolean'],
  [':error "stop"', 'stop'],
  [':put [/ip hotspot user get *9 name]', 'no such item'],
  [':put [/ip hotspot user get *1 status]', 'input does not match'],
])('%s fails at run time, where on-error catches it', (source, error) => {
  expect(run(`:put 1; ${source}; :put 2`)).toEqual({ output: ['1'], error: expect.stringContaining(error) });
  expect(run(`:do { ${source} } on-error={ :put "caught" }`)).toEqual({ output: ['caught'] });
});

test.each([
  ':set Undeclared 1',
  '/ip hotspot nothing find',
  '/ip hotspot user add colour="red"',
  '/ip hotspot user print',
  ':if (true) do ={}',
  ':put (1. 2)',
  ':put (10/2)',
  ':put (1 + 2 * 3)',
  ':put ("a" . (1,2,3))',
  ':put (abc = "abc")',
  ':put "$user"',
  ':put "\\c3"',
  ':put "é"',
  ':put [:pick "abc" 1]',
  ':put [:totime "90m"]',
  ':global A',
  ':delay 1s',
  ':return 1',
  ':for I from=1 to=2 do={}',
  ':while (true) do={}',
  ':log $Level "x"',
  ':put "open',
  `:put ${'('.repeat(5000)}1${')'.repeat(5000)}`,
])('%# a script holding a construct that is refused never starts', (source) => {
  expect(run(`:put 1; :if (false) do={ :do { ${source} } on-error={} }`)).toEqual({
    output: [],
    error: expect.stringMatching(/\(line 1 column \d+\)$/),
  });
});

test.each([
  '(5 = "5")',
  '("5" + 10)',
  '(23:00:00 + 2:00:00)',
  '(1 - 2)',
  '("1" ~ "\\\\d")',
  '("11" ~ "1{2}")',
  '("a" . [/ip hotspot user find])',
  '[/ip hotspot user get "kiosk" comment]',
])('%s is refused when it is reached, and on-error does not hide that', (expression) => {
  expect(run(`:do { :put ${expression} } on-error={}`).error).toMatch(/^outside the safe subset/);
});

test.each([
  ['typedVariables', ':put $user', '0123', '123'],
  ['strictPick', ':do { :put [:pick "ab" 0 5] } on-error={ :put "error" }', 'ab', 'error'],
  ['countsCharacters', ':put [:len "\\C3\\A9"]', '2', '1'],
  ['unsetIsEmptyText', ':put [:typeof [/ip hotspot user get *1 comment]]', 'nil', 'str'],
  ['lenientGet', ':do { :put [/ip hotspot user get [find] name] } on-error={ :put "error" }', 'error', '123'],
  ['looseWhere', ':put [/ip hotspot user find where name=0123]', '', '*1'],
  ['refusesEscapedQuestionMark', ':put "\\?"', '?', undefined],
])('%s can be switched', (quirk, source, off, on) => {
  expect(run(source, {}, { user: '0123' }).output[0]).toBe(off);
  expect(run(source, { [quirk]: true }, { user: '0123' }).output[0]).toBe(on);
});

test('an error names its command and line, after what was printed', () => {
  expect(run(':put "first"; /system/identity/set name=x')).toEqual({
    output: ['first'],
    error: 'not enough permissions (9) (/system/identity/set; line 1)',
  });
});

test('paths with slashes need RouterOS 7', () => {
  const source = ':put [/system/identity/get name]';
  expect(runScript(source, smallRouter('7.1').host)).toEqual({ output: ['MikroTik'] });
  expect(runScript(source, smallRouter('6.49.18').host).error).toMatch(/^expected command name/);
});

test('both spellings of the log command write a line', () => {
  const { host, log } = smallRouter();
  runScript('/log/info "started"\r\n:log warning ("a" . "b")', host);
  expect(log).toEqual(['info: started', 'warning: ab']);
});

test('a power cut passes through on-error and undoes nothing', () => {
  const { host, tables } = smallRouter();
  let statements = 0;
  host.beforeStatement = () => {
    if (++statements === 3) throw new Error('power cut');
  };
  const source = ':do { /ip hotspot user add name=007; /ip hotspot user add name="late" } on-error={}';
  expect(() => runScript(source, host)).toThrow('power cut');
  expect(tables['/ip/hotspot/user'].map(({ name }) => name)).toEqual(['123', 'kiosk', '007']);
});
