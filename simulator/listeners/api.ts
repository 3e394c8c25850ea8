import { logOut, requirePolicy } from '../core/accounts';
import { project } from '../core/commands';
import type { Request } from '../core/journal';
import type { Caller } from '../core/machine';
import { viewer } from '../core/rows';
import type { Row, StoredRow } from '../core/table';
import { Trap } from '../core/trap';
import { ApiLogin } from './api-login';
import { DONE, parseSentence, rowSentence, tagged, trap, type Sentence } from './api-sentences';
import { encodeSentences, lengthPrefix, SentenceReader } from './api-words';
import { loginPage } from './login-page';
import { CLIENT_ADDRESS, type Connection, type Service } from './service';

/** One client's connection to the binary API. */
export class ApiSession {
  private caller?: Caller;
  private readonly login: ApiLogin;
  private closing = false;
  /** Commands that run until cancelled, by tag. */
  private readonly streams = new Map<string | undefined, () => void>();

  constructor(
    private readonly service: Service,
    private readonly connection: Connection,
  ) {
    this.login = new ApiLogin(service.router);
  }

  serve(): void {
    const { stream } = this.connection;
    const reader = new SentenceReader();
    stream.on('data', (chunk: Buffer) => {
      // No sentence starts like a TLS handshake, and waiting for the rest of it would never end.
      const sentences = !this.caller && chunk[0] === 0x16 && chunk[1] === 3 ? undefined : reader.read(chunk);
      if (!sentences) stream.end();
      for (const sentence of sentences ?? []) this.service.track(this.answer(sentence));
    });
    stream.on('close', () => {
      this.streams.forEach((stop) => stop());
      if (this.caller) logOut(this.service.router.machine, this.caller, CLIENT_ADDRESS);
    });
  }

  private async answer(sentence: Sentence): Promise<void> {
    const { request, tag } = parseSentence(sentence);
    const refuseLogin = (): Sentence[] => tagged(tag, [trap(this.login.refusal), DONE]);
    await this.service.answer(this.connection, {
      request,
      perform: (refused) =>
        encodeSentences(refused ? tagged(tag, [trap(refused), DONE]) : this.perform(request, tag)),
      unauthorized: () =>
        encodeSentences(request.verb === 'login' ? refuseLogin() : this.fatal('not logged in')),
      loginPage: (status) => {
        this.closing = true;
        return loginPage(status);
      },
      oversized: (bytes) => [
        Buffer.concat([
          encodeSentences([['!re']]).subarray(0, -1),
          lengthPrefix(bytes + 6),
          Buffer.from('=name='),
        ]),
        encodeSentences(tagged(tag, [[], DONE])),
      ],
    });
    if (this.closing) this.connection.stream.end();
  }

  private perform(request: Request & { args: Row }, tag: string | undefined): Sentence[] {
    const { menu, verb, args } = request;
    try {
      if (!menu && verb === 'login') return tagged(tag, this.logIn(args));
      if (!menu && verb === 'quit') return this.fatal('session terminated on request');
      if (!this.caller) return this.fatal('not logged in');
      if (!menu && verb === 'cancel') return this.cancel(args.tag, tag);
      return tagged(tag, this.command(request, this.caller, tag));
    } catch (error) {
      if (!(error instanceof Trap)) throw error;
      if (error.kind !== 'unknown') return tagged(tag, [trap(error.message), DONE]);
      return tagged(tag, [
        ['!trap', '=category=0', `=message=${error.message}`],
        trap('no such command prefix'),
        DONE,
      ]);
    }
  }

  private command(request: Request & { args: Row }, caller: Caller, tag: string | undefined): Sentence[] {
    const { router } = this.service;
    const { verb, args } = request;
    if (verb === 'listen' || 'follow-only' in args) return this.follow(request, caller, tag);
    const { rows, ret } = router.execute(request, caller);
    const found = rows.map(rowSentence);
    if ('follow' in args) return [...found, ...this.follow(request, caller, tag)];
    if (verb === 'monitor-traffic' && !('once' in args)) {
      const timer = setInterval(
        () => this.send(tag, router.execute(request, caller).rows.map(rowSentence)),
        1000,
      );
      this.streams.set(tag, () => clearInterval(timer));
      return found;
    }
    if (ret !== undefined) return [['!done', `=ret=${ret}`]];
    const empty = verb === 'print' && !rows.length && router.machine.atLeast(7, 18);
    return [...(empty ? [['!empty']] : found), DONE];
  }

  private follow({ menu, proplist }: Request, caller: Caller, tag: string | undefined): Sentence[] {
    const { machine } = this.service.router;
    const view = viewer(machine, menu, caller);
    requirePolicy(caller, 'read');
    const watcher = (row: StoredRow, dead: boolean): void =>
      this.send(tag, [
        rowSentence(dead ? { '.id': row['.id'], '.dead': 'true' } : project(view(row), proplist)),
      ]);
    const { watchers } = machine.table(menu);
    watchers.add(watcher);
    this.streams.set(tag, () => watchers.delete(watcher));
    return [];
  }

  private cancel(target: string | undefined, tag: string | undefined): Sentence[] {
    const tags = [...this.streams.keys()].filter((each) => target === undefined || each === target);
    if (target !== undefined && !tags.length) throw new Trap('unknown command');
    for (const each of tags) {
      this.streams.get(each)?.();
      this.streams.delete(each);
    }
    return [
      ...tags.flatMap((each) => tagged(each, [['!trap', '=category=2', '=message=interrupted']])),
      ...tagged(tag, [DONE]),
      ...tags.flatMap((each) => tagged(each, [DONE])),
    ];
  }

  private logIn(args: Row): Sentence[] {
    const step = this.login.answer(args);
    if ('challenge' in step) return [['!done', `=ret=${step.challenge}`]];
    this.caller = step.caller;
    return [DONE];
  }

  private fatal(reason: string): Sentence[] {
    this.closing = true;
    return [['!fatal', reason]];
  }

  private send(tag: string | undefined, sentences: Sentence[]): void {
    if (this.connection.stream.writable)
      this.connection.stream.write(encodeSentences(tagged(tag, sentences)));
  }
}
