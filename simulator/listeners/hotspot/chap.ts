import { createHash, randomBytes } from 'node:crypto';
import type { Row } from '../../core/table';
import { toBytes } from '../../core/text';

const LAPSES_AFTER = 3600;

const octal = (bytes: Buffer): string =>
  [...bytes].map((byte) => `\\${byte.toString(8).padStart(3, '0')}`).join('');

/** The challenge that each device was last given. One is good for one try. */
export class Challenges {
  private readonly given = new Map<string, { id: Buffer; challenge: Buffer; at: number }>();

  give(mac: string, now: number): Row {
    const [id, challenge] = [randomBytes(1), randomBytes(16)];
    this.given.set(mac, { id, challenge, at: now });
    return { 'chap-id': octal(id), 'chap-challenge': octal(challenge) };
  }

  /** Gives the response that a password calls for. Undefined when the device has no challenge. */
  take(mac: string, now: number): ((password: string) => string) | undefined {
    const given = this.given.get(mac);
    this.given.delete(mac);
    if (!given || now - given.at >= LAPSES_AFTER) return undefined;
    return (password) =>
      createHash('md5').update(given.id).update(toBytes(password)).update(given.challenge).digest('hex');
  }
}
