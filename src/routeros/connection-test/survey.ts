import ipaddr from 'ipaddr.js';
import type { ConnectOptions } from '@/platform/socket/types';
import { defaultPort, type Endpoint } from '../endpoint';
import { failedWith } from '../failure';
import { likelyCause } from './cause';
import { greet } from './greet';

export type Service = Pick<Endpoint, 'protocol' | 'tls'>;

/** Encrypted ones first. */
export const SERVICES: Service[] = [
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

export interface Survey {
  /** The other services that answer on the same host, the safest first. */
  others: Endpoint[];
  /** Undefined where no web service of the router answered. */
  hasRest: boolean | undefined;
}

const saidNoRest = (greeting: PromiseSettledResult<void>): boolean =>
  greeting.status === 'rejected' &&
  failedWith(greeting.reason, 'not-router') &&
  likelyCause(greeting.reason.failure) === 'no-rest';

/** None of the services is sent a login. */
export async function survey(typed: Endpoint, ports: PortsToTry, options: ConnectOptions): Promise<Survey> {
  const { host } = typed;
  const candidates = SERVICES.flatMap((service) =>
    [...new Set([typed.port, ...ports(service, host)])].map((port) => ({ host, port, ...service })),
  ).filter(
    ({ port, protocol, tls }) => port !== typed.port || protocol !== typed.protocol || tls !== typed.tls,
  );
  const greetings = await Promise.allSettled(candidates.map((candidate) => greet(candidate, options)));
  const others = candidates.filter((_, index) => greetings[index]?.status === 'fulfilled');
  if (others.some(({ protocol }) => protocol === 'rest')) return { others, hasRest: true };
  return { others, hasRest: greetings.some(saidNoRest) ? false : undefined };
}
