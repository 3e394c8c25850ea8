import { logIn } from '../core/accounts';
import { execute } from '../core/commands';
import type { Caller } from '../core/machine';
import { menuAt } from '../core/rows';
import type { Row } from '../core/table';
import { fromBytes } from '../core/text';
import { noSuchItem, Trap } from '../core/trap';
import { httpHead, serveHttp, type HttpRequest } from './http';
import { loginPage } from './login-page';
import { failure, json, JSON_TYPE, otherAnswer, oversized, refusal } from './rest-replies';
import { parseRestRequest, type RestRequest } from './rest-request';
import { CLIENT_ADDRESS, type Connection, type Service } from './service';

const COMMAND_LIMIT_MS = 60_000;

function credentials({ headers }: HttpRequest): { name: string; password: string } {
  const [name = '', ...password] = fromBytes(
    Buffer.from(headers.authorization?.replace(/^Basic /, '') ?? '', 'base64'),
  ).split(':');
  return { name, password: password.join(':') };
}

export class RestServer {
  /** One user's requests run one at a time, even those whose client has gone. */
  private readonly queues = new Map<string, Promise<void>>();

  /** How often each user's queue has run into the time limit, which fails all that waits in it. */
  private readonly timeouts = new Map<string, number>();

  constructor(private readonly service: Service) {}

  serve(connection: Connection): void {
    const { service } = this;
    serveHttp(connection, async (http) => {
      if (service.router.machine.recording)
        service.network.traffic.httpRequests.push(`${http.method} ${http.url}`);
      const other = otherAnswer(service, connection, http);
      if (other) return void connection.stream.write(other);
      const { name } = credentials(http);
      const { boots } = service.router.machine;
      const timeouts = this.timeouts.get(name);
      const turn = (this.queues.get(name) ?? Promise.resolve()).then(async () => {
        if (boots === service.router.machine.boots)
          await this.answer(connection, http, timeouts !== this.timeouts.get(name));
      });
      this.queues.set(name, turn);
      service.track(turn);
      await turn;
    });
  }

  private async answer(connection: Connection, http: HttpRequest, timedOut: boolean): Promise<void> {
    const { service } = this;
    const parsed = this.parse(http);
    const request = parsed instanceof Trap ? { menu: http.url, verb: http.method } : parsed.request;
    const endless = request.verb === 'monitor-traffic' && !('once' in (request.args ?? {}));
    if (endless && !timedOut) {
      await service.wait(COMMAND_LIMIT_MS);
      const { name } = credentials(http);
      this.timeouts.set(name, (this.timeouts.get(name) ?? 0) + 1);
    }
    await service.answer(connection, {
      request,
      perform: (refused) =>
        this.perform(connection, http, endless || timedOut ? new Trap('Session closed') : parsed, refused),
      unauthorized: () => failure(401),
      loginPage,
      oversized,
    });
  }

  private parse(http: HttpRequest): RestRequest | Trap {
    try {
      return parseRestRequest(this.service.router.machine, http);
    } catch (error) {
      if (error instanceof Trap) return error;
      throw error;
    }
  }

  private perform(
    { secure }: Connection,
    http: HttpRequest,
    parsed: RestRequest | Trap,
    refused?: string,
  ): Buffer {
    const { router } = this.service;
    const { name, password } = credentials(http);
    router.catchUp();
    const knows = (own: string): boolean => own === password;
    const caller =
      http.headers.authorization &&
      logIn(router.machine, { name, knows, via: 'rest-api', address: CLIENT_ADDRESS });
    if (!caller) return failure(401);
    if (!caller.policies.has('api') && !router.machine.atLeast(7, 26))
      return failure(500, 'std failure: not allowed (9)');
    if (http.body.length && !http.headers['content-type']?.startsWith(JSON_TYPE)) return failure(415);
    if (parsed instanceof Trap) return failure(400, parsed.message);
    try {
      if (refused) throw new Trap(refused);
      return this.run(http.method, parsed, caller, `${secure ? 'https' : 'http'}://${http.headers.host}`);
    } catch (error) {
      if (!(error instanceof Trap)) throw error;
      // A minimal server explains a refusal; a real router's PATCH and DELETE do not.
      const explains = router.machine.options.bare && error.kind === 'refused';
      return explains ? failure(400, error.message) : refusal(http.method, error);
    }
  }

  private run(method: string, { request, row }: RestRequest, caller: Caller, origin: string): Buffer {
    const { router } = this.service;
    const { machine } = router;
    const { menu } = request;
    const { rows, ret } = router.execute(request, caller);
    const whole = (id = ''): Row | undefined =>
      execute(
        machine,
        { menu, verb: 'print', query: [`.id=${id}`] },
        { ...caller, policies: new Set([...caller.policies, 'read']) },
      ).rows[0];

    if (method === 'DELETE') return httpHead(204, {});
    if (method === 'PUT') return json(machine, 201, whole(ret), { Location: `${origin}/rest${menu}/${ret}` });
    if (method === 'PATCH') return json(machine, 200, whole(row));
    if (method === 'POST') return json(machine, 200, ret === undefined ? rows : { ret });
    if (row && !rows[0]) throw noSuchItem();
    const oneRecord = menuAt(machine, menu).record && !machine.version.startsWith('7.1beta');
    return json(machine, 200, row || oneRecord ? rows[0] : rows);
  }
}
