import { View } from 'react-native';
import { PRODUCT_NAMES } from '../../../domain/applications/model';
import { quoteOf } from '../../../domain/fees/quote';
import { FEE_FREE_MONTHS } from '../../../domain/fees/schedule';
import { Mark, OfflineNote, Screen } from '../../components/common';
import { SignedOutNote } from '../../components/signIn/SignedOutNote';
import { Button, Row, Text } from '../../components/ui';
import { useDrafts } from '../../hooks/useApplications';
import { useOnline } from '../../hooks/useOnline';
import { usePriceSteps } from '../../hooks/usePrices';
import { useDesk } from '../../hooks/useSupport';
import { useTheme } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

const NO_BREAK_SPACE = '\u00a0';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { tw, isNarrow } = useTheme();
  const isOnline = useOnline();
  const [draft, ...otherDrafts] = useDrafts();
  const steps = usePriceSteps();
  const phone = useDesk().data?.phone.replaceAll(' ', NO_BREAK_SPACE);
  const fee = steps ? quoteOf(steps) : 'a monthly fee.';
  return (
    <Screen
      white
      footer={
        <>
          <OfflineNote text="Connect to apply or sign in." />
          <Button
            label={draft ? 'Continue your application' : 'Apply'}
            disabled={!isOnline}
            onPress={() =>
              draft
                ? navigation.navigate('Application', { product: draft.product })
                : navigation.navigate('Eligibility')
            }
          />
          <Button label="Sign in" kind="outline" onPress={() => navigation.navigate('SignIn')} />
          <View style={tw`flex-row flex-wrap justify-evenly -mx-4`}>
            <Button
              kind="link"
              label="Help and branches"
              onPress={() => navigation.navigate('Help')}
            />
            <Button
              kind="link"
              label="Accessibility settings"
              onPress={() => navigation.navigate('Accessibility')}
            />
          </View>
        </>
      }
    >
      <View style={tw`flex-row items-center gap-3 ${isNarrow ? 'pt-3' : 'pt-12 pb-4'}`}>
        <Mark />
        <Text variant="title" color="title">
          Coppice
        </Text>
      </View>
      <SignedOutNote />
      <Text role="heading" variant="display" color="title" style={tw`pb-2`}>
        The business account for a business of one
      </Text>
      <Row
        bare
        emblem={{ icon: 'event-available', tone: 'green' }}
        title={`No monthly fee for ${FEE_FREE_MONTHS} months`}
        subtitle={`Then ${fee} For new customers; other charges apply.`}
      />
      <Row
        bare
        emblem={{ icon: 'forum', tone: 'blue' }}
        title="Support from real people"
        subtitle={`Message us in the app${phone ? `, call ${phone}` : ''} or visit a branch.`}
      />
      <Row
        bare
        emblem={{ icon: 'timer', tone: 'violet' }}
        title="Apply in minutes"
        subtitle="For sole traders and one-director companies in England and Wales."
      />
      {otherDrafts.map(({ product }) => (
        <Button
          key={product}
          kind="link"
          label={`Continue your ${PRODUCT_NAMES[product]} application`}
          onPress={() => navigation.navigate('Application', { product })}
        />
      ))}
      <Button
        kind="link"
        label="Already applied? Find your application"
        onPress={() => navigation.navigate('FindApplication')}
      />
    </Screen>
  );
}
