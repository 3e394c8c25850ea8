/** A router's record, for `saveRouter`. Its host is a name that no test can look up. */
export const sampleRouter = (fields = {}) => ({
  id: 'cafe',
  name: 'Cafe',
  host: 'router.test',
  port: 80,
  protocol: 'rest',
  useHttps: false,
  allowSelfSigned: false,
  username: 'admin',
  lastStatus: 'unknown',
  createdAt: 0,
  ...fields,
});

/** Each code is a name, or the fields of a confirmed one. */
export const batchOf = (codes, fields = {}) => ({
  id: 'b1',
  routerId: 'r',
  createdAt: 1,
  profile: 'Day',
  timeLimit: 0,
  dataLimit: 0,
  price: 5_000_000,
  sellingPrice: 0,
  validity: 86_400,
  countsSales: fields.validity !== 0,
  seller: '',
  shape: { prefix: '', length: 6, characters: 'mixed' },
  codes: codes.map((code) => ({ state: 'confirmed', ...(code.name ? code : { name: code }) })),
  retired: [],
  ...fields,
});
