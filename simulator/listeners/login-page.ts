import { NO_CHALLENGE } from '../core/admission';
import type { Router } from '../core/router';
import { htmlReply, serveHttp } from './http';
import type { Connection, Service } from './service';

const FORM =
  '<form action="/login"><label>Username <input name="username"></label><label>Password <input name="password" type="password"></label><button>Connect</button></form>';

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

export function loginPage(status: number, error = ''): Buffer {
  const headers: Record<string, string> = status === 302 ? { Location: 'http://10.5.50.1/login' } : {};
  return htmlReply(status, 'Internet hotspot - Log in', `<p>${escapeHtml(error)}</p>${FORM}`, headers);
}

function answer(router: Router, query: URLSearchParams): Buffer {
  const name = query.get('username');
  if (name === null) return loginPage(200);
  router.catchUp();
  const result = router.customers.login({ name, password: query.get('password') ?? '', method: 'http-pap' });
  if (result.ok) return htmlReply(200, 'You are logged in');
  const unexplained = result.reason === NO_CHALLENGE && router.quirks.qrWithoutPap === 'plain-form';
  return loginPage(200, unexplained ? '' : result.reason);
}

/** What a customer's browser reaches: `GET /login?username=…&password=…` logs in. */
export function serveLoginPage({ router }: Service, connection: Connection): void {
  serveHttp(connection, async ({ url }) => {
    const [path, ...query] = url.split('?');
    connection.stream.write(
      path === '/login' ? answer(router, new URLSearchParams(query.join('?'))) : loginPage(200),
    );
  });
}
