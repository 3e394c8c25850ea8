/** Headings without case, accents, spaces or punctuation. Of two that name one column, the earlier word wins. */
const HEADINGS = {
  name: 'username user login userid usuario utilisateur nomdutilisateur namapengguna pengguna code vouchercode voucher kode kodevoucher codigo name nama nombre nome nom',
  password: 'password pass passwd pwd pw pin katasandi sandi contrasena clave senha motdepasse',
  profile: 'profile userprofile profilename plan package profil perfil paket',
  timeLimit: 'timelimit limituptime uptimelimit limittime bataswaktu',
  dataLimit: 'datalimit limitbytestotal byteslimit limitbytes limitdata quota kuota batasdata',
  comment: 'comment comments note notes remark remarks komentar keterangan comentario commentaire',
  disabled: 'disabled',
  macAddress: 'macaddress mac',
  server: 'server',
  timeUsed: 'timeused uptime',
  dataUsed: 'dataused',
  rawBytes: 'rawbytes',
};

type Heading = keyof typeof HEADINGS;

/** `rawBytes` holds no value of its own, only the bytes of the others. */
export type Column = Exclude<Heading, 'rawBytes'>;

const WORDS = new Map(
  Object.entries(HEADINGS).flatMap(([column, words]) =>
    words.split(' ').map((word, rank) => [word, { column: column as Heading, rank }] as const),
  ),
);

const MIKHMON_HEADER = 'username,password,profile,timelimit,datalimit,comment';

export interface Header {
  places: Map<Heading, number>;
  /** Up to the last heading. */
  width: number;
  /** Headings that mean nothing to us. */
  ignored: string[];
  /** A heading that stands over two columns. */
  repeated: string | undefined;
  /** The names are voucher codes, which are their own passwords. */
  holdsCodes: boolean;
  /** Mikhmon quotes nothing, so a comment with commas runs on into further cells. */
  isMikhmon: boolean;
}

function wordOf(heading: string): string {
  return heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

/** Undefined for a row that names no column of user names. */
export function readHeader(cells: readonly string[]): Header | undefined {
  const width = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
  const words = cells.slice(0, width).map(wordOf);
  const known = words.flatMap((word, place) => {
    const meaning = WORDS.get(word);
    return meaning ? [{ ...meaning, place }] : [];
  });
  const places = new Map<Heading, number>();
  let repeated: string | undefined;
  for (const { column, place } of known.sort((a, b) => a.rank - b.rank)) {
    const first = places.get(column);
    if (first === undefined) places.set(column, place);
    else if (words[first] === words[place]) repeated = cells[place];
  }
  const namePlace = places.get('name');
  if (namePlace === undefined) return undefined;
  const used = new Set(places.values());
  return {
    places,
    width,
    ignored: cells.filter((cell, place) => cell.trim() !== '' && !used.has(place)),
    repeated,
    holdsCodes: /code|kode|codigo|voucher/.test(words[namePlace] ?? ''),
    isMikhmon: words.join() === MIKHMON_HEADER,
  };
}
