// The system's own notifications and icon badge: the browser's, or the device's through expo-notifications.
import * as Linking from 'expo-linking';
import { AppState, Platform } from 'react-native';
import { APP_PATH } from '../utils/serviceWorker';

// Merely loading it makes a browser warn.
const Notifications = Platform.OS === 'web' ? null : require('expo-notifications');

const CHANNEL_ID = 'alerts';

const browser = {
  isInFront: () => !document.hidden && document.hasFocus(),
  permission: async () =>
    ({ default: 'unasked', granted: 'granted', denied: 'denied' })[window.Notification?.permission] ??
    'unsupported',
  ask: () => Notification.requestPermission(),
  openSettings: null,
  setBadge: async (count) => navigator.setAppBadge?.(count),

  // Through the service worker, since tablets' browsers allow no other way.
  async show({ id, title, body }, target) {
    const url = `${APP_PATH}/restaurants/${target.restaurantId}/alerts${target.alertId ? `?alertId=${target.alertId}` : ''}`;
    const worker = await navigator.serviceWorker.getRegistration();
    await worker?.showNotification(title, {
      body,
      tag: id,
      icon: `${APP_PATH}/icon-192.png`,
      data: { target, url },
    });
  },

  async clear() {
    const worker = await navigator.serviceWorker?.getRegistration();
    for (const shown of (await worker?.getNotifications?.()) ?? []) shown.close();
  },

  onTap(open) {
    const listener = ({ data }) => data.openNotice && open(data.openNotice);
    navigator.serviceWorker?.addEventListener('message', listener);
    return () => navigator.serviceWorker?.removeEventListener('message', listener);
  },
};

// Android asks for permission, and shows a notification, only once there is a channel.
const ensureChannel = () =>
  Platform.OS === 'android' &&
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });

const device = {
  isInFront: () => AppState.currentState !== 'background',
  openSettings: () => Linking.openSettings(),
  setBadge: (count) => Notifications.setBadgeCountAsync(count),
  clear: () => Notifications.dismissAllNotificationsAsync(),

  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },

  async ask() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },

  async show({ id, title, body }, target) {
    await ensureChannel();
    const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger,
    });
  },

  onTap(open) {
    function handle(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      open(response.notification.request.content.data);
    }
    // The tap may be what started the app.
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};

export const system = Platform.OS === 'web' ? browser : device;
