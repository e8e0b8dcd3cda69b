// Ends signed-out tokens at their server. With no connection, it keeps trying, also after a relaunch.
import { api, type LeavingChoice } from '@team-inbox/contract';
import { ApiError } from '../api/errors';
import type { Credentials } from '../api/http';
import { backoffMs } from '../realtime/timing';
import type { Context } from './context';

const TOKENS_TO_END = 'token_to_end';

interface Ending extends Credentials {
  choice?: LeavingChoice;
}

export interface TokenEnding {
  /** Saves it for `resume`. */
  add(ending: Ending): Promise<void>;
  resume(): Promise<void>;
}

export function createTokenEnding({ http, platform, faults }: Context): TokenEnding {
  const { secrets } = platform.storage;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** 0.1.0 saved one, outside a list. */
  const read = async (): Promise<Ending[]> =>
    [JSON.parse((await secrets.read(TOKENS_TO_END)) ?? '[]')].flat();
  const save = (owed: Ending[]) =>
    secrets.write(TOKENS_TO_END, owed.length > 0 ? JSON.stringify(owed) : null);

  async function end({ choice = {}, ...credentials }: Ending): Promise<void> {
    try {
      await http.send(api.signOut, { body: choice }, credentials);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) return;
    }
    await save((await read()).filter(({ token }) => token !== credentials.token));
  }

  async function endAll(failures: number): Promise<void> {
    for (const ending of await read()) await end(ending);
    const left = await read();
    clearTimeout(timer);
    if (left.length > 0)
      timer = setTimeout(() => endAll(failures + 1).catch(faults.emit), backoffMs(failures));
  }

  return {
    add: async (ending) => save([...(await read()), ending]),
    resume: () => endAll(0).catch(faults.emit),
  };
}
