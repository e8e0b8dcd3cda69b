// A refusal is an answer: its message is shown to the person. Any other error is a crash, and is hidden.
import type { ErrorBody } from '@team-inbox/contract';

type Particulars = Pick<ErrorBody['error'], 'field' | 'details'>;

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly particulars: Particulars = {},
  ) {
    super(message);
  }
}

export function forbidden(message: string): Refusal {
  return new Refusal(403, 'forbidden', message);
}

export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `That ${what} does not exist, or has been deleted.`);
}

export function invalid(message: string, field?: string, code = 'invalid'): Refusal {
  return new Refusal(422, code, message, { field });
}

export function conflict(code: string, message: string, details?: Particulars['details']): Refusal {
  return new Refusal(409, code, message, { details });
}

export function memberRemoved(): Refusal {
  return new Refusal(401, 'member_removed', 'You are no longer a member of this workspace.');
}

export function found<Value>(value: Value | null | undefined, what: string): Value {
  if (value === null || value === undefined) throw notFound(what);
  return value;
}
