import { htmlReply } from './http';

const FORM =
  '<form action="/login"><label>Username <input name="username"></label><label>Password <input name="password" type="password"></label><button>Connect</button></form>';

/** What answers in place of the router's services, for a client that has not logged in. */
export function loginPage(status: number): Buffer {
  const headers: Record<string, string> = status === 302 ? { Location: 'http://10.5.50.1/login' } : {};
  return htmlReply(status, 'Internet hotspot - Log in', FORM, headers);
}
