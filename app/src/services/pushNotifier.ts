// A phone's notifications, through expo-notifications.
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import type { PushPermission } from '../stores/slices/device';
import type { Notifier } from './pushTypes';

const ANDROID_CHANNEL = 'default';

function describe({ request }: Notifications.Notification) {
  const trigger = request.trigger as Partial<Notifications.PushNotificationTrigger> | null;
  // On iOS a gateway's keys sit beside `aps`, in the raw payload.
  const data = { ...trigger?.payload, ...trigger?.remoteMessage?.data, ...request.content.data };
  return {
    fromGateway: trigger?.type === 'push',
    identifier: request.identifier,
    id: typeof data.notification_id === 'string' ? data.notification_id : null,
    conversationId:
      typeof data.conversation_id === 'string' && data.conversation_id ? data.conversation_id : null,
  };
}

async function presented() {
  return (await Notifications.getPresentedNotificationsAsync()).map(describe);
}

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notifier: Notifier = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  async start({ channelName, isLive, onTap }) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const show = !(describe(notification).fromGateway && isLive());
        return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false };
      },
    });

    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap({ conversationId: describe(response.notification).conversationId });
    }
    open(Notifications.getLastNotificationResponse());
    Notifications.addNotificationResponseReceivedListener(open);

    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, { name: channelName, importance });
    }
  },

  // A build without Firebase or the push entitlement has no token. Local notifications still work.
  token: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    ),

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  requestPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  async show({ id, conversationId, title, body }, viaGateway) {
    const alreadyPushed = (await presented()).some((shown) => shown.fromGateway && shown.id === id);
    // While the app is behind, the system shows a gateway's push without asking.
    if (alreadyPushed || (viaGateway && AppState.currentState === 'background')) return;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { notification_id: id, conversation_id: conversationId } },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL } : null,
    });
  },

  async keepOnly(ids) {
    const stale = (await presented()).filter(({ id }) => (id === null ? ids.size === 0 : !ids.has(id)));
    await Promise.all(stale.map(({ identifier }) => Notifications.dismissNotificationAsync(identifier)));
  },

  async setBadge(count) {
    await Notifications.setBadgeCountAsync(count);
  },
};
