import { createHash, randomBytes } from 'node:crypto';
import { logIn } from '../core/accounts';
import type { Caller } from '../core/machine';
import type { Router } from '../core/router';
import type { Row } from '../core/table';
import { toBytes } from '../core/text';
import { Trap } from '../core/trap';
import { CLIENT_ADDRESS } from './service';

export function challengeResponse(password: string, challenge: Buffer): string {
  return `00${createHash('md5')
    .update(Buffer.from([0]))
    .update(toBytes(password))
    .update(challenge)
    .digest('hex')}`;
}

/** One connection's `/login`: by challenge before 6.43, by password from 6.45, and either way between them. */
export class ApiLogin {
  private challenge?: Buffer;

  constructor(private readonly router: Router) {}

  get refusal(): string {
    return this.router.machine.atLeast(6, 43) ? 'invalid user name or password (6)' : 'cannot log in';
  }

  /** Throws a `Trap` when the login is refused. */
  answer({ name = '', password, response }: Row): { challenge: string } | { caller: Caller } {
    const { machine } = this.router;
    if (response === undefined && (password === undefined || !machine.atLeast(6, 43))) {
      this.challenge = randomBytes(16);
      return { challenge: this.challenge.toString('hex') };
    }
    const challenge = machine.atLeast(6, 45) ? undefined : this.challenge;
    const knows = (own: string): boolean =>
      response === undefined
        ? own === password
        : challenge !== undefined && response === challengeResponse(own, challenge);
    this.router.catchUp();
    const caller = logIn(machine, { name, knows, via: 'api', address: CLIENT_ADDRESS });
    if (!caller) throw new Trap(this.refusal);
    if (!caller.policies.has('api')) throw new Trap('std failure: not allowed (9)');
    return { caller };
  }
}
