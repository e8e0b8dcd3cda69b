// What to tell a person about a failure.
import { ApiError } from '../api/errors';
import { t } from '../locales';

export function errorText(error: unknown): string {
  return error instanceof ApiError ? error.message : t('common.errors.unknown');
}
