// A call that the server refuses with a warning, which the person may overrule.
import { ApiError } from '../api/errors';
import { confirm } from './confirm';

/** Resolves to whether it was done. The question's message is the server's, unless it has its own. */
export async function insistIfRefused(
  code: string,
  attempt: (insisting: boolean) => Promise<unknown>,
  question: Parameters<typeof confirm>[0],
): Promise<boolean> {
  try {
    await attempt(false);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== code) throw error;
    if (!(await confirm({ message: error.message, destructive: true, ...question }))) return false;
    await attempt(true);
  }
  return true;
}
