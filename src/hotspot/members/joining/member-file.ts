import { inSlices } from '@/lib/in-slices';
import type { Particulars } from '../../comment/member';
import { unguardCell } from '../../documents/csv';
import { wasRewritten } from '../../documents/rewritten-cells';
import { flagOf } from '../../import/cell-values';
import {
  headingsReader,
  LOGIN_HEADINGS,
  NOTE_HEADINGS,
  PASSWORD_HEADINGS,
  PLAN_HEADINGS,
} from '../../import/columns';
import { readTable, type TableRefusal } from '../../import/read-table';
import { readTypedMoney } from '../../input/typed-money';
import { plainText, readTypedInteger } from '../../input/typed-text';
import { dayOfMonth, monthOf } from '../../days';
import type { KindName } from '../logins/login-kind';
import { dueOn, type Due } from '../period';
import { readDueDate, type DateReading } from './due-date';
import { LONGEST } from './sizes';

const readHeadings = headingsReader({
  login: `${LOGIN_HEADINGS} secret pppoeusername pppoeuser account`,
  name: 'name fullname customer customername client member nama namapelanggan pelanggan nombre cliente nom nome pangalan ad adsoyad isim musteri الاسم اسم المشترك',
  password: PASSWORD_HEADINGS,
  plan: `${PLAN_HEADINGS} forfait plano`,
  due: 'duedate due paiduntil expiry expirydate expires expiration jatuhtempo tanggaljatuhtempo vencimiento fechadevencimiento echeance datedecheance vencimento datadevencimento takdangpetsa sonodeme sonodemetarihi vade تاريخالاستحقاق الاستحقاق تاريخالانتهاء',
  day: 'dayofmonth',
  phone:
    'phone phonenumber mobile whatsapp wa tel telepon nohp hp telefono celular telephone telefone telepono telefon الهاتف رقمالهاتف',
  note: `${NOTE_HEADINGS} catatan nota remarque observacao tala not الملاحظة`,
  price:
    'monthlyprice hargaperbulan preciomensual prixmensuel buwanangpresyo aylikucret السعرالشهري price fee monthlyfee harga tarif precio prix preco mensalidade presyo fiyat ucret السعر',
  kind: 'connection kind type service jenis koneksi koneksyon tipo conexion connexion conexao uri tur baglanti النوع الاتصال',
  suspended: 'suspended disabled',
  older: 'earliercomment',
});

type MemberColumn =
  ReturnType<typeof readHeadings>['places'] extends Map<infer Column, number> ? Column : never;

/** What a row leaves out may be known from a login that the router has. */
export interface FileMember extends Particulars {
  line: number;
  login: string;
  kind: KindName | undefined;
  password: string;
  plan: string;
  due: Due;
  suspended: boolean;
  older: string;
}

export interface BadMemberRow {
  line: number;
  login: string;
  cause:
    'broken-row' | 'bad-value' | 'repeated' | 'member-already' | 'no-password' | 'no-plan' | 'kind-unclear';
  /** As the file heads it. */
  column?: string;
  value?: string;
}

export interface MemberFile {
  rows: FileMember[];
  bad: BadMemberRow[];
  ignoredColumns: string[];
  guessedWord: string | undefined;
}

export interface MemberFileOptions extends DateReading {
  currencyDecimals?: number;
}

type Cell = (column: MemberColumn) => string;

const CURRENCY = /^[^\d.,(-]+\.?|\s*[$€£₦₱₺]$/g;

function readRow(
  cell: Cell,
  options: MemberFileOptions,
): Omit<FileMember, 'line'> | MemberColumn | 'ambiguous' {
  const [login, password, phone] = [cell('login'), cell('password'), cell('phone')];
  const unusable = (['login', 'password', 'phone'] as const).find((column) => wasRewritten(cell(column)));
  const tooLong = (Object.keys(LONGEST) as (keyof typeof LONGEST)[]).find(
    (column) => cell(column).length > LONGEST[column],
  );
  if (login === '' || /[\p{Cc}\ufffd]/u.test(login)) return 'login';
  if (tooLong ?? unusable) return (tooLong ?? unusable) as MemberColumn;

  const date = readDueDate(cell('due'), options);
  if (typeof date !== 'number') return date === 'ambiguous' ? date : 'due';
  const day = readTypedInteger(cell('day')) ?? 0;
  const due =
    day <= 31 && day > 0 && dayOfMonth(monthOf(date), day) === date ? { due: date, day } : dueOn(date);
  const amount = plainText(cell('price').replace(/ [A-Z]{3}$/, '')).replace(CURRENCY, '');
  const price =
    cell('price') === '' ? undefined : readTypedMoney(amount || '?', options.currencyDecimals ?? 2);
  if (typeof price === 'string') return 'price';
  const kindText = plainText(cell('kind'));
  const kind = /ppp/.test(kindText) ? 'pppoe' : /hotspot|wi-?fi/.test(kindText) ? 'hotspot' : undefined;
  if (kindText !== '' && !kind) return 'kind';
  const suspended = flagOf(cell('suspended'));
  if (suspended === undefined) return 'suspended';
  const [name, note, plan, older] = [cell('name'), cell('note'), cell('plan'), cell('older')];
  return { login, kind, password, plan, due, suspended, older, name, phone, note, price };
}

export type MemberFileRefusal = { refused: TableRefusal } | { refused: 'date-order'; example: string };

/** Reads a CSV file of members. It knows nothing of any router. */
export async function readMemberFile(
  bytes: Uint8Array,
  options: MemberFileOptions = {},
): Promise<MemberFile | MemberFileRefusal> {
  const table = await readTable(bytes, (cells) => {
    const header = readHeadings(cells);
    return header.places.has('login') && header.places.has('due') ? header : undefined;
  });
  if ('refused' in table) return table;
  const { places, ignored, width } = table.layout.header;
  const [rows, bad]: [FileMember[], BadMemberRow[]] = [[], []];
  let example: string | undefined;
  await inSlices(table.rows, ({ line, cells, flaw }) => {
    const cell: Cell = (column) => unguardCell(cells[places.get(column) ?? -1]?.trim() ?? '');
    const login = cell('login');
    if (flaw || cells.slice(width).some((extra) => extra.trim() !== ''))
      return void bad.push({ line, login, cause: 'broken-row' });
    const read = readRow(cell, options);
    if (read === 'ambiguous') example ??= cell('due');
    else if (typeof read === 'object') rows.push({ line, ...read });
    else
      bad.push({
        line,
        login,
        cause: 'bad-value',
        column: table.layout.headings[places.get(read) ?? -1],
        value: read === 'password' ? '…' : cell(read).slice(0, 40),
      });
  });
  if (example !== undefined) return { refused: 'date-order', example };
  return { rows, bad, ignoredColumns: ignored, guessedWord: table.guessedWord };
}
