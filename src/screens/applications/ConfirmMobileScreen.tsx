import { Screen } from '../../components/common';
import { CodeForm } from '../../components/signIn/CodeForm';
import { useConfirmMobile, useRequestMobileCode } from '../../hooks/useApplications';
import { useAppDispatch } from '../../store';
import { steppedTo } from '../../store/applicationSlice';
import type { ScreenProps } from '../../types/navigation';

/** This route exists only while signed out, so it closes by itself when the session starts. */
export function ConfirmMobileScreen({ route }: ScreenProps<'ConfirmMobile'>) {
  const { sent, person, nextStep } = route.params;
  const dispatch = useAppDispatch();
  const confirm = useConfirmMobile();
  const resend = useRequestMobileCode();
  return (
    <Screen white title="">
      <CodeForm
        sent={sent}
        onSubmit={async code => {
          await confirm.mutateAsync({ ...person, code });
          dispatch(steppedTo(nextStep));
        }}
        onResend={() => resend.mutateAsync({ mobile: person.mobile })}
      />
    </Screen>
  );
}
