import { isRefusal } from '../../../domain/core/refusal';
import { Placeholder, Screen } from '../../components/common';
import { CodeForm } from '../../components/signIn/CodeForm';
import { Button } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConfirmMobile, useRequestMobileCode } from '../../hooks/useApplications';
import { useAppDispatch } from '../../store';
import { steppedTo } from '../../store/applicationSlice';
import type { ScreenProps } from '../../types/navigation';

const KNOWN = "You're already with us";

/** This route exists only while signed out, so it closes by itself when the session starts. */
export function ConfirmMobileScreen({ navigation, route }: ScreenProps<'ConfirmMobile'>) {
  const { sent, person, next } = route.params;
  const dispatch = useAppDispatch();
  const confirm = useConfirmMobile();
  const resend = useRequestMobileCode();
  const hasSignIn = isRefusal(confirm.error, 'conflict');
  useAnnouncement(hasSignIn ? KNOWN : null);

  if (hasSignIn) {
    return (
      <Screen white title="">
        <Placeholder
          icon="person-outline"
          tone="green"
          title={KNOWN}
          text="These details already have a Coppice sign-in. Sign in to see what you have with us, or to apply for something new."
        />
        <Button
          label="Sign in"
          onPress={() => navigation.reset({ routes: [{ name: 'Welcome' }, { name: 'SignIn' }] })}
        />
      </Screen>
    );
  }
  return (
    <Screen white title="">
      <CodeForm
        sent={sent}
        onSubmit={async code => {
          await confirm.mutateAsync({ ...person, code });
          dispatch(steppedTo(next));
        }}
        onResend={() => resend.mutateAsync({ mobile: person.mobile })}
      />
    </Screen>
  );
}
