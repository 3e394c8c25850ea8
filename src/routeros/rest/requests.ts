import type { Command } from '../command';
import { attributes, conditions, queryStack } from '../wire/filter';

export interface RestRequest {
  method: 'GET' | 'PUT' | 'PATCH' | 'DELETE' | 'POST';
  url: string;
  data?: object;
  /** Its query string only spares the router work, since the reply is filtered again here. */
  queryOptional?: boolean;
}

/** The plain REST form of a command, which the simplest server has. Undefined where only POST can say it. */
export function plainRequest(command: Command): RestRequest | undefined {
  const { menu, verb, args = {}, ids = [] } = command;
  if (verb === 'print') {
    const simple = Object.keys(args).length === 0 && conditions(command).every(([, any]) => any.length === 1);
    return simple && !command.narrow?.length ? getRequest(command) : undefined;
  }
  if (verb === 'add') return { method: 'PUT', url: `/rest${menu}`, data: args };
  const [id] = ids;
  if (!id || ids.length > 1) return undefined;
  // This leaves the `*` of an id as it is, which the router insists on.
  const url = `/rest${menu}/${encodeURIComponent(id)}`;
  if (verb === 'set') return { method: 'PATCH', url, data: args };
  return verb === 'remove' ? { method: 'DELETE', url } : undefined;
}

/** Leaves out `narrow`, and the conditions that have several values. */
export function getRequest(command: Command): RestRequest {
  const query = conditions(command).flatMap(([field, values]) =>
    values.length === 1 ? values.map((value) => `${field}=${encodeURIComponent(value)}`) : [],
  );
  if (command.fields) query.push(`.proplist=${command.fields.join(',')}`);
  const url = `/rest${command.menu}`;
  if (query.length === 0) return { method: 'GET', url };
  return { method: 'GET', url: `${url}?${query.join('&')}`, queryOptional: !command.routerFilters };
}

export function postRequest(command: Command): RestRequest {
  const query = queryStack(command);
  return {
    method: 'POST',
    url: `/rest${command.menu}/${command.verb}`,
    data: { ...attributes(command), ...(query.length > 0 && { '.query': query }) },
  };
}

/** Every server with REST answers this. */
export const VERSION_REQUEST = getRequest({ menu: '/system/resource', verb: 'print', fields: ['version'] });
