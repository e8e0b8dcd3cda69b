// The push interface, which phones and browsers each implement locally.
import type { PushPermission } from '../stores/slices/device';

export interface PushPayload {
  /** A second push with the same id replaces the first. */
  id: string;
  conversationId: string | null;
  title: string;
  body: string;
}

export interface PushTap {
  conversationId: string | null;
}

export interface PushService {
  /** This device's token, or null if it cannot have one. */
  register(): Promise<string | null>;
  /** Logs the push and shows it as a local notification. */
  send(memberId: string, payload: PushPayload): Promise<void>;
  /** Hears of each push that this device is given. Returns a function that stops listening. */
  onReceive(listener: (payload: PushPayload) => void): () => void;
}

/** What the system offers for showing notifications. */
export interface Notifier {
  platform: 'ios' | 'android' | 'web';
  /** `isLive` says whether the socket is up, and so whether a gateway's push would be a repeat. */
  start(options: { channelName: string; isLive(): boolean; onTap(tap: PushTap): void }): Promise<void>;
  token(): Promise<string | null>;
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Null where an app cannot open them. */
  openSettings: (() => Promise<void>) | null;
  /** `viaGateway` says that a gateway sends this device the same push. */
  show(payload: PushPayload, viaGateway: boolean): Promise<void>;
  /** Withdraws every shown notification whose id is not among these. */
  keepOnly(ids: ReadonlySet<string>): Promise<void>;
  setBadge(count: number): Promise<void>;
}
