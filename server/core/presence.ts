// Who has which chat open, across all server processes. It bypasses the event log: nothing here is worth keeping.
import type { Viewer } from '@team-inbox/contract';
import type { Bus, Notice } from './bus';

type Sighting = Extract<Notice, { topic: 'presence' }> & { chatId: string; heardAt: number };

/** Each process repeats its sightings well within this, so those of a dead process fade. */
const FADE_MS = 30_000;

export class Presence {
  private readonly bySocket = new Map<string, Sighting>();
  private readonly byChat = new Map<string, Set<Sighting>>();
  private listener: (workspaceId: string, chatId: string) => void = () => {};

  constructor(bus: Bus) {
    bus.on('presence', (notice) => this.record(notice));
  }

  onChange(listener: Presence['listener']): void {
    this.listener = listener;
  }

  viewers(workspaceId: string, chatId: string): Viewer[] {
    const typingByMember = new Map<string, boolean>();
    for (const { memberId, typing } of this.byChat.get(workspaceId + chatId) ?? []) {
      typingByMember.set(memberId, typing || (typingByMember.get(memberId) ?? false));
    }
    return Array.from(typingByMember, ([member_id, typing]) => ({ member_id, typing }));
  }

  fade(): void {
    for (const sighting of [...this.bySocket.values()]) {
      if (performance.now() - sighting.heardAt > FADE_MS) this.record({ ...sighting, chatId: null });
    }
  }

  private record(notice: Extract<Notice, { topic: 'presence' }>): void {
    const { socketId, workspaceId, chatId, typing } = notice;
    const previous = this.bySocket.get(socketId);
    if (previous?.chatId === chatId && previous.typing === typing) {
      previous.heardAt = performance.now();
      return;
    }
    if (previous) {
      const others = this.byChat.get(workspaceId + previous.chatId);
      others?.delete(previous);
      if (others?.size === 0) this.byChat.delete(workspaceId + previous.chatId);
      this.bySocket.delete(socketId);
      if (previous.chatId !== chatId) this.listener(workspaceId, previous.chatId);
    }
    if (chatId === null) return;
    const sighting = { ...notice, chatId, heardAt: performance.now() };
    this.bySocket.set(socketId, sighting);
    this.byChat.set(workspaceId + chatId, (this.byChat.get(workspaceId + chatId) ?? new Set()).add(sighting));
    this.listener(workspaceId, chatId);
  }
}
