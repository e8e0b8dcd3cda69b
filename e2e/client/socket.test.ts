// The socket's own timing, on a fake clock.
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { keepSocket } from '../../app/src/realtime/socket';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function connected() {
  const wires = [];
  const states = [];
  const refusals = [];
  const socket = keepSocket({
    url: 'ws://server/realtime',
    hello: () => ({ token: 'token' }),
    open(_, on) {
      const wire = { on, sent: [], closed: false };
      wires.push(wire);
      return {
        send: (text) => wire.sent.push(JSON.parse(text)),
        close: () => Object.assign(wire, { closed: true }),
      };
    },
    onFrame() {},
    onConnection: (state) => states.push(state),
    onUnauthorized: (code) => refusals.push(code),
  });
  function answer() {
    wires.at(-1).on.open();
    wires.at(-1).on.message('{"cursor":1,"events":[]}');
  }
  answer();
  return { socket, wires, states, refusals, answer };
}

test('a brief reconnect never reads as offline', () => {
  const { wires, states, answer } = connected();
  wires[0].on.close(1006, '');
  vi.advanceTimersByTime(1000);
  answer();
  vi.advanceTimersByTime(10_000);
  expect(states).toEqual(['connecting', 'online', 'connecting', 'online']);
});

test('a socket that ignores a ping is dropped', () => {
  const { wires, states } = connected();
  vi.advanceTimersByTime(20_000);
  expect(wires[0].sent).toEqual([{ token: 'token' }, { type: 'ping' }]);
  vi.advanceTimersByTime(8000);
  expect(wires[0].closed).toBe(true);
  expect(states.at(-1)).toBe('offline');
});

test('backoff is capped, and a change of network skips it', () => {
  const { socket, wires } = connected();
  for (let failures = 0; failures < 20; failures++) {
    wires.at(-1).on.close(1006, '');
    vi.advanceTimersByTime(15_000);
  }
  expect(wires).toHaveLength(21);
  wires.at(-1).on.close(1006, '');
  socket.check();
  expect(wires).toHaveLength(22);
});

test('close code 4401 passes on its reason', () => {
  const { wires, refusals } = connected();
  wires[0].on.close(4401, 'member_removed');
  expect(refusals).toEqual(['member_removed']);
});
