import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { AlertServices } from '../alerts';

const CHANNEL = 'study';
const LAST_SAVE_MS = 1000;
/** Android 14 is the first to deny exact alarms by default. */
const ALARMS_NEED_ALLOWING = Platform.OS === 'android' && Platform.Version >= 34;

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function makeChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Timer and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const alertServices: AlertServices = {
  alerts: {
    isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
    async ask() {
      // Android 13 asks only once there is a channel.
      await makeChannel();
      await Notifications.requestPermissionsAsync();
    },
    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async schedule(identifier, { at, title, body }) {
      await makeChannel();
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true },
        trigger: { type, date: at, channelId: CHANNEL },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
  },
  openAlarmSettings: ALARMS_NEED_ALLOWING
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : undefined,
  watchErrors(listener) {
    const usual = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      const patience = new Promise((resolve) => setTimeout(resolve, LAST_SAVE_MS));
      void Promise.race([listener(error), patience]).finally(() => usual(error, isFatal));
    });
    return () => ErrorUtils.setGlobalHandler(usual);
  },
};
