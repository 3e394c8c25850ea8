import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createInstance } from 'i18next';
import { MOST_FILE_BYTES, MOST_ROWS } from '@/hotspot/import/read-table';
import { readUserFile } from '@/hotspot/import/read-user-file';
import transfer from '@/ui/translations/en/transfer.json';

const USAGE = `Usage: npm run --silent read-users -- [--uptime limit|used] FILE

Prints the users and the bad rows of a CSV file as JSON. It contacts no router.
Exits with 1 when the file is refused. --uptime says what a column headed Uptime holds, where the file does not.`;

const translator = createInstance();
void translator.init({
  lng: 'en',
  resources: { en: { transfer } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
const t = translator.getFixedT('en', 'transfer');

async function main(args: string[]): Promise<void> {
  const options = { help: { type: 'boolean' }, uptime: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  const [name, ...more] = positionals;
  const uptimeIs = (['limit', 'used'] as const).find((meaning) => meaning === values.uptime);
  if (name === undefined || more.length > 0 || uptimeIs !== values.uptime) throw new Error(USAGE);
  // npm moves to the project's folder before it runs a script.
  const path = resolve(process.env.INIT_CWD ?? '', name);
  const tooLarge = (await stat(path)).size > MOST_FILE_BYTES;
  const file = tooLarge
    ? ({ refused: 'too-large' } as const)
    : await readUserFile(await readFile(path), { uptimeIs });
  if ('refused' in file) {
    const limits = { size: `${MOST_FILE_BYTES / 1024 ** 2} MB`, rows: MOST_ROWS };
    const message = `${t(`refused.${file.refused}.title`)}. ${t(`refused.${file.refused}.text`, limits)}`;
    process.exitCode = 1;
    return console.log(JSON.stringify({ ...file, message }, null, 2));
  }
  const badRows = file.bad.map((row) => {
    const column = 'column' in row && row.column && t(`columns.${row.column}`);
    return { ...row, message: t(`causes.${row.cause}`, { replace: { ...row, column } }) };
  });
  const { ignoredColumns, guessedWord } = file;
  const users = file.rows.map(({ user }) => user);
  console.log(JSON.stringify({ users, badRows, ignoredColumns, guessedWord }, null, 2));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
