// The live link to the server, and who is looking at what.
import type { PresenceFrame } from '@team-inbox/contract';

/** `connecting` covers the first seconds without a socket, so that a brief drop shows nothing. */
export type Connection = 'connecting' | 'online' | 'offline';

export interface ConnectionSlice {
  connection: Connection;
  /** The last event that the records reflect. Null until the server has given a cursor. */
  cursor: number | null;
  /** Rises on each connection and reload: the moment for screens to fetch. */
  syncCount: number;
  chatOnScreen: string | null;
  presence: PresenceFrame['presence'] | null;
}

export const idleConnection: ConnectionSlice = {
  connection: 'connecting',
  cursor: null,
  syncCount: 0,
  chatOnScreen: null,
  presence: null,
};
