import { RouterError } from '../failure';
import type { Http } from './http';
import type { Reply } from './reply';
import { VERSION_REQUEST, type RestRequest } from './requests';

/** What even the simplest server has. An error there is a fault, never a way to say that the path is unknown. */
const BASIC_PATH =
  /^\/rest\/(system\/resource|interface(\/monitor-traffic)?|log|ip\/hotspot\/(user|user\/profile|active)(\/[^/?]+)?)(\?|$)/;
const UNKNOWN_PATH: RestRequest = { method: 'GET', url: '/rest/no-such-menu' };

const isBasic = ({ method, url }: RestRequest): boolean =>
  BASIC_PATH.test(url) && (method !== 'POST' || url.endsWith('/monitor-traffic'));

const isServerError = (reply: Reply): boolean => 'missing' in reply && reply.missing === 'server-error';

/**
 * A bare 500 is a broken link, which does not say whether the command ran. Only on a server that gives it
 * for a path that cannot exist, while it answers others, does it mean that the path is unknown.
 */
export function withServerErrors(http: Http): Http {
  let meansUnknown: true | undefined;

  async function findOut(): Promise<true | undefined> {
    const answers = async (): Promise<boolean> => 'rows' in (await http.request(VERSION_REQUEST, {}));
    // Asked on both sides, so that an outage which begins or ends meanwhile proves nothing.
    const proven =
      (await answers()) && isServerError(await http.request(UNKNOWN_PATH, {})) && (await answers());
    return proven || undefined;
  }

  return {
    close: http.close,
    async request(request, options) {
      const reply = await http.request(request, options);
      if (!isServerError(reply)) return reply;
      if (!isBasic(request) && (meansUnknown ??= await findOut().catch(() => undefined))) {
        return { missing: 'method' };
      }
      throw new RouterError({ kind: 'offline', cause: 'closed' });
    },
  };
}
