import { OfflineNote, Screen } from '../../components/common';
import { NotificationsOff } from '../../components/notices/NotificationsOff';
import { PreferenceSwitch } from '../../components/settings/PreferenceSwitch';
import { Row, Rows, Section, Text } from '../../components/ui';

export function NotificationsScreen() {
  return (
    <Screen title="Notifications">
      <OfflineNote text="Connect to change these." />
      <NotificationsOff />
      <Section title="Notify me about">
        <Rows>
          <PreferenceSwitch
            name="notifyFees"
            label="Fees"
            description="Reminders before a fee, and when one is taken"
          />
          <PreferenceSwitch
            name="notifyPayments"
            label="Payments and cheques"
            description="When their status changes"
          />
          <PreferenceSwitch
            name="notifyApplications"
            label="Applications"
            description="When we decide, or need more from you"
          />
          <PreferenceSwitch
            name="notifySupport"
            label="Messages"
            description="When support replies"
          />
        </Rows>
        <Text variant="small" color="secondary">
          Whatever you turn off still appears in Notices or Messages.
        </Text>
      </Section>
      <Section title="Always on">
        <Row
          emblem={{ icon: 'lock-outline', tone: 'grey' }}
          title="Price and account changes"
          subtitle="We always tell you before a price changes, and if your account is frozen or closed."
        />
      </Section>
    </Screen>
  );
}
