// The stored messages that a batch of provider events refers to, and the events that came before their message.
import { idField } from '@team-inbox/contract';
import type { ProviderEvent } from '../../adapters/messaging';
import { sql } from '../../core/database/reader';
import { newId } from '../../core/ids';
import type { MessageRow, ParkedRow } from '../../core/schema/rows';
import { messages, parkedEvents } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { loadChats } from '../conversations/chats';
import { referenceOf } from '../sending/delivery';

function externalIdsIn(event: ProviderEvent): string[] {
  const own = 'externalId' in event ? event.externalId : 'targetId' in event ? event.targetId : null;
  return [own, event.type === 'message' ? event.content.quotedExternalId : null].filter((id) => id !== null);
}

function referenceIn(event: ProviderEvent): string | null {
  if (event.type === 'status') return event.reference;
  return event.type === 'message' ? event.localId : null;
}

/** Other software on the same number puts its own text in a reference. */
function messageIdIn(reference: string | null): string | undefined {
  return reference ? idField.safeParse(reference.split(':')[0]).data : undefined;
}

export class KnownMessages {
  private readonly byExternalId = new Map<string, MessageRow>();
  private parked: ParkedRow[] = [];

  constructor(private readonly write: Write) {}

  async load(events: ProviderEvent[]): Promise<void> {
    const { write } = this;
    const externalIds = events.flatMap(externalIdsIn);
    if (externalIds.length === 0) return;
    const [ours, parked] = await Promise.all([
      write.select(messages, sql`external_id = any(${externalIds}) and workspace_id = ${write.workspace.id}`),
      write.select(parkedEvents, sql`external_id = any(${externalIds}) order by id`),
    ]);
    this.parked = parked;
    for (const message of ours) this.add(message);
    const referenced = events.flatMap((event) => messageIdIn(referenceIn(event)) ?? []);
    const held = await write.load(messages, referenced);
    await loadChats(
      write,
      [...ours, ...referenced.flatMap((id) => held.get(id) ?? [])].map((row) => row.conversation_id),
    );
  }

  get(channelId: string, externalId: string | null): MessageRow | undefined {
    return this.byExternalId.get(channelId + externalId);
  }

  add(message: MessageRow): void {
    this.byExternalId.set(message.channel_id + message.external_id, message);
  }

  /** Our message that this event is about, unless the event belongs to an earlier try. */
  referencedBy(channelId: string, event: ProviderEvent): MessageRow | undefined {
    const reference = referenceIn(event);
    const message = this.write.peek(messages, messageIdIn(reference) ?? '');
    return message?.channel_id === channelId && referenceOf(message) === reference ? message : undefined;
  }

  isErased(channelId: string, externalId: string): boolean {
    return this.parkedFor(channelId, externalId).some((row) => row.event === null);
  }

  park(channelId: string, externalId: string, event: ProviderEvent): void {
    if (this.isErased(channelId, externalId)) return;
    const row = { id: newId(), channel_id: channelId, external_id: externalId, event, at: this.write.nowIso };
    this.parked.push(this.write.insert(parkedEvents, row));
  }

  unpark(channelId: string, externalId: string): ProviderEvent[] {
    const rows = this.parkedFor(channelId, externalId);
    for (const row of rows) this.write.delete(parkedEvents, row);
    this.parked = this.parked.filter((row) => !rows.includes(row));
    return rows.flatMap((row) => row.event ?? []);
  }

  private parkedFor(channelId: string, externalId: string): ParkedRow[] {
    return this.parked.filter((row) => row.external_id === externalId && row.channel_id === channelId);
  }
}
