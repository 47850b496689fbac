import { useState } from 'react';
import {
  answersGivenIn,
  eligibilityAnswersIn,
  eligibilityForm,
  eligibilitySoFar,
  NO_ANSWERS,
} from '../../../domain/applications/answers';
import { reasonsAgainst } from '../../../domain/applications/eligibility';
import { EligibilityFields } from '../../components/applications/EligibilityFields';
import { FormProblem } from '../../components/applications/FormProblem';
import { NotEligible } from '../../components/applications/NotEligible';
import { NotLoaded, Screen } from '../../components/common';
import { TermsLink } from '../../components/terms/TermsLink';
import { Button, Text } from '../../components/ui';
import {
  useCheckEligibility,
  useDetailsOnFile,
  useDraft,
  useOpenDraft,
} from '../../hooks/useApplications';
import { useForm } from '../../hooks/useForm';
import { useOnline } from '../../hooks/useOnline';
import { useAppDispatch, useAppSelector } from '../../store';
import { answered } from '../../store/applicationSlice';
import { selectUserId } from '../../store/sessionSlice';
import type { ScreenProps } from '../../types/navigation';

type Props = ScreenProps<'Eligibility'>;

const product = 'current';

function Questions({ navigation }: Props) {
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  const draft = useDraft(product);
  const { onFile, open } = useOpenDraft(product);
  const check = useCheckEligibility();
  const [reasons, setReasons] = useState<string[]>([]);
  const form = useForm({
    schema: eligibilityForm,
    initialValues: { ...NO_ANSWERS, ...onFile, ...answersGivenIn(draft?.answers) },
    onSubmit: eligibility =>
      check.mutateAsync(eligibility, {
        onSuccess: verdict => (verdict.eligible ? carryOver() : setReasons(verdict.reasons)),
      }),
  });

  function carryOver(): void {
    open();
    dispatch(answered({ product, edit: eligibilityAnswersIn(form.values) }));
    navigation.popTo('Application', { product });
  }

  function seeProducts() {
    setReasons([]);
    navigation.navigate('Products', { answers: form.values });
  }

  function onContinue() {
    const known = reasonsAgainst(eligibilitySoFar(form.values));
    if (known.length > 0) setReasons(known);
    else form.submit();
  }

  return (
    <Screen
      title="Eligibility"
      footer={
        <>
          <FormProblem form={form} whenOffline="Connect to apply." />
          <Button
            label="Continue"
            busy={form.isSubmitting}
            disabled={!isOnline}
            onPress={onContinue}
          />
        </>
      }
    >
      <Text color="secondary">
        First, let's check that this account suits you. This doesn't touch your credit file.
      </Text>
      <EligibilityFields field={form.field} />
      <Button kind="link" label="I only want savings or a loan" onPress={seeProducts} />
      <TermsLink />
      {reasons.length > 0 && (
        <NotEligible reasons={reasons} onSeeProducts={seeProducts} onClose={() => setReasons([])} />
      )}
    </Screen>
  );
}

/** A form takes its first values once, so it waits for any details that the bank already has. */
export function EligibilityScreen(props: Props) {
  const reading = useDetailsOnFile();
  const hasSession = useAppSelector(selectUserId) !== null;
  if (!hasSession || reading.data) return <Questions {...props} />;
  return (
    <Screen title="Eligibility">
      <NotLoaded reading={reading} what="your details" />
    </Screen>
  );
}
