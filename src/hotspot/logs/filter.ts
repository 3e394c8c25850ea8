import type { LogEntry } from '@/routeros/menus/log';
import { plainText, searchForm } from '../input/typed-text';
import type { LogTopic } from './alert-topics';
import { isOwnLogin } from './own-activity';

export interface LogFilter {
  /** An entry needs any one of them. None shows all. */
  topics: readonly LogTopic[];
  search: string;
  /** The account whose logins through the app are left out. */
  hideLoginsOf?: string;
}

/** Newest first. */
export function filterLog(entries: readonly LogEntry[], filter: LogFilter): LogEntry[] {
  const wanted = plainText(filter.search);
  const isShown = (entry: LogEntry): boolean =>
    (filter.topics.length === 0 || filter.topics.some((topic) => entry.topics.includes(topic))) &&
    (filter.hideLoginsOf === undefined || !isOwnLogin(entry, filter.hideLoginsOf)) &&
    (wanted === '' || searchForm(`${entry.time} ${entry.topics.join()} ${entry.message}`).includes(wanted));
  return entries.filter(isShown).reverse();
}

export function isFailedHotspotLogin({ topics, message }: LogEntry): boolean {
  // The reasons after these words vary, and a RADIUS server can supply its own.
  return topics.includes('hotspot') && message.includes('login failed:');
}
