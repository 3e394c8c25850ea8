import { failedWith } from '../failure';
import type { Http } from './http';
import type { Reply } from './reply';
import { VERSION_REQUEST, type RestRequest } from './requests';

const withoutQuery = (request: RestRequest): RestRequest => ({
  ...request,
  url: request.url.replace(/\?.*/, ''),
});

/** False when the server turns the request down. Rejects when it could not be asked. */
export async function hasRows(reply: Promise<Reply>): Promise<boolean> {
  try {
    return 'rows' in (await reply);
  } catch (error) {
    if (failedWith(error, 'unsupported', 'refused')) return false;
    throw error;
  }
}

/** For a minimal server that takes a query string as part of the path, and so finds nothing under it. */
export function withQueryFallback(http: Http): Http {
  let takesQueries: boolean | undefined;

  async function findOut(): Promise<boolean | undefined> {
    if (await hasRows(http.request(VERSION_REQUEST, {}))) return true;
    return (await hasRows(http.request(withoutQuery(VERSION_REQUEST), {}))) ? false : undefined;
  }

  return {
    close: http.close,
    async request(request, options) {
      if (!request.queryOptional || takesQueries) return http.request(request, options);
      if (takesQueries === undefined) {
        const reply = http.request(request, options);
        takesQueries = (await hasRows(reply)) || (await findOut());
        if (takesQueries !== false) return reply;
      }
      return http.request(withoutQuery(request), options);
    },
  };
}
