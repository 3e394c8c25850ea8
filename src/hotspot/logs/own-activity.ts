import type { LogEntry } from '@/routeros/menus/log';

/** This app, as the router's log names it. */
export interface OwnAccount {
  username: string;
  /** Where its logins have been seen to come from. */
  addresses: readonly string[];
}

// A logging rule can put a prefix before any message.
const LOGIN = /\buser (.{1,255}) logged (?:in|out)(?: from (\S{1,64}))? via (?:rest-api|api|api-ssl)$/;
const FAILED_LOGIN =
  /\blogin failure for user (.{1,255}?)(?: from (\S{1,64}))? via (?:rest-api|api|api-ssl)$/;
/** Older versions name only the account. Newer ones add the service, which is `script` for a batch, and more. */
const CHANGE =
  /\b(?:added|changed|removed|moved|reset|scheduled|rebooted) by (?:(?:rest-api|api|api-ssl|script):)?(.*)/;
const ADDRESSES_KEPT = 8;

export function isOwnLogin({ topics, message }: LogEntry, username: string): boolean {
  return topics.includes('account') && !topics.includes('hotspot') && LOGIN.exec(message)?.[1] === username;
}

export function withOwnAddresses(account: OwnAccount, entries: readonly LogEntry[]): OwnAccount {
  const seen = entries
    .filter((entry) => isOwnLogin(entry, account.username))
    .flatMap(({ message }) => LOGIN.exec(message)?.[2] ?? []);
  return { ...account, addresses: [...new Set([...account.addresses, ...seen])].slice(-ADDRESSES_KEPT) };
}

/** Someone else guessing at the same account's password is not own activity: the address tells them apart. */
export function isOwnActivity(entry: LogEntry, { username, addresses }: OwnAccount): boolean {
  const { topics, message } = entry;
  if (topics.includes('hotspot')) return /: logged out: (admin reset|user (removed|disabled))$/.test(message);
  if (!topics.includes('system')) return false;
  const [, failedUser, from] = FAILED_LOGIN.exec(message) ?? [];
  if (failedUser !== undefined) return failedUser === username && (!from || addresses.includes(from));
  const author = topics.includes('info') ? CHANGE.exec(message)?.[1] : undefined;
  const byUs = author?.startsWith(username) && /^($|[@/]| \()/.test(author.slice(username.length));
  return byUs || isOwnLogin(entry, username);
}
