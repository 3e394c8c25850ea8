import fc from 'fast-check';
import { createRouter } from '@simulator/core';
import { quoted } from './script-text';

test('any text comes out of a router script as it went in', () => {
  const router = createRouter({ site: 'empty' });
  const hostile = fc.constantFrom(
    '"; /system reboot; "',
    '$user',
    '$[:error 1]',
    '\\',
    '\\41',
    'a\r\nb',
    '?',
  );
  const staysText = (text) => expect(router.runScript(`:put ${quoted(text)}`)).toEqual({ output: [text] });
  fc.assert(fc.property(fc.oneof(hostile, fc.string({ unit: 'binary' })), staysText), {
    seed: 3,
    numRuns: 300,
  });
});
