// A message names its file by the id that uploading it gave.
import { HOUR } from '@team-inbox/contract';
import { LRUCache } from 'lru-cache';
import type { Graph } from '../graph/client';
import { formPayload, unanswered } from '../graph/exchange';
import { idOf } from '../graph/loose';
import type { OutgoingContent, OutgoingFile, ProviderAccount } from '../messaging';

async function upload(graph: Graph, account: ProviderAccount, file: OutgoingFile): Promise<string> {
  const answer = await graph.call(account, {
    method: 'POST',
    path: [account.externalId, 'media'],
    payload: formPayload({ messaging_product: 'whatsapp', type: file.mimeType }, 'file', file),
  });
  return idOf(answer.id) ?? Promise.reject(unanswered(false));
}

/** The function resolves to null for content that has no file. */
export function createUploader(
  graph: Graph,
): (account: ProviderAccount, content: OutgoingContent) => Promise<string | null> {
  // Every recipient of a broadcast gets the same header file.
  const headerIds = new LRUCache<string, Promise<string>>({ max: 500, ttl: HOUR });
  return async (account, content) => {
    if ('file' in content) return upload(graph, account, content.file);
    const header = content.kind === 'template' && content.header;
    if (!header || !('file' in header)) return null;
    const key = `${account.externalId} ${header.file.id}`;
    const id = headerIds.get(key) ?? upload(graph, account, header.file);
    headerIds.set(key, id, { noUpdateTTL: true });
    id.catch(() => headerIds.delete(key));
    return id;
  };
}
