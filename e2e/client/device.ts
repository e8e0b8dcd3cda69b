// The app's real data layer on a pretend device, whose network a test can cut, stall and spoil.
import { randomUUID } from 'node:crypto';
import axios, { AxiosError } from 'axios';
import { WebSocket } from 'ws';
import { createClient } from '../../app/src/client/createClient';
import { socketsOf } from '../../app/src/realtime/socket';

function memoryRows(scopes) {
  return {
    read: async (scope) => new Map(scopes.get(scope)),
    async write(scope, rows) {
      const held = scopes.get(scope) ?? new Map();
      for (const [key, value] of rows) value === null ? held.delete(key) : held.set(key, value);
      scopes.set(scope, held);
    },
    wipe: async (scope) => void (scope === undefined ? scopes.clear() : scopes.delete(scope)),
  };
}

export const emptyDisk = () => ({ cache: new Map(), own: new Map(), secrets: new Map(), files: new Map() });

/** Everything on the disk as text, for checking that something is gone. */
export const diskText = (disk) =>
  JSON.stringify(disk, (_, value) => (value instanceof Map ? [...value] : value));

function storageOn(disk) {
  disk.pictures ??= new Map();
  return {
    cache: memoryRows(disk.cache),
    own: memoryRows(disk.own),
    secrets: {
      read: async (key) => disk.secrets.get(key) ?? null,
      write: async (key, value) => void disk.secrets.set(key, value),
    },
    files: {
      keep: async (id, { uri }) => void disk.files.set(id, await (await fetch(uri)).blob()),
      locate: async (id) => (disk.files.has(id) ? `kept:${id}` : null),
      async attach(id, { name }, form) {
        if (disk.files.has(id)) form.append('file', disk.files.get(id), name);
        return disk.files.has(id);
      },
      remove: async (id) => void disk.files.delete(id),
    },
    pictures: {
      list: async () => new Map(disk.pictures),
      save: async (id, uri) => disk.pictures.set(id, (await (await fetch(uri)).blob()).size).get(id),
      locate: async (id) => (disk.pictures.has(id) ? `picture:${id}` : null),
      remove: async (id) => void disk.pictures.delete(id),
    },
  };
}

/** Holds back whatever is passed through it, and lets it go in order. */
function gate() {
  let waiting = null;
  return {
    pass: (step) => (waiting ? waiting.push(step) : step()),
    count: () => waiting?.length ?? 0,
    hold() {
      waiting ??= [];
    },
    release() {
      const steps = waiting ?? [];
      waiting = null;
      for (const step of steps) step();
    },
  };
}

export function createDevice(serverUrl, disk = emptyDisk()) {
  const network = { up: true, frames: gate(), answers: gate(), loseAnswer: () => false, requests: [] };
  const send = axios.getAdapter('http');
  const dropped = (config) => new AxiosError('Network Error', 'ERR_NETWORK', config);

  async function adapter(config) {
    if (!network.up) throw dropped(config);
    const request = `${config.method.toUpperCase()} ${config.url}`;
    network.requests.push(request);
    const answer = send(config);
    await answer.catch(() => {});
    await new Promise((resolve) => network.answers.pass(resolve));
    if (!network.up || network.loseAnswer(request)) throw dropped(config);
    return answer;
  }

  function openSocket(url, on) {
    if (network.up) {
      return socketsOf(WebSocket)(url, {
        ...on,
        message: (text) => network.frames.pass(() => on.message(text)),
      });
    }
    setTimeout(() => on.close(1006, ''));
    return { send() {}, close() {} };
  }

  const storage = storageOn(disk);
  const client = createClient({
    storage,
    axios: axios.create({ adapter, proxy: false }),
    openSocket,
    newId: randomUUID,
    defaultServerUrl: serverUrl,
  });
  const faults = [];
  client.faults.listen((error) => faults.push(error));

  return {
    ...client,
    disk,
    network,
    seenFaults: faults,
    state: client.store.getState,
    setNetwork(up) {
      network.up = up;
      client.setHasNetwork(up);
    },
    /** Stops it with no chance to save, and returns the disk as that left it. */
    kill() {
      const left = structuredClone(disk);
      network.up = false;
      client.session.close({});
      return left;
    },
  };
}
