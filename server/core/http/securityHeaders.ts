// The headers that keep a browser from misusing an answer. They never vary, so they are worked out once.
import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';
import type { Config } from '../config';

export function pageHeaders({ publicUrl }: Config): OutgoingHttpHeaders {
  const addHeaders = helmet({
    strictTransportSecurity: publicUrl.startsWith('https:'),
    contentSecurityPolicy: {
      directives: {
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'worker-src': ["'self'", 'blob:'],
        'img-src': ["'self'", 'data:', 'blob:'],
        'media-src': ["'self'", 'blob:'],
        // https: is for the crash reporter, whose address is fixed when the app is built.
        'connect-src': ["'self'", 'blob:', 'data:', 'https:'],
        'upgrade-insecure-requests': null,
      },
    },
  });
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  addHeaders(sample.req, sample, () => {});
  return { ...sample.getHeaders() };
}

/** For all but the web app. Data may load and run nothing, so the rest of a page's headers would only add weight. */
export function answerHeaders(config: Config): OutgoingHttpHeaders {
  const shared = [
    'strict-transport-security',
    'x-content-type-options',
    'cross-origin-resource-policy',
    'referrer-policy',
  ];
  return {
    ...Object.fromEntries(Object.entries(pageHeaders(config)).filter(([name]) => shared.includes(name))),
    'content-security-policy': "default-src 'none'; frame-ancestors 'self'",
  };
}
