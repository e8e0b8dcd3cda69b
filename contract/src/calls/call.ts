// The shape of one REST call. The server's routes, its OpenAPI page and the app's client all come from these.
import type { z } from 'zod';
import type { Access } from '../rules/roles';

export interface Call {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

type CallParts = 'params' | 'query' | 'body';

/** What a client passes. */
export type CallInput<C extends Call> = { [Part in CallParts & keyof C]: z.input<C[Part]> };
/** The same, once checked and cleaned. */
export type CheckedInput<C extends Call> = { [Part in CallParts & keyof C]: z.output<C[Part]> };
export type CallResult<C extends Call> = z.output<C['response']>;

/** `field` is the path of the input at fault. A 409 on assigning carries the chat as it is now. */
export interface ErrorBody {
  error: { code: string; message: string; field?: string; details?: Record<string, unknown> };
}
