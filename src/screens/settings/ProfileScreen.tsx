import { formatMobile } from '../../../domain/people/phoneNumbers';
import { formatDate } from '../../../domain/time/format';
import { TYPE_LABELS } from '../../components/applications/applicationWords';
import { Loaded, Screen } from '../../components/common';
import { MessageUsButton } from '../../components/support/MessageUsButton';
import { Callout, DetailCard, Section } from '../../components/ui';
import { useProfile } from '../../hooks/useSettings';

export function ProfileScreen() {
  const reading = useProfile();
  return (
    <Screen title="Profile" onRefresh={reading.retry} footer={<MessageUsButton />}>
      <Loaded reading={reading} what="your profile">
        {({ fullName, dob, email, mobile, business }) => (
          <>
            <Section title="You">
              <DetailCard
                details={{
                  Name: fullName,
                  'Date of birth': formatDate(dob),
                  'E-mail address': email,
                  'Mobile number': formatMobile(mobile),
                }}
              />
            </Section>
            {business && (
              <Section title="Your business">
                <DetailCard
                  details={{
                    Name: business.name,
                    Type: TYPE_LABELS[business.type],
                    'Company number': business.registryNumber,
                    Industry: business.industry,
                    'Trading address': business.address,
                  }}
                />
              </Section>
            )}
            <Callout
              icon="verified-user"
              title="Has something changed?"
              text="Message or call us. Your codes go to your mobile, so only we can change that number, once we've checked that it's you."
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
