// A phone's notifications, through expo-notifications.
import { type AlertTarget, ANDROID_CHANNELS, CHIME_FILE, MAX_BADGE } from '@team-inbox/contract';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { t } from '../locales';
import type { PushPermission } from '../stores/slices/device';
import type { Notifier } from './pushTypes';

const textOf = (value: unknown): string | undefined => (typeof value === 'string' && value) || undefined;

interface Described {
  fromGateway: boolean;
  identifier: string;
  id: string | null;
  target: AlertTarget;
}

function describe({ request }: Notifications.Notification): Described {
  const trigger = request.trigger as Partial<Notifications.PushNotificationTrigger> | null;
  // On iOS a gateway's keys sit beside `aps`, in the raw payload.
  const data = { ...trigger?.payload, ...trigger?.remoteMessage?.data, ...request.content.data };
  return {
    fromGateway: trigger?.type === 'push',
    identifier: request.identifier,
    id: textOf(data.notification_id) ?? null,
    target: {
      conversation_id: textOf(data.conversation_id),
      position: textOf(data.position),
      group_id: textOf(data.group_id),
      screen: data.screen === 'broadcasts' ? data.screen : undefined,
    },
  };
}

async function presented() {
  return (await Notifications.getPresentedNotificationsAsync()).map(describe);
}

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannels(): Promise<void> {
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  const channels = [
    ['loud', { importance: HIGH, sound: CHIME_FILE }],
    ['silent', { importance: HIGH, sound: null }],
    // It chimes without popping up over the app's own banner, which brings its own haptic.
    ['inApp', { importance: DEFAULT, sound: CHIME_FILE, enableVibrate: false }],
  ] as const;
  for (const [channel, settings] of channels) {
    const name = t(`notifications.channels.${channel}`);
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNELS[channel], { name, ...settings });
  }
}

export const notifier: Notifier = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  async start({ isLive, onTap }) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        // Asked only while the app is in front, where its own banner stands in for the system's.
        const { fromGateway } = describe(notification);
        const isNews = !(fromGateway && isLive());
        return {
          shouldShowBanner: isNews && fromGateway,
          shouldShowList: isNews,
          shouldPlaySound: isNews && (fromGateway || notification.request.content.data?.sound === true),
          shouldSetBadge: false,
        };
      },
    });

    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(describe(response.notification).target);
    }
    open(Notifications.getLastNotificationResponse());
    Notifications.addNotificationResponseReceivedListener(open);

    if (Platform.OS === 'android') await createChannels();
  },

  // A phone runs one copy of the app.
  serve: async () => {},

  // A build without Firebase or the push entitlement has no token. Local notifications still work.
  token: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    ),

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  requestPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  async show({ id, target, title, body, sound = false }, viaGateway) {
    const isBehind = AppState.currentState === 'background';
    const alreadyPushed = (await presented()).some((shown) => shown.fromGateway && shown.id === id);
    // While the app is behind, the system shows a gateway's push without asking.
    if (alreadyPushed || (viaGateway && isBehind)) return false;
    if ((await notifier.permission()) !== 'granted') return false;
    // The system plays the chime, so that the silent switch and Do Not Disturb hold.
    const channelId = ANDROID_CHANNELS[sound ? (isBehind ? 'loud' : 'inApp') : 'silent'];
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: sound && CHIME_FILE, data: { notification_id: id, sound, ...target } },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
    return true;
  },

  async keepOnly(ids) {
    const stale = (await presented()).filter(({ id }) => (id === null ? ids.size === 0 : !ids.has(id)));
    await Promise.all(stale.map(({ identifier }) => Notifications.dismissNotificationAsync(identifier)));
  },

  async setBadge(count) {
    await Notifications.setBadgeCountAsync(Math.min(count, MAX_BADGE));
  },
};
