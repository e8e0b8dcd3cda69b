// The push interface, which phones and browsers each implement locally.
import type { AlertTarget, NotificationKind } from '@team-inbox/contract';
import type { PushPermission } from '../stores/slices/device';

export interface PushPayload {
  /** A second push with the same id replaces the first. */
  id: string;
  kind: NotificationKind;
  target: AlertTarget;
  title: string;
  body: string;
  sound?: boolean;
}

export interface PushService {
  /** This device's token, or null if it cannot have one. */
  register(): Promise<string | null>;
  /** Logs the push and shows it as a local notification. Resolves to whether the system took it. */
  send(memberId: string, payload: PushPayload): Promise<boolean>;
  /** Hears of each push that this device is given. Returns a function that stops listening. */
  onReceive(listener: (payload: PushPayload) => void): () => void;
}

export interface NotifierOptions {
  /** Whether the socket is up, and so whether a gateway's push would be a repeat. */
  isLive(): boolean;
  onTap(target: AlertTarget): void;
}

/** What the system offers for showing notifications. */
export interface Notifier {
  platform: 'ios' | 'android' | 'web';
  start(options: NotifierOptions): Promise<void>;
  /** Names whose alerts follow, so that one member's browser tabs can agree on which of them rings. */
  serve(memberId: string | null): Promise<void>;
  token(): Promise<string | null>;
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Null where an app cannot open them. */
  openSettings: (() => Promise<void>) | null;
  /** Resolves to whether the system now shows it. `viaGateway` says that a gateway sends this device the same push. */
  show(payload: PushPayload, viaGateway: boolean): Promise<boolean>;
  /** Withdraws every shown notification whose id is not among these. */
  keepOnly(ids: ReadonlySet<string>): Promise<void>;
  setBadge(count: number): Promise<void>;
}
