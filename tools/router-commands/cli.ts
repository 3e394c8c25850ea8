import { join } from 'node:path';
import { checkCommands } from './check';
import { readLists } from './lists';

/** `npm run check-commands -- FOLDER` */
function main([folder]: string[]): boolean {
  if (!folder) throw new Error('Name the folder of command lists: npm run check-commands -- FOLDER');
  const lists = readLists(folder);
  const { problems, counts } = checkCommands(join(__dirname, '../..'), lists);
  const names = Object.entries(counts).map(([reader, count]) => `${count} in ${reader}`);
  console.log(
    `Names checked against RouterOS ${lists.map(({ version }) => version).join(', ')}: ${names.join(', ')}`,
  );
  for (const problem of problems) console.log(problem);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} router commands`);
  return problems.length === 0;
}

try {
  process.exitCode = main(process.argv.slice(2)) ? 0 : 1;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
