// The small collections that the app holds whole.
import type { Channel, Member, Notification, QuickReply, Routing, Template } from '@team-inbox/contract';

export interface DirectorySlice {
  directoryLoaded: boolean;
  /** Removed members too, whose names history needs. */
  members: ReadonlyMap<string, Member>;
  channels: ReadonlyMap<string, Channel>;
  templates: ReadonlyMap<string, Template>;
  quickReplies: ReadonlyMap<string, QuickReply>;
  notifications: ReadonlyMap<string, Notification>;
  routing: Routing | null;
  /** The number of the event that deleted each id, so that a slow page cannot bring it back. */
  deleted: ReadonlyMap<string, number>;
}

export const emptyDirectory: DirectorySlice = {
  directoryLoaded: false,
  members: new Map(),
  channels: new Map(),
  templates: new Map(),
  quickReplies: new Map(),
  notifications: new Map(),
  routing: null,
  deleted: new Map(),
};
