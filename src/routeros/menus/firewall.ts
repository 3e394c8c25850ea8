import type { Row, Run } from '../command';
import { readFlag } from '../values/scalars';
import { identified, ifAvailable } from './menu';

export const FILTER = '/ip/firewall/filter';
export const IPV6_FILTER = '/ipv6/firewall/filter';
export const MANGLE = '/ip/firewall/mangle';

export interface Rule {
  id: string;
  chain: string;
  action: string;
  comment: string;
  /** Neither disabled nor invalid. */
  active: boolean;
  /** The router made it, and lets nobody change it. */
  dynamic: boolean;
  /** What a packet must match, by the name of each test. */
  tests: Row;
}

const NO_TEST = /^(bytes|packets|log|log-prefix|hw-offload|reject-with|jump-target|\..*)$/;

/** In the router's order. All fields are read, since any of some fifty can narrow a rule. */
export async function readRules(run: Run, menu: string, where: Record<string, string>): Promise<Rule[]> {
  const rows = (await ifAvailable(run({ menu, verb: 'print', where }))) ?? [];
  return identified(rows).map((row) => {
    const { chain = '', action = 'accept', comment = '', disabled, invalid, dynamic, ...rest } = row;
    return {
      id: row['.id'],
      chain,
      action,
      comment,
      active: !readFlag(disabled) && !readFlag(invalid),
      dynamic: readFlag(dynamic),
      tests: Object.fromEntries(Object.entries(rest).filter(([name, value]) => value && !NO_TEST.test(name))),
    };
  });
}

/** On RouterOS 6 it is a package, which comes switched off. */
export async function hasIpv6(run: Run): Promise<boolean> {
  return (await ifAvailable(run({ menu: IPV6_FILTER, verb: 'print', fields: ['.id'] }))) !== undefined;
}
