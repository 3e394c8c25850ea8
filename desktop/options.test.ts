import { parseOptions } from './options';

test('without flags, the command opens the browser on its fixed port', () => {
  expect(parseOptions([])).toEqual({ port: 8747, open: true, help: false, version: false });
});

test.each([[['--port', '9000', '--no-open']], [['--no-open', '--port=9000']]])('reads %j', (args) => {
  expect(parseOptions(args)).toMatchObject({ port: 9000, open: false });
});

test.each(['http', '', '80.5', '65536', '-1', '0x50'])('refuses the port "%s" and names it', (port) => {
  expect(() => parseOptions([`--port=${port}`])).toThrow(`0 to 65535, not "${port}"`);
});

test('names an unknown flag', () => {
  expect(() => parseOptions(['--prot', '1'])).toThrow('--prot');
});
