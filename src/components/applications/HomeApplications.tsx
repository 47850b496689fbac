import { useNavigation } from '@react-navigation/native';
import {
  isDecided,
  PRODUCT_NAMES,
  STATUS_NEWS,
  supersedes,
} from '../../../domain/applications/model';
import type { Home } from '../../../domain/home/calls';
import { useDraft } from '../../hooks/useApplications';
import { Button, Card, Row, Rows, Text } from '../ui';
import { pillOf, STATUS_EMBLEMS } from './applicationWords';

const PROMPTS = {
  CreateSignIn: {
    title: "You're approved",
    text: 'Add an e-mail address and password, so that only you can get in.',
    action: 'Create sign-in',
  },
  Application: {
    title: 'Finish your application',
    text: 'Your answers are saved on this phone.',
    action: 'Continue your application',
  },
  Eligibility: {
    title: 'Open a business current account',
    text: 'It takes a few minutes. Have your passport or driving licence to hand.',
    action: 'Apply',
  },
};

function Prompt({ route }: { route: keyof typeof PROMPTS }) {
  const navigation = useNavigation();
  const { title, text, action } = PROMPTS[route];
  return (
    <Card>
      <Text role="heading" variant="heading" color="title">
        {title}
      </Text>
      <Text color="secondary">{text}</Text>
      <Button label={action} onPress={() => navigation.navigate(route)} />
    </Card>
  );
}

/** Home's cards for a draft, an application under way, and a sign-in that is still to be created. */
export function HomeApplications({ home }: { home: Home }) {
  const navigation = useNavigation();
  const draft = useDraft();
  const { applications, current, signInToCreate } = home;
  const isUnfinished = !!draft && !applications.some(each => supersedes(each, draft));
  const isCustomer = !!current || applications.some(({ status }) => status === 'approved');
  const hasNothing = !current && applications.every(({ status }) => status === 'declined');
  const shown = applications.filter(({ status }) => !isCustomer || !isDecided(status));
  return (
    <>
      {signInToCreate && <Prompt route="CreateSignIn" />}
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
      {isUnfinished ? <Prompt route="Application" /> : hasNothing && <Prompt route="Eligibility" />}
    </>
  );
}
