import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import escape from 'lodash-es/escape';
import { Platform } from 'react-native';
import { colors } from '../theme';
import type { LocalNotification, Notifications } from '../types/device';
import { watchPresses } from './notificationPresses';

const CHANNEL = {
  id: 'account',
  name: 'Your account',
  description: 'Fees, payments, cheques, applications and replies from support',
  sound: 'default',
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PRIVATE,
};

const allows = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const isAllowed = async () => allows(await notifee.getNotificationSettings());

/** On Android, the library reads a title or a body as HTML. */
const asText = (text: string) => (Platform.OS === 'android' ? escape(text) : text);

const forNotifee = ({ id, title, body, link }: LocalNotification): Notification => ({
  id,
  title: asText(title),
  body: asText(body),
  data: { link: JSON.stringify(link) },
  ios: { sound: 'default' },
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    color: colors.green,
    // Without this, Android cuts the body off after a line or two.
    style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
    pressAction: { id: 'default' },
  },
});

export const notifications: Notifications = {
  isAllowed,
  requestPermission: async () => allows(await notifee.requestPermission()),
  async show(notification) {
    if (!(await isAllowed())) return;
    await notifee.createChannel(CHANNEL);
    await notifee.displayNotification(forNotifee(notification));
  },
  async scheduleOnly(reminders) {
    await notifee.cancelTriggerNotifications();
    await notifee.createChannel(CHANNEL);
    for (const reminder of reminders) {
      // The library throws at a time that has passed.
      if (reminder.at <= Date.now()) continue;
      await notifee.createTriggerNotification(forNotifee(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.at,
      });
    }
  },
  dismiss: id => notifee.cancelDisplayedNotification(id),
  clear: () => notifee.cancelAllNotifications(),
  onOpen: watchPresses(),
};
