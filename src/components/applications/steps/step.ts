import type { ComponentType } from 'react';
import type * as v from 'valibot';
import type { Answers } from '../../../../domain/applications/answers';
import type { IsoDate } from '../../../../domain/time/calendar';
import type { FieldProps } from '../../../hooks/useForm';
import type { ApplicationDraft } from '../../../store/applicationSlice';

export type FieldOf = <Name extends keyof Answers>(name: Name) => FieldProps<Answers[Name]>;

export interface StepContext {
  draft: ApplicationDraft;
  today: IsoDate;
  hasSession: boolean;
  hadAccountBefore: boolean;
}

export interface StepProps extends StepContext {
  field: FieldOf;
  goTo(step: Step): void;
}

export interface Step {
  title: string;
  /** What the answers must satisfy before the next step. */
  schema(context: StepContext): v.GenericSchema;
  Fields: ComponentType<StepProps>;
}
