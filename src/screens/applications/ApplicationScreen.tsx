import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import * as v from 'valibot';
import { eligibilityForm, newcomerForm } from '../../../domain/applications/answers';
import { supersedes } from '../../../domain/applications/model';
import { StepForm } from '../../components/applications/StepForm';
import { stepReached, stepsOf } from '../../components/applications/steps';
import { personalStep } from '../../components/applications/steps/personalStep';
import {
  useDetailsOnFile,
  useDraft,
  useRequestMobileCode,
  useSubmitApplication,
} from '../../hooks/useApplications';
import { useToday } from '../../hooks/useBankTime';
import { useCorrection } from '../../hooks/useCorrection';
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
  const { product, answers } = draft;
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const today = useToday();
  const hasSession = useAppSelector(selectUserId) !== null;
  const hadAccountBefore = useDetailsOnFile().data?.hadAccountBefore ?? false;
  const requestCode = useRequestMobileCode();
  const submit = useSubmitApplication();
  const context = { draft, today, hasSession, hadAccountBefore };
  const steps = stepsOf(draft);
  const step = stepReached(context);
  const index = steps.indexOf(step);
  const sendCorrection = useCorrection(hasSession && step === personalStep ? answers : null);
  // Home also knows of a submission whose answer was lost, or that was made on another phone.
  const atBank = useHome().data?.applications.find(each => supersedes(each, draft));
  const applicationId = (submit.data ?? atBank)?.id;
  const followsEligibility = product === 'current' && !draft.isEstablished;
  // A draft that relied on another application's details has none if that one is then declined.
  const lacksEligibility = followsEligibility && !v.is(eligibilityForm, answers);

  // Having fallen back to an earlier step, stay on it while it is put right.
  useEffect(() => {
    if (index !== draft.step) dispatch(revisited({ product, step: index }));
  }, [dispatch, product, index, draft.step]);

  useEffect(() => {
    if (!isFocused) return;
    if (applicationId) {
      navigation.replace('ApplicationStatus', { applicationId });
      dispatch(draftRemoved(product));
    } else if (lacksEligibility) navigation.replace('Eligibility');
  }, [applicationId, lacksEligibility, isFocused, product, dispatch, navigation]);

  const canReturn = v.is(step.schema(context), answers) && index < steps.length - 1;
  const returnTo = canReturn ? draft.returnTo : undefined;
  const previous = { product, step: returnTo ?? index - 1 };
  const next = { product, step: returnTo ?? index + 1 };

  usePreventRemove(previous.step >= 0 || followsEligibility, ({ data: { action } }) => {
    if (!['GO_BACK', 'POP'].includes(action.type)) navigation.dispatch(action);
    else if (previous.step >= 0) dispatch(steppedTo(previous));
    else navigation.replace('Eligibility');
  });

  async function onPassed() {
    await sendCorrection();
    if (!hasSession && step === personalStep) {
      const person = v.parse(newcomerForm(today), answers);
      await requestCode.mutateAsync(
        { mobile: person.mobile },
        { onSuccess: sent => navigation.navigate('ConfirmMobile', { sent, person, next }) },
      );
    } else if (index < steps.length - 1) dispatch(steppedTo(next));
    else await submit.mutateAsync(context);
  }

  if (lacksEligibility) return null;
  return <StepForm key={step.title} step={step} context={context} onPassed={onPassed} />;
}

export function ApplicationScreen(props: Props) {
  const draft = useDraft(props.route.params.product);
  const isEstablished = useHome().data?.isEstablished ?? draft?.isEstablished;
  return draft && <Stepper key={draft.id} {...props} draft={{ ...draft, isEstablished }} />;
}
