import type { Machine } from './machine';
import { FILES } from './paths';

/** The keys and texts of a router's own `errors.txt`. */
const STOCK_ERRORS = {
  'invalid-username': 'invalid username or password',
  'user-session-limit': 'no more sessions are allowed for user $(username)',
  'uptime-limit': 'user $(username) has reached uptime limit',
  'traffic-limit': 'user $(username) has reached traffic limit',
  'invalid-mac': 'user $(username) is not allowed to log in from this MAC address',
  'chap-missing': 'web browser did not send challenge response (try again, enable JavaScript)',
  'internal-error': 'internal error ($(error-orig))',
};

const page = (title: string, body = ''): string =>
  `<!doctype html>\n<html><head><title>${title}</title></head><body><h1>${title}</h1>${body}</body></html>\n`;

const REDIRECT =
  '$(if http-status == 302)Hotspot redirect$(endif)$(if http-header == "Location")$(link-redirect)$(endif)';

/** Plain stand-ins under the names of MikroTik's pages. Their form sends only plain passwords. */
const STOCK_PAGES = {
  'login.html': page(
    'Internet hotspot - Log in',
    '<p>$(error)</p><form action="$(link-login-only)" method="post"><label>Username <input name="username"></label><label>Password <input name="password" type="password"></label><button>Connect</button></form>',
  ),
  'alogin.html': page('You are logged in'),
  'status.html': page('Status', '<p>$(username), $(uptime)</p>'),
  'logout.html': page('You have logged out'),
  'error.html': page('Error', '<p>$(error)</p>'),
  'radvert.html': page('Advertisement'),
  'redirect.html': REDIRECT,
  'rlogin.html': REDIRECT,
  'md5.js': '// Empty in the simulator.\n',
  'errors.txt': Object.entries(STOCK_ERRORS)
    .map(([key, text]) => `${key} = ${text}\n`)
    .join(''),
};

/** Makes each folder on the way to a file. */
export function makeFolders(machine: Machine, path: string): void {
  const files = machine.table(FILES);
  const parts = path.split('/');
  for (let depth = 1; depth < parts.length; depth++) {
    const name = parts.slice(0, depth).join('/');
    if (!files.find(name)) files.add({ name, type: 'directory' });
  }
}

/** What `reset-html` does. Other files in the folder stay. */
export function writeStockPages(machine: Machine, folder: string): void {
  const files = machine.table(FILES);
  makeFolders(machine, `${folder}/`);
  for (const [file, contents] of Object.entries(STOCK_PAGES)) {
    const name = `${folder}/${file}`;
    const old = files.find(name);
    if (old) files.update(old, { contents });
    else files.add({ name, contents });
  }
}
