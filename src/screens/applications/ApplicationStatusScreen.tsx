import { ApplicationProgress } from '../../components/applications/ApplicationProgress';
import { Loaded, Screen } from '../../components/common';
import { Button } from '../../components/ui';
import { useApplication } from '../../hooks/useApplications';
import { useHome } from '../../hooks/useHome';
import type { ScreenProps } from '../../types/navigation';

export function ApplicationStatusScreen({ navigation, route }: ScreenProps<'ApplicationStatus'>) {
  const reading = useApplication(route.params.applicationId);
  const signInToCreate = useHome().data?.signInToCreate;
  return (
    <Screen
      title="Application status"
      onRefresh={reading.retry}
      footer={
        signInToCreate && (
          <Button label="Create sign-in" onPress={() => navigation.navigate('CreateSignIn')} />
        )
      }
    >
      <Loaded reading={reading} what="your application">
        {application => (
          <ApplicationProgress application={application} needsSignIn={!!signInToCreate} />
        )}
      </Loaded>
      <Button
        label="Message us"
        kind="link"
        icon="chat-bubble-outline"
        onPress={() => navigation.navigate('Messages')}
      />
    </Screen>
  );
}
