// A bare socket to the server, which records what it is sent.
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** A frame that is a string or a buffer goes as it is. */
export async function connect(serverUrl, ...first) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/realtime`);
  onTestFinished(() => socket.terminate());
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
  const closed = new Promise((resolve) =>
    socket.on('close', (code, why) => resolve(`${code} ${why}`.trim())),
  );
  await once(socket, 'open');
  socket.on('error', () => socket.terminate());
  const say = (frame) =>
    socket.send(typeof frame === 'string' || Buffer.isBuffer(frame) ? frame : JSON.stringify(frame));
  first.forEach(say);
  return { frames, closed, say, events: () => frames.flatMap((frame) => frame.events ?? []) };
}
