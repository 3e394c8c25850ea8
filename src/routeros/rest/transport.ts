import type { Command, Row } from '../command';
import type { Endpoint, Login } from '../endpoint';
import { failedWith, malformedReply, RouterError, type Failure } from '../failure';
import type { Timing } from '../wire/deadline';
import type { SendOptions, Transport } from '../wire/transport';
import { createHttp } from './http';
import { hasRows, withQueryFallback } from './query-fallback';
import type { Missing, Reply } from './reply';
import { getRequest, plainRequest, postRequest, VERSION_REQUEST, type RestRequest } from './requests';
import { withServerErrors } from './server-errors';

/** All that PATCH and DELETE say, whatever went wrong. */
const GENERIC_REFUSAL = 'missing or invalid resource identifier';
const NO_SUCH_PATH: Failure = { kind: 'unsupported', detail: 'no such command' };
const COMMAND_REQUEST = postRequest({ menu: '/system/resource', verb: 'print', fields: ['version'] });
const NO_REST: Failure = { kind: 'not-router', cause: 'no-rest' };

const isVersionRequest = ({ url }: RestRequest): boolean => url.startsWith('/rest/system/resource');

export function createRestTransport(endpoint: Endpoint, login: Login, timing: Timing): Transport {
  const http = withServerErrors(withQueryFallback(createHttp(endpoint, login, timing)));
  let takesCommands: boolean | undefined;

  async function serves(request: RestRequest): Promise<boolean> {
    try {
      return await hasRows(http.request(request, {}));
    } catch (error) {
      // The request before this one did go out, so it must not look as if it never had.
      throw failedWith(error, 'cancelled') ? new RouterError({ kind: 'offline', cause: 'closed' }) : error;
    }
  }

  /** "The row is gone" passes for a finished delete, so it is said only when nothing else explains a 404. */
  async function explain(command: Command, request: RestRequest, how: Missing): Promise<Failure> {
    if (isVersionRequest(request) || (how !== 'json-404' && !(await serves(VERSION_REQUEST)))) return NO_REST;
    if (!command.ids || how === 'method') return NO_SUCH_PATH;
    if (request.method !== 'POST') return { kind: 'not-found' };
    const count = postRequest({ menu: command.menu, verb: 'print', args: { 'count-only': '' } });
    return how === 'json-404' && (await serves(count)) ? { kind: 'not-found' } : NO_SUCH_PATH;
  }

  /** A hotspot's login page can be a 404 too. It has run nothing, so the request is safe to repeat. */
  async function ask(request: RestRequest, options: SendOptions): Promise<Reply> {
    const reply = await http.request(request, options);
    if (!('missing' in reply) || reply.missing !== 'page-404') return reply;
    if (isVersionRequest(request) || !(await serves(VERSION_REQUEST))) throw new RouterError(NO_REST);
    return http.request(request, options);
  }

  async function perform(command: Command, request: RestRequest, options: SendOptions): Promise<Row[]> {
    const reply = await ask(request, options);
    if ('missing' in reply) throw new RouterError(await explain(command, request, reply.missing));
    const { rows, empty } = reply;
    if (command.verb === 'print' && empty) throw malformedReply();
    if (request.method === 'PUT') return [{ ret: rows[0]?.['.id'] ?? rows[0]?.ret }];
    if (request.method === 'PATCH' || request.method === 'DELETE') return [];
    return rows.length === 1 && Object.keys(rows[0] ?? {}).length === 0 ? [] : rows;
  }

  async function sendPlain(command: Command, request: RestRequest, options: SendOptions): Promise<Row[]> {
    try {
      return await perform(command, request, options);
    } catch (error) {
      if (!failedWith(error, 'refused') || !error.message.endsWith(GENERIC_REFUSAL)) throw error;
      // Nothing was changed, and the same command as a POST gives the real reason.
      return perform(command, postRequest(command), options).catch((reason: unknown) => {
        throw failedWith(reason, 'unsupported') && !reason.message.includes('unknown parameter')
          ? error
          : reason;
      });
    }
  }

  /** A minimal server takes one POST, for traffic, and may turn down any other as a bad request. */
  async function performPost(command: Command, options: SendOptions): Promise<Row[]> {
    if (command.verb === 'monitor-traffic') return perform(command, postRequest(command), options);
    try {
      const rows = await perform(command, postRequest(command), options);
      takesCommands = true;
      return rows;
    } catch (error) {
      if (!failedWith(error, 'refused')) throw error;
      // A refusal stays one when the link breaks just after it.
      takesCommands ??= await serves(COMMAND_REQUEST).catch(() => undefined);
      throw takesCommands === false ? new RouterError(NO_SUCH_PATH) : error;
    }
  }

  async function sendPost(command: Command, options: SendOptions): Promise<Row[]> {
    try {
      return await performPost(command, options);
    } catch (error) {
      // The rows can be picked out of the whole table instead.
      const pickable = command.verb === 'print' && !command.args && !command.routerFilters;
      if (!pickable || !failedWith(error, 'unsupported')) throw error;
      return perform(command, getRequest(command), options);
    }
  }

  return {
    // A router runs one account's requests one at a time anyway.
    parallelReads: 1,
    send(command, options) {
      const request = plainRequest(command);
      return request ? sendPlain(command, request, options) : sendPost(command, options);
    },
    close: http.close,
  };
}
