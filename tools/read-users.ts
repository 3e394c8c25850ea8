import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { MOST_FILE_BYTES, MOST_ROWS, readUserFile } from '@/hotspot/import/read-user-file';
import english from '@/ui/translations/en/transfer.json';

const USAGE = `Usage: npm run --silent read-users -- FILE

Prints the users and the bad rows of a CSV file as JSON. It contacts no router.
Exits with 1 when the file is refused.`;

function fill(sentence: string, values: object): string {
  return sentence.replace(/{{(\w+)[^}]*}}/g, (_, name: string) => String(Reflect.get(values, name)));
}

async function main([name, ...more]: string[]): Promise<void> {
  if (name === '--help') return console.log(USAGE);
  if (name === undefined || more.length > 0) throw new Error(USAGE);
  // npm moves to the project's folder before it runs a script.
  const path = resolve(process.env.INIT_CWD ?? '', name);
  const tooLarge = (await stat(path)).size > MOST_FILE_BYTES;
  const file = tooLarge ? ({ refused: 'too-large' } as const) : await readUserFile(await readFile(path));
  if ('refused' in file) {
    const { title, text } = english.refused[file.refused];
    const limits = { size: `${MOST_FILE_BYTES / 1024 ** 2} MB`, rows: MOST_ROWS };
    process.exitCode = 1;
    return console.log(JSON.stringify({ ...file, message: fill(`${title}. ${text}`, limits) }, null, 2));
  }
  const badRows = file.bad.map((row) => {
    const column = 'column' in row && row.column && english.columns[row.column];
    return { ...row, message: fill(english.causes[row.cause], { ...row, column }) };
  });
  const { ignoredColumns, guessedWord } = file;
  const users = file.rows.map(({ user }) => user);
  console.log(JSON.stringify({ users, badRows, ignoredColumns, guessedWord }, null, 2));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
