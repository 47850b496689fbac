import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import * as v from 'valibot';
import { newcomerForm } from '../../../domain/applications/answers';
import { supersedes } from '../../../domain/applications/model';
import { StepForm } from '../../components/applications/StepForm';
import { stepReached, stepsOf } from '../../components/applications/steps';
import { personalStep } from '../../components/applications/steps/personalStep';
import { useDraft, useRequestMobileCode, useSubmitApplication } from '../../hooks/useApplications';
import { useToday } from '../../hooks/useBankTime';
import { useHome } from '../../hooks/useHome';
import { useAppDispatch, useAppSelector } from '../../store';
import {
  type ApplicationDraft,
  draftRemoved,
  revisited,
  steppedTo,
} from '../../store/applicationSlice';
import { selectUserId } from '../../store/sessionSlice';
import type { ScreenProps } from '../../types/navigation';

type Props = ScreenProps<'Application'>;

function Stepper({ navigation, draft }: Props & { draft: ApplicationDraft }) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const today = useToday();
  const hasSession = useAppSelector(selectUserId) !== null;
  const requestCode = useRequestMobileCode();
  const submit = useSubmitApplication();
  const context = { draft, today, hasSession };
  const steps = stepsOf(draft);
  const step = stepReached(context);
  const index = steps.indexOf(step);
  // Home also knows of a submission whose answer was lost, or that was made on another phone.
  const atBank = useHome().data?.applications.find(each => supersedes(each, draft));
  const applicationId = (submit.data ?? atBank)?.id;

  // Having fallen back to an earlier step, stay on it while it is put right.
  useEffect(() => {
    if (index !== draft.step) dispatch(revisited(index));
  }, [dispatch, index, draft.step]);

  useEffect(() => {
    if (!applicationId || !isFocused) return;
    navigation.replace('ApplicationStatus', { applicationId });
    dispatch(draftRemoved());
  }, [applicationId, isFocused, dispatch, navigation]);

  const returnTo = v.is(step.schema(context), draft.answers) ? draft.returnTo : undefined;
  const [previous, next] = [returnTo ?? index - 1, returnTo ?? index + 1];

  usePreventRemove(previous >= 0, ({ data: { action } }) => {
    if (['GO_BACK', 'POP'].includes(action.type)) dispatch(steppedTo(previous));
    else navigation.dispatch(action);
  });

  async function onPassed() {
    if (!hasSession && step === personalStep) {
      const person = v.parse(newcomerForm(today), draft.answers);
      await requestCode.mutateAsync(
        { mobile: person.mobile },
        {
          onSuccess: sent => navigation.navigate('ConfirmMobile', { sent, person, nextStep: next }),
        },
      );
    } else if (index < steps.length - 1) dispatch(steppedTo(next));
    else await submit.mutateAsync({ draft, today });
  }

  return <StepForm key={index} step={step} context={context} onPassed={onPassed} />;
}

export function ApplicationScreen(props: Props) {
  const draft = useDraft();
  return draft && <Stepper {...props} draft={draft} />;
}
