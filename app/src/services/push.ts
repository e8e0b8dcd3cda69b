// The one door to alerts on this device, and the local PushService. A gateway or mail covers a closed app.
import { type AlertTarget, api } from '@team-inbox/contract';
import type { Client } from '../client/createClient';
import { createSignal } from '../realtime/timing';
import { followAlerts } from './pushAlerts';
import { notifier } from './pushNotifier';
import type { PushPayload, PushService } from './pushTypes';

const received = createSignal<[PushPayload]>();
let client: Client | undefined;
let tapListener: ((tap: AlertTarget) => void) | undefined;
let unheardTap: AlertTarget | undefined;
let viaGateway = false;

const pushService: PushService = {
  register: () => notifier.token(),
  onReceive: received.listen,
  async send(memberId, payload) {
    console.info(
      `[push] ${payload.id} for member ${memberId}, chat ${payload.target.conversation_id ?? 'none'}`,
    );
    received.emit(payload);
    return notifier.show(payload, viaGateway);
  },
};

/** A tap that launched the app is handed to the first listener. */
export function onPushOpen(listener: (tap: AlertTarget) => void): () => void {
  tapListener = listener;
  if (unheardTap) listener(unheardTap);
  unheardTap = undefined;
  return () => {
    if (tapListener === listener) tapListener = undefined;
  };
}

export async function requestPushPermission(): Promise<void> {
  client?.store.setState({ pushPermission: await notifier.requestPermission() });
}

/** False in a browser, where the member has to change the site's settings themselves. */
export const canOpenPushSettings: boolean = notifier.openSettings !== null;

export async function openPushSettings(): Promise<void> {
  await notifier.openSettings?.();
}

export function startPush(started: Client): void {
  client = started;
  const { store, call, faults } = started;
  let reported: { epoch: number; mayShow: boolean } | undefined;

  const readPermission = async () => store.setState({ pushPermission: await notifier.permission() });

  async function registerDevice(): Promise<void> {
    const push_token = await pushService.register();
    if (!push_token) return;
    const { gateway } = await call(api.registerDevice, { body: { push_token, platform: notifier.platform } });
    viaGateway = gateway;
  }

  /** Apple and Google accept a push that the phone may not show, and the server would count it as seen. */
  async function reportDevice(): Promise<void> {
    const mayShow = notifier.platform === 'web' || (await notifier.permission()) === 'granted';
    const { epoch } = store.getState();
    if (reported?.epoch === epoch && reported.mayShow === mayShow) return;
    await (mayShow ? registerDevice() : call(api.forgetDevice));
    reported = { epoch, mayShow };
  }

  store.subscribe((state, previous) => {
    if (state.inFront && !previous.inFront) readPermission().catch(faults.emit);
    const changed =
      state.syncCount !== previous.syncCount || state.pushPermission !== previous.pushPermission;
    // A failure is reported like any call's, and the next connection tries again.
    if (changed && state.syncCount > 0) reportDevice().catch(() => {});
  });

  followAlerts(started, { ...notifier, send: pushService.send });

  notifier
    .start({
      isLive: () => store.getState().connection === 'online',
      onTap(tap) {
        if (tapListener) tapListener(tap);
        else unheardTap = tap;
      },
    })
    .then(readPermission)
    .catch(faults.emit);
}
