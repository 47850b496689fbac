import { useState } from 'react';
import {
  eligibilityAnswersIn,
  eligibilityForm,
  eligibilitySoFar,
  NO_ANSWERS,
} from '../../../domain/applications/answers';
import { reasonsAgainst } from '../../../domain/applications/eligibility';
import { EligibilityFields } from '../../components/applications/EligibilityFields';
import { FormProblem } from '../../components/applications/FormProblem';
import { NotEligible } from '../../components/applications/NotEligible';
import { Screen } from '../../components/common';
import { Button, Text } from '../../components/ui';
import { useCheckEligibility, useDraft } from '../../hooks/useApplications';
import { useForm } from '../../hooks/useForm';
import { useOnline } from '../../hooks/useOnline';
import { useDevice } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../store';
import { answered, draftStarted } from '../../store/applicationSlice';
import { selectUserId } from '../../store/sessionSlice';
import type { ScreenProps } from '../../types/navigation';

export function EligibilityScreen({ navigation }: ScreenProps<'Eligibility'>) {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const isOnline = useOnline();
  const draft = useDraft();
  const ownerId = useAppSelector(selectUserId);
  const check = useCheckEligibility();
  const [reasons, setReasons] = useState<string[]>([]);
  const form = useForm({
    schema: eligibilityForm,
    initialValues: draft?.answers ?? NO_ANSWERS,
    onSubmit: eligibility =>
      check.mutateAsync(eligibility, {
        onSuccess: verdict => (verdict.eligible ? carryOver() : setReasons(verdict.reasons)),
      }),
  });

  function carryOver(): void {
    if (draft?.product !== 'current')
      dispatch(draftStarted({ id: device.newUuid(), product: 'current', ownerId }));
    dispatch(answered(eligibilityAnswersIn(form.values)));
    navigation.popTo('Application');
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
      {reasons.length > 0 && (
        <NotEligible reasons={reasons} onSeeProducts={seeProducts} onClose={() => setReasons([])} />
      )}
    </Screen>
  );
}
