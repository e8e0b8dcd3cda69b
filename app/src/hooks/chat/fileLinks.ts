// Where a message's file can be loaded from: a signed link, or the outbox's own copy.
import { api, type MediaFile, MINUTE } from '@team-inbox/contract';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { call } from '../../api/call';
import type { ShownFile } from '../../components/thread/threadActions';
import { toast } from '../../services/toast';
import { deviceStorage } from '../../storage/deviceStorage';
import { store } from '../../stores/client';
import { useConnection } from '../../stores/selectors';

const MAX_LINKS = 500;
/** Reused while they last, so that a photo scrolled back to comes from the cache. */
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
    .then((url) => Linking.openURL(url))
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
export function useFileUrl({ file: { id }, local }: ShownFile): FileUrl {
  const [url, setUrl] = useState(() => heldLink(id));
  const [failed, setFailed] = useState(false);
  const online = useConnection() === 'online';
  useEffect(() => {
    if (online) setFailed(false);
  }, [online]);
  useEffect(() => {
    if (url || failed) return;
    const found = local ? localCopy(id) : signedLink(id);
    found.then((at) => (at ? setUrl(at) : setFailed(true))).catch(() => setFailed(true));
  }, [id, local, url, failed]);
  return {
    url,
    failed,
    retry: () => setFailed(false),
    onError() {
      links.delete(id);
      setUrl(undefined);
      setFailed(true);
    },
  };
}

/** The row shows before the outbox has made its copy, and until then the picked file serves. */
async function localCopy(clientId: string): Promise<string | undefined> {
  const entry = store.getState().outbox.find(({ client_id }) => client_id === clientId);
  return (
    (await deviceStorage.files.locate(clientId)) ?? (entry?.type === 'message' ? entry.file?.uri : undefined)
  );
}
