import ipaddr from 'ipaddr.js';
import { plainText } from './typed-text';

export interface TypedHost {
  /** Lower case; IPv6 without brackets. */
  host: string;
  /** Set only where the text gave one. */
  port?: number;
  /** Set only for a URL. */
  https?: boolean;
}

export type HostProblem = 'empty' | 'has-login' | 'bad-scheme' | 'bad-port' | 'bad-address' | 'unreadable';

const LONGEST_TEXT = 2048;
const LONGEST_NAME = 253;
const URL_PARTS = /^([a-z][a-z\d+.-]*):\/\/([^/?#]*)/;
const HOST_AND_PORT = /^(?:\[([^\]]*)\]|([^:[\]]*))(?::([^:]*))?$/;
const LABEL = /^[a-z\d]([a-z\d-]{0,61}[a-z\d])?$/;
/** Systems read a name that ends in a number as an address, so that `192.168.1` would reach 192.168.0.1. */
const ENDS_IN_NUMBER = /(^|\.)(\d+|0x[\da-f]*)$/;

/** Reads an address, a name, either with a port, or a URL copied from a browser. */
export function readTypedHost(typed: string): TypedHost | HostProblem {
  if (typed.length > LONGEST_TEXT) return 'unreadable';
  const text = plainText(typed);
  if (text === '') return 'empty';
  const [, scheme, authority = text.replace(/\/$/, '')] = URL_PARTS.exec(text) ?? [];
  if (scheme === undefined) return readAuthority(authority);
  if (scheme !== 'http' && scheme !== 'https') return 'bad-scheme';
  const found = readAuthority(authority);
  return typeof found === 'string' ? found : { ...found, https: scheme === 'https' };
}

function readAuthority(text: string): TypedHost | HostProblem {
  if (text.includes('@')) return 'has-login';
  if (ipaddr.IPv6.isValid(text)) return { host: text };
  const [, bracketed, bare, portText] = HOST_AND_PORT.exec(text) ?? [];
  const host = bracketed ?? bare?.replace(/\.$/, '') ?? '';
  if (bracketed !== undefined) {
    if (!ipaddr.IPv6.isValid(host)) return 'bad-address';
  } else if (ENDS_IN_NUMBER.test(host)) {
    if (!ipaddr.IPv4.isValidFourPartDecimal(host))
      return /^[\d.]+$/.test(host) ? 'bad-address' : 'unreadable';
  } else if (host.length > LONGEST_NAME || !host.split('.').every((label) => LABEL.test(label))) {
    return 'unreadable';
  }
  if (portText === undefined) return { host };
  const port = /^\d+$/.test(portText) ? Number(portText) : 0;
  return port >= 1 && port <= 65535 ? { host, port } : 'bad-port';
}

/** The host as it is written in a URL, with the port unless that is the usual one. */
export function writeHost(host: string, port: number, usualPort: number): string {
  if (port === usualPort) return host;
  return `${host.includes(':') ? `[${host}]` : host}:${port}`;
}
