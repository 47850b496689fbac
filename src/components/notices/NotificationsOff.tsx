import { useNotificationPermission } from '../../hooks/useNotices';
import { Button, Callout } from '../ui';

/** Shows only while the phone is blocking Coppice's notifications. */
export function NotificationsOff() {
  const { isAllowed, turnOn } = useNotificationPermission();
  if (isAllowed) return null;
  return (
    <Callout
      icon="notifications-off"
      title="Notifications are off"
      text="Turn them on to hear about fees and changes to your account."
    >
      <Button label="Turn on" kind="outline" onPress={turnOn} />
    </Callout>
  );
}
