import upperFirst from 'lodash-es/upperFirst';
import { Fragment } from 'react';
import { View } from 'react-native';
import { type Application, PRODUCT_NAMES, STATUS_NEWS } from '../../../domain/applications/model';
import { formatMoment } from '../../../domain/time/format';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Placeholder } from '../common';
import { Callout, Card, DetailCard, StatusPill, Text } from '../ui';
import { pillOf, STATUS_EMBLEMS } from './applicationWords';
import { ReplyForm } from './ReplyForm';

interface ApplicationProgressProps {
  application: Application;
  needsSignIn: boolean;
}

export function ApplicationProgress({ application, needsSignIn }: ApplicationProgressProps) {
  const { id, product, status, requests, declineReason, creditConsentAt } = application;
  const { title, body } = STATUS_NEWS[status];
  const next = status === 'approved' && needsSignIn ? ' To finish, create your sign-in below.' : '';
  useAnnouncement(title);
  return (
    <>
      <Placeholder {...STATUS_EMBLEMS[status]} title={title} text={body + next}>
        <View>
          <StatusPill {...pillOf(status)} />
        </View>
      </Placeholder>
      {!!declineReason && <Callout tone="red" title="Our reason" text={declineReason} />}
      {requests.map(({ question, answer }, index) =>
        answer ? (
          <Card key={index}>
            <Text variant="smallStrong">{question}</Text>
            <Text>{answer.text}</Text>
            <Text variant="caption" color="secondary">
              {`You answered${answer.photoKey ? ', with a photo,' : ''} on ${formatMoment(answer.at)}`}
            </Text>
          </Card>
        ) : (
          status === 'info_needed' && (
            <Fragment key={index}>
              <Callout tone="amber" title="Our question" text={question} />
              <ReplyForm applicationId={id} request={index} />
            </Fragment>
          )
        ),
      )}
      <DetailCard
        details={{
          'Applied for': upperFirst(PRODUCT_NAMES[product]),
          'Sent to us': formatMoment(application.submittedAt),
          'Credit check agreed': creditConsentAt !== null && formatMoment(creditConsentAt),
        }}
      />
    </>
  );
}
