// Where a message's file can be loaded from: a signed link, a kept picture, or the outbox's own copy.

import { api, type MediaFile, MINUTE } from '@team-inbox/contract';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { copyIdOf, locateCopy } from '../../client/fileCopies';
import { call } from '../../services/call';
import { client, store } from '../../services/client';
import { toast } from '../../services/toast';
import { useConnection } from '../selectors';

export interface ShownFile {
  file: MediaFile;
  /** It is still in this device's outbox, under the file's id. */
  local: boolean;
}

const MAX_LINKS = 500;
/** Reused while they last, so that a video scrolled back to comes from the cache. */
const links = new Map<string, { url: string; until: number }>();

function heldLink(id: string): string | undefined {
  const link = links.get(id);
  return link && link.until > Date.now() ? link.url : undefined;
}

async function signedLink(id: string): Promise<string> {
  const held = heldLink(id);
  if (held) return held;
  const answer = await call(api.mediaLink, { params: { id } });
  const url = store.getState().serverUrl + answer.url;
  if (links.size >= MAX_LINKS) links.clear();
  links.set(id, { url, until: Date.parse(answer.expires_at) - MINUTE });
  return url;
}

export function saveFile({ id }: MediaFile): void {
  signedLink(id)
    .then((url) => Linking.openURL(`${url}&download=true`))
    .catch(toast.failure);
}

interface FileUrl {
  url: string | undefined;
  failed: boolean;
  retry(): void;
  /** For when the link was there and the file still did not load. */
  onError(): void;
}

/** For one file: key the component by the file's id. A failure is tried again on reconnecting. */
export function useFileUrl({ file: { id, kind, linked }, local }: ShownFile): FileUrl {
  const isKept = !linked && (kind === 'image' || kind === 'sticker');
  const [url, setUrl] = useState<string>();
  const [failed, setFailed] = useState(false);
  const online = useConnection() === 'online';
  useEffect(() => {
    if (online) setFailed(false);
  }, [online]);
  useEffect(() => {
    if (url || failed) return;
    const link = () => signedLink(id);
    const found = local ? localCopy(id) : isKept ? client.pictures.find(id, link) : link();
    found.then(setUrl, () => setFailed(true));
  }, [id, local, isKept, url, failed]);
  return {
    url,
    failed,
    retry: () => setFailed(false),
    onError() {
      links.delete(id);
      client.pictures.forget(id);
      setUrl(undefined);
      setFailed(true);
    },
  };
}

function localCopy(clientId: string): Promise<string> {
  const entry = store.getState().outbox.find(({ client_id }) => client_id === clientId);
  return locateCopy(client, entry && copyIdOf(entry));
}
