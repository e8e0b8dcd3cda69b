// The one error that calls and actions throw.
import type { ErrorBody } from '@team-inbox/contract';
import { t } from '../locales';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** `unreachable` means no answer came, so the server may or may not have acted. */
  readonly kind: 'refused' | 'unreachable';
  /** 0 when unreachable. */
  readonly status: number;
  readonly code: string;
  readonly field?: string;
  readonly details?: Record<string, unknown>;

  constructor(status: number, { code, message, field, details }: ErrorBody['error']) {
    super(message);
    this.kind = status === 0 ? 'unreachable' : 'refused';
    this.status = status;
    this.code = code;
    this.field = field;
    this.details = details;
  }
}

export function noAnswer(code: 'unreachable' | 'timeout' | 'offline'): ApiError {
  return new ApiError(0, { code, message: t(`common.errors.${code}`) });
}

/** Whether the same call may succeed later with nothing changed. */
export function isPassing(error: unknown): boolean {
  return error instanceof ApiError && ([0, 401, 408, 429].includes(error.status) || error.status >= 500);
}
