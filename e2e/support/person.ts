// Someone who is signed in, and can call the API as the app would.
import type { Call, CallInput, CallResult } from '@team-inbox/contract';

export type Caller = <C extends Call>(call: C, input?: Partial<CallInput<C>>) => Promise<CallResult<C>>;

export interface Person {
  email: string;
  name: string;
  token: string;
  /** Their member id, or '' for a newcomer. */
  id: string;
  /** Throws on any answer but success, with its `status` and `code`. */
  call: Caller;
}

export function callerFor(serverUrl: string, token?: string): Caller {
  return async ({ method, path }, { params, query, body } = {}) => {
    const url = new URL(
      path.replace(/:(\w+)/g, (_, name) => params[name]),
      serverUrl,
    );
    for (const [name, value] of Object.entries(query ?? {})) {
      for (const one of [value ?? []].flat()) url.searchParams.append(name, String(one));
    }
    const response = await fetch(url, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const answer = await response.json();
    if (response.ok) return answer;
    const { status } = response;
    throw Object.assign(new Error(`${method} ${path}: ${status} ${answer.error.message}`), {
      status,
      code: answer.error.code,
    });
  };
}
