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
