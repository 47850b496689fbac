import type { RequestedDetail } from '../../../domain/customers/details';
import { formatPrice } from '../../../domain/money/format';
import { formatMobile } from '../../../domain/people/phoneNumbers';
import { formatDate } from '../../../domain/time/format';
import { TYPE_LABELS } from '../../components/applications/applicationWords';
import { Loaded, Screen } from '../../components/common';
import { Row, Rows, Section, Text } from '../../components/ui';
import { useProfile } from '../../hooks/useSettings';
import type { ScreenProps } from '../../types/navigation';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const reading = useProfile();

  const changedIn = (screen: 'ChangeAddress' | 'ChangeTurnover', current: string) => ({
    title: current,
    onPress: () => navigation.navigate(screen, { current }),
  });
  const onRequest = (detail: RequestedDetail, current: string) => ({
    title: current,
    onPress: () => navigation.navigate('AskForChange', { detail, current }),
  });

  return (
    <Screen title="Profile" onRefresh={reading.retry}>
      <Loaded reading={reading} what="your profile">
        {({ fullName, dob, email, mobile, business }) => (
          <>
            <Text color="secondary">Has something changed? Tap it to tell us.</Text>
            <Section title="You">
              <Rows>
                <Row label="Name" {...onRequest('fullName', fullName)} />
                <Row label="E-mail address" {...onRequest('email', email)} />
                <Row label="Mobile number" {...onRequest('mobile', formatMobile(mobile))} />
                <Row label="Date of birth" {...onRequest('dob', formatDate(dob))} />
              </Rows>
            </Section>
            {business && (
              <Section title="Your business">
                <Rows>
                  <Row label="Business name" {...onRequest('businessName', business.name)} />
                  <Row label="Trading address" {...changedIn('ChangeAddress', business.address)} />
                  <Row
                    label="Yearly turnover"
                    {...changedIn('ChangeTurnover', formatPrice(business.turnoverPence))}
                  />
                  <Row label="Type" title={TYPE_LABELS[business.type]} />
                  {!!business.registryNumber && (
                    <Row label="Company number" title={business.registryNumber} />
                  )}
                  <Row label="Industry" title={business.industry} />
                </Rows>
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
