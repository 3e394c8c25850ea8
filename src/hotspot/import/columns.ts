// Headings without case, accents, spaces or punctuation. Of two that name one column, the earlier word wins.
export const LOGIN_HEADINGS =
  'username user login userid usuario utilisateur nomdutilisateur identifiant namapengguna pengguna kullaniciadi kullanici اسمالمستخدم المستخدم مستخدم';
export const PASSWORD_HEADINGS =
  'password pass passwd pwd pw pin katasandi sandi contrasena clave senha motdepasse sifre parola كلمةالمرور كلمةالسر الباسورد باسورد';
export const PLAN_HEADINGS =
  'profile userprofile profilename plan package profil perfil paket البروفايل بروفايل الباقة باقة الخطة';
export const NOTE_HEADINGS =
  'comment comments note notes remark remarks komentar keterangan comentario commentaire aciklama التعليق تعليق ملاحظات ملاحظة';

const HEADINGS = {
  name: `${LOGIN_HEADINGS} code vouchercode voucher kode kodevoucher codigo kod الكود كود الرمز رمز رقمالكرت الكرت name nama nombre nome nom الاسم اسم`,
  password: PASSWORD_HEADINGS,
  profile: PLAN_HEADINGS,
  timeLimit:
    'timelimit limituptime uptimelimit limittime bataswaktu limitedetiempo limitedetemps limitedetempo limitsaoras suresiniri حدالوقت',
  dataLimit:
    'datalimit limitbytestotal byteslimit limitbytes limitdata quota kuota kota batasdata bataskuota limitededatos limitededonnees limitededados limitsadata حدالبيانات',
  uploadLimit:
    'uploadlimit limitbytesin batasunggah limitedesubida limitedenvoi limitedeupload limitsaupload yuklemesiniri حدالرفع',
  downloadLimit:
    'downloadlimit limitbytesout batasunduh limitededescarga limitedereception limitededownload limitsadownload indirmesiniri حدالتنزيل',
  comment: NOTE_HEADINGS,
  disabled: 'disabled dinonaktifkan desactivado desactive desativado nadisable kapatildi تمالتعطيل معطل',
  macAddress: 'macaddress mac alamatmac direccionmac adressemac enderecomac macadresi عنوانmac',
  address: 'ipaddress ip alamatip direccionip adresseip enderecoip ipadresi عنوانip',
  server: 'server servidor serveur sunucu الخادم السيرفر',
  email: 'email correo courriel eposta البريدالالكتروني',
  routes: 'routes rute rutas rotas mgaruta rotalar المسارات',
  timeUsed:
    'timeused useduptime waktuterpakai tiempousado tempsutilise tempousado nagamitnaoras kullanilansure الوقتالمستخدم uptime',
  dataUsed:
    'dataused kuotaterpakai datosusados donneesutilisees dadosusados nagamitnadata kullanilanveri البياناتالمستخدمة',
  uploaded: 'uploaded bytesin diunggah subido envoye enviado naupload yuklenen الرفع',
  downloaded: 'downloaded bytesout diunduh descargado recu baixado nadownload indirilen التنزيل',
  wasUsed: 'wasused pernahdipakai fueusado dejautilise foiusado nagamitna kullanildi سبقاستخدامه',
  rawBytes: 'rawbytes',
};

type Heading = keyof typeof HEADINGS;

/** `rawBytes` holds no value of its own, only the bytes of the others. */
export type Column = Exclude<Heading, 'rawBytes'>;

const ROUTER_FIELD = /^limit(uptime|bytes)/;
const MIKHMON_HEADER = 'username,password,profile,timelimit,datalimit,comment';
const OWN_HEADER_START = `${MIKHMON_HEADER},disabled,macaddress,server,timeused,dataused`;

export interface Headings<Name> {
  places: Map<Name, number>;
  /** Up to the last heading. */
  width: number;
  /** Headings that mean nothing to us. */
  ignored: string[];
  /** A heading that stands over two columns. */
  repeated: string | undefined;
}

export interface Header extends Headings<Heading> {
  /** The names are voucher codes, which are their own passwords. */
  holdsCodes: boolean;
  /** Mikhmon quotes nothing, so a comment with commas runs on into further cells. */
  isMikhmon: boolean;
  /** It is this app's export, so its text is what a router held. */
  isOwn: boolean;
  /** A router means the time used by Uptime, and people often mean the limit. No other column tells which. */
  uptimeUnclear: boolean;
}

function wordOf(heading: string): string {
  return heading
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/[^a-z\d\u0621-\u063a\u0641-\u064a]/g, '');
}

const unplaced = (cells: readonly string[], places: ReadonlyMap<string, number>): string[] =>
  cells.filter((cell, place) => cell.trim() !== '' && ![...places.values()].includes(place));

/** Makes a function that finds these columns in a row of headings. */
export function headingsReader<Name extends string>(
  headings: Record<Name, string>,
): (cells: readonly string[]) => Headings<Name> {
  const meanings = new Map(
    Object.entries<string>(headings).flatMap(([column, words]) =>
      words.split(' ').map((word, rank) => [word, { column: column as Name, rank }] as const),
    ),
  );
  return (cells) => {
    const width = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
    const words = cells.slice(0, width).map(wordOf);
    const known = words.flatMap((word, place) => {
      const meaning = meanings.get(word);
      return meaning ? [{ ...meaning, place }] : [];
    });
    const places = new Map<Name, number>();
    let repeated: string | undefined;
    for (const { column, place } of known.sort((a, b) => a.rank - b.rank)) {
      const first = places.get(column);
      if (first === undefined) places.set(column, place);
      else if (words[first] === words[place]) repeated = cells[place];
    }
    return { places, width, repeated, ignored: unplaced(cells, places) };
  };
}

const readHeadings = headingsReader(HEADINGS);

/** Undefined for a row that names no column of user names. */
export function readHeader(cells: readonly string[]): Header | undefined {
  const { places, width, repeated } = readHeadings(cells);
  const words = cells.slice(0, width).map(wordOf);
  const namePlace = places.get('name');
  if (namePlace === undefined) return undefined;
  // In anyone else's list, an address is where the customer lives.
  if (cells.includes('address') && !places.has('address') && words.some((word) => ROUTER_FIELD.test(word)))
    places.set('address', cells.indexOf('address'));
  return {
    places,
    width,
    ignored: unplaced(cells, places),
    repeated,
    holdsCodes: /code|kod|codigo|voucher|كود|رمز|كرت/.test(words[namePlace] ?? ''),
    isMikhmon: words.join() === MIKHMON_HEADER,
    isOwn: words.join().startsWith(OWN_HEADER_START),
    uptimeUnclear: words[places.get('timeUsed') ?? -1] === 'uptime' && !places.has('timeLimit'),
  };
}
