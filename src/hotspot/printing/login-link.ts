import type { Run } from '@/routeros/command';
import { ifAvailable } from '@/routeros/menus/menu';
import { serverProfiles, servers } from '@/routeros/menus/servers';
import { readTypedHost, writeHost } from '../input/typed-host';
import type { ReadableCard } from './card';

export interface LoginPage {
  host: string;
  loginMethods: readonly string[];
}

export type LoginProblem = 'no-address' | 'no-pap' | 'no-https' | 'several-addresses';

export interface Login {
  /** Such as `http://wifi.example`. */
  address?: string;
  /** Why a link would fail, for all customers or for some. */
  problem?: LoginProblem;
}

/** One for each running hotspot; none where the router will not tell. */
export async function readLoginPages(run: Run): Promise<LoginPage[]> {
  const [hotspots = [], pages = []] = await Promise.all([
    ifAvailable(servers.list(run)),
    ifAvailable(serverProfiles.list(run)),
  ]);
  return pages.filter(({ name }) => hotspots.some(({ profile, disabled }) => profile === name && !disabled));
}

/** Reads `wifi.example`, `10.5.50.1/login` or a whole address from a browser. Undefined when it is none. */
export function readLoginAddress(typed: string): string | undefined {
  const found = readTypedHost(typed.includes('://') ? typed : `http://${typed.trim()}`);
  if (typeof found === 'string') return undefined;
  const { host, port, https } = found;
  const usualPort = https ? 443 : 80;
  const bare = host.includes(':') ? `[${host}]` : host;
  return `${https ? 'https' : 'http'}://${port && port !== usualPort ? writeHost(host, port, usualPort) : bare}`;
}

function addressOf({ host, loginMethods }: LoginPage): string | undefined {
  const onlyHttps = loginMethods.includes('https') && !loginMethods.includes('http-pap');
  return readLoginAddress(`${onlyHttps ? 'https' : 'http'}://${host}`);
}

/** A link carries the password in the clear, which a hotspot accepts only by HTTP PAP or HTTPS. */
export function chooseLogin(savedAddress: string, pages: readonly LoginPage[]): Login {
  const addresses = [...new Set(pages.flatMap((page) => addressOf(page) ?? []))];
  const address = savedAddress || addresses[0];
  if (!address) return { problem: 'no-address' };
  const https = address.startsWith('https:');
  const named = pages.filter(({ host }) => address.endsWith(`//${host.toLowerCase()}`));
  const concerned = named.length > 0 ? named : pages;
  if (concerned.some(({ loginMethods }) => !loginMethods.includes(https ? 'https' : 'http-pap')))
    return { address, problem: https ? 'no-https' : 'no-pap' };
  return !savedAddress && addresses.length > 1 ? { address, problem: 'several-addresses' } : { address };
}

export function loginLink(address: string, { code, password }: ReadableCard): string {
  return `${address}/login?username=${encodeURIComponent(code)}&password=${encodeURIComponent(password)}`;
}
