import { Linking, Platform } from 'react-native';
import notifications, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import type { Alarms } from '../services/device/Device';
import { palettes } from '../theme/palette';

const CHANNEL = {
  id: 'timers',
  name: 'Cooking timers',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// A tap only has to open the app, but the library wants a handler.
notifications.onBackgroundEvent(() => Promise.resolve());

export const alarms: Alarms = {
  async access() {
    const { authorizationStatus, android } =
      await notifications.getNotificationSettings();
    if (
      authorizationStatus !== AuthorizationStatus.AUTHORIZED ||
      (await notifications.isChannelBlocked(CHANNEL.id))
    ) {
      return 'denied';
    }
    return android.alarm === AndroidNotificationSetting.DISABLED
      ? 'inexact'
      : 'granted';
  },

  async requestAccess() {
    await notifications.requestPermission({ badge: false, carPlay: false });
  },

  async openSettings() {
    if (Platform.OS === 'ios') return Linking.openSettings();
    return (await alarms.access()) === 'inexact'
      ? notifications.openAlarmPermissionSettings()
      : notifications.openNotificationSettings();
  },

  async schedule({ ringsAt, ...notification }) {
    await notifications.createChannel(CHANNEL);
    await notifications.createTriggerNotification(
      {
        ...notification,
        android: {
          channelId: CHANNEL.id,
          category: AndroidCategory.ALARM,
          smallIcon: 'ic_notification',
          color: palettes.light.accent,
          pressAction: { id: 'default' },
          loopSound: true,
          // Android 7 has no channels.
          importance: CHANNEL.importance,
          sound: CHANNEL.sound,
        },
        ios: { sound: 'timer.wav' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: ringsAt,
        // The kind that battery savers leave alone.
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      },
    );
  },

  cancel: id => notifications.cancelNotification(id),
  cancelAll: () => notifications.cancelAllNotifications(),
};
