import ipaddr from 'ipaddr.js';
import type { ConnectOptions } from '@/platform/socket/types';
import { defaultPort, type Endpoint } from '../endpoint';
import { greet } from './greet';

export type Service = Pick<Endpoint, 'protocol' | 'tls'>;

/** Encrypted ones first. */
const SERVICES: Service[] = [
  { protocol: 'rest', tls: true },
  { protocol: 'api', tls: true },
  { protocol: 'api', tls: false },
  { protocol: 'rest', tls: false },
];

export type PortsToTry = (service: Service, host: string) => number[];

/** A loopback address is a tunnel or a simulator: its standard ports belong to other programs. */
export const standardPorts: PortsToTry = (service, host) => {
  const loopback = ipaddr.isValid(host)
    ? ipaddr.process(host).range() === 'loopback'
    : /(^|\.)localhost\.?$/i.test(host);
  return loopback ? [] : [defaultPort(service)];
};

/** The other services that answer on the same host, the safest first. None of them is sent a login. */
export async function survey(
  typed: Endpoint,
  ports: PortsToTry,
  options: ConnectOptions,
): Promise<Endpoint[]> {
  const { host } = typed;
  const candidates = SERVICES.flatMap((service) =>
    [...new Set([typed.port, ...ports(service, host)])].map((port) => ({ host, port, ...service })),
  ).filter(
    ({ port, protocol, tls }) => port !== typed.port || protocol !== typed.protocol || tls !== typed.tls,
  );
  const greetings = await Promise.allSettled(candidates.map((candidate) => greet(candidate, options)));
  return candidates.filter((_, index) => greetings[index]?.status === 'fulfilled');
}
