import { useNavigation } from '@react-navigation/native';
import {
  isDecided,
  PRODUCT_NAMES,
  STATUS_NEWS,
  supersedes,
} from '../../../domain/applications/model';
import { hasOpenAccount, type Home } from '../../../domain/home/calls';
import { useDrafts } from '../../hooks/useApplications';
import { Button, Card, Row, Rows, Text } from '../ui';
import { pillOf, STATUS_EMBLEMS } from './applicationWords';

interface PromptProps {
  title: string;
  text: string;
  action: string;
  onPress(): void;
}

const Prompt = ({ title, text, action, onPress }: PromptProps) => (
  <Card>
    <Text role="heading" variant="heading" color="title">
      {title}
    </Text>
    <Text color="secondary">{text}</Text>
    <Button label={action} onPress={onPress} />
  </Card>
);

/** Home's cards for drafts, applications under way, and a sign-in that is still to be created. */
export function HomeApplications({ home }: { home: Home }) {
  const navigation = useNavigation();
  const { applications, isEstablished, signInToCreate } = home;
  const drafts = useDrafts().filter(draft => !applications.some(each => supersedes(each, draft)));
  const isCustomer =
    hasOpenAccount(home) || applications.some(({ status }) => status === 'approved');
  const shown = applications.filter(({ status }) => !isCustomer || !isDecided(status));
  return (
    <>
      {signInToCreate && (
        <Prompt
          title="You're approved"
          text="Add an e-mail address and password, so that only you can get in."
          action="Create sign-in"
          onPress={() => navigation.navigate('CreateSignIn')}
        />
      )}
      {shown.length > 0 && (
        <Rows>
          {shown.map(({ id, product, status }) => (
            <Row
              key={id}
              emblem={STATUS_EMBLEMS[status]}
              title={`Your ${PRODUCT_NAMES[product]} application`}
              subtitle={STATUS_NEWS[status].body}
              status={pillOf(status)}
              onPress={() => navigation.navigate('ApplicationStatus', { applicationId: id })}
            />
          ))}
        </Rows>
      )}
      {drafts.map(({ product }) => (
        <Prompt
          key={product}
          title={`Finish your ${PRODUCT_NAMES[product]} application`}
          text="Your answers are saved on this phone."
          action={`Continue your ${drafts.length > 1 ? `${PRODUCT_NAMES[product]} ` : ''}application`}
          onPress={() => navigation.navigate('Application', { product })}
        />
      ))}
      {drafts.length === 0 && !isEstablished && (
        <Prompt
          title={home.current ? 'Open a new current account' : 'Open a business current account'}
          text="It takes a few minutes. Have your passport or driving licence to hand."
          action="Apply"
          onPress={() => navigation.navigate('Eligibility')}
        />
      )}
    </>
  );
}
