import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Login } from '../endpoint';
import { failedWith, malformedReply, RouterError } from '../failure';
import type { Send } from '../wire/transport';

export async function logIn(send: Send, { username: name, password }: Login): Promise<void> {
  const ask = async (args: Record<string, string>): Promise<string | undefined> => {
    const rows = await send({ menu: '', verb: 'login', args }, {}).catch((error: unknown) => {
      throw failedWith(error, 'refused') ? new RouterError({ kind: 'unauthorized' }) : error;
    });
    return rows[0]?.ret;
  };

  // Before 6.43 a router ignores the password and sends a challenge.
  const challenge = await ask({ name, password });
  if (challenge === undefined) return;
  if (!/^[0-9a-f]{32}$/i.test(challenge)) throw malformedReply();
  const digest = md5(concatBytes(Uint8Array.of(0), utf8ToBytes(password), hexToBytes(challenge)));
  const another = await ask({ name, response: `00${bytesToHex(digest)}` });
  if (another !== undefined) throw new RouterError({ kind: 'unauthorized' });
}
