// The Graph API client that WhatsApp, Messenger and Instagram share.
import { text } from 'node:stream/consumers';
import { type Download, type ProviderAccount, ProviderError } from '../messaging';
import { exchange, type Payload, unanswered } from './exchange';
import { knownFailure, unlistedFailure } from './failures';
import { type Fields, fieldsOf, jsonFieldsOf, mimeTypeOf } from './loose';

const VERSION = 'v26.0';
const MAX_REDIRECTS = 3;
const MEDIA_HOSTS = /(^|\.)(fbsbx\.com|fbcdn\.net|cdninstagram\.com|whatsapp\.net)$/;

export type Caller = Pick<ProviderAccount, 'kind' | 'credential'>;

interface GraphCall {
  method?: 'GET' | 'POST' | 'DELETE';
  path: string[];
  query?: Record<string, string>;
  payload?: Payload;
  /** Doing it twice would show, so an unanswered call is `uncertain` rather than `retry`. */
  once?: boolean;
}

export interface Graph {
  call(caller: Caller, call: GraphCall): Promise<Fields>;
  download(link: string, credential: string | null, range?: string): Promise<Download>;
}

function refusal(caller: Caller, status: number, error: Fields, once: boolean): ProviderError {
  const known = knownFailure(caller.kind, error);
  if (known?.failure === 'uncertain') return unanswered(once);
  if (known) return new ProviderError(known.failure, known.message);
  // A gateway that gave up on Meta's own servers does not know what they did.
  if (status >= 500 || status === 429) return unanswered(once && (status === 502 || status === 504));
  const { failure, message } = unlistedFailure(error);
  return new ProviderError(
    status === 401 ? 'credential' : failure,
    message.replaceAll(caller.credential, '[credential]'),
  );
}

export function isMediaAddress(url: URL, graphOrigin: string): boolean {
  if (url.username || url.password) return false;
  if (url.protocol === 'https:' && !url.port && MEDIA_HOSTS.test(url.hostname)) return true;
  return /^https?:$/.test(url.protocol) && url.origin === graphOrigin;
}

export function createGraph(graphUrl: string, timeoutMs: number): Graph {
  const base = `${graphUrl.replace(/\/+$/, '')}/${VERSION}`;
  const graphOrigin = new URL(base).origin;

  return {
    async call(caller, { method = 'GET', path, query, payload, once = false }) {
      const url = new URL(`${base}/${path.map(encodeURIComponent).join('/')}`);
      url.search = new URLSearchParams(query).toString();
      const response = await exchange(url, {
        method,
        credential: caller.credential,
        payload,
        timeoutMs,
        once,
      });
      const answer = await text(response).then(jsonFieldsOf, () => Promise.reject(unanswered(once)));
      const status = response.statusCode ?? 0;
      if (status >= 300 || answer.error) throw refusal(caller, status, fieldsOf(answer.error), once);
      return answer;
    },

    async download(link, credential, range) {
      let url = URL.parse(link);
      const firstOrigin = url?.origin;
      for (let hop = 0; hop <= MAX_REDIRECTS && url && isMediaAddress(url, graphOrigin); hop++) {
        const response = await exchange(url, {
          method: 'GET',
          credential: url.origin === firstOrigin ? credential : null,
          range,
          timeoutMs,
        });
        const { statusCode: status = 0, headers } = response;
        if (status === 200 || (range && status === 206)) {
          const mimeType = mimeTypeOf(headers['content-type']);
          return {
            stream: response,
            mimeType,
            length: headers['content-length'],
            range: headers['content-range'],
          };
        }
        response.destroy();
        // The file is still there, and HTTP lets a range be ignored.
        if (range && status === 416) return this.download(link, credential);
        // A WhatsApp link lasts five minutes, and the next try asks for a new one.
        if (status >= 500 || status === 429 || (status === 404 && credential)) throw unanswered(false);
        if (status >= 400) throw new ProviderError('rejected', 'Meta no longer has this file.');
        url = headers.location ? URL.parse(headers.location, url.href) : null;
      }
      throw new ProviderError('rejected', 'The file is not on one of Meta’s hosts, so it was not copied.');
    },
  };
}

/** For a call that only adds detail: a refusal yields nothing, while an outage is worth a retry. */
export function ignoreRefusal(error: unknown): Fields {
  if (error instanceof ProviderError && error.failure !== 'retry') return {};
  throw error;
}
