import { useNavigation } from '@react-navigation/native';
import { useForm } from '../../hooks/useForm';
import { useOnline } from '../../hooks/useOnline';
import { useAppDispatch } from '../../store';
import { answered, revisited } from '../../store/applicationSlice';
import { Screen } from '../common';
import { Button, ButtonPair } from '../ui';
import { DraftExits } from './DraftExits';
import { FormProblem } from './FormProblem';
import { StepBars } from './StepBars';
import { stepsOf } from './steps';
import type { Step, StepContext } from './steps/step';

interface StepFormProps {
  step: Step;
  context: StepContext;
  onPassed(): Promise<void>;
}

/** One step of the stepper. Each edit goes straight to the draft. */
export function StepForm({ step, context, onPassed }: StepFormProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  const { product } = context.draft;
  const steps = stepsOf(context.draft);
  const form = useForm({
    schema: step.schema(context),
    initialValues: context.draft.answers,
    onEdit: edit => dispatch(answered({ product, edit })),
    onSubmit: onPassed,
  });

  return (
    <Screen
      title="Application"
      footer={
        <>
          <FormProblem form={form} whenOffline="Your answers are saved. Connect to carry on." />
          <ButtonPair>
            <Button label="Back" kind="outline" onPress={navigation.goBack} />
            <Button
              label={step === steps.at(-1) ? 'Submit' : 'Next'}
              busy={form.isSubmitting}
              disabled={!isOnline}
              onPress={form.submit}
            />
          </ButtonPair>
        </>
      }
    >
      <StepBars index={steps.indexOf(step)} count={steps.length} title={step.title} />
      <step.Fields
        {...context}
        field={form.field}
        goTo={target => dispatch(revisited({ product, step: steps.indexOf(target) }))}
      />
      <DraftExits product={product} />
    </Screen>
  );
}
