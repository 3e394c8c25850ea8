import { isoDay } from '../days';
import { writeCsv } from '../documents/csv';
import { typedMoney } from '../input/typed-money';
import type { RouterTarget } from '../router-target';
import { readableText } from '../users/foreign-bytes';
import { booksOf } from './change-member';
import { KINDS } from './logins';
import { KIND_NAMES } from './logins/login-kind';
import { settled } from './period';
import { readMembersOf } from './roster';

const HEADINGS =
  'Name,Connection,Login,Password,Plan,Due date,Day of month,Monthly price,Phone,Note,Suspended,Earlier comment';

/** Every member as the router has it now, in a file that Import reads back. Only the operator's own suspension is in it. */
export async function membersCsv(target: RouterTarget): Promise<string> {
  const lists = await Promise.all(
    KIND_NAMES.map((kind) => readMembersOf(target.run, kind, KINDS[kind].details)),
  );
  const books = await booksOf(target);
  const rows = lists.flat().map((member) => {
    const { name, kind, login, plan, period, price, phone, note, suspendedBy, older } = settled(
      member,
      books,
    );
    const logIn = [{ exact: login.name }, { exact: login.password }, { exact: plan }];
    const rest = [{ exact: phone }, note, suspendedBy === 'operator' ? 'yes' : 'no', readableText(older)];
    return [name, kind, ...logIn, isoDay(period.due), period.day, typedMoney(price ?? 0), ...rest];
  });
  return writeCsv([HEADINGS.split(','), ...rows]);
}
