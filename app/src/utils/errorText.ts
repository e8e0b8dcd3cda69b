// What to tell a person about a failure.
import { ApiError } from '../api/errors';
import { t } from '../locales';

export function errorText(error: unknown): string {
  if (!(error instanceof ApiError)) return t('common.errors.unknown');
  const { code } = error;
  return code === 'unreachable' || code === 'timeout' || code === 'offline'
    ? t(`common.errors.${code}`)
    : error.message;
}
